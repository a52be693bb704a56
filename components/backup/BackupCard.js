import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';

/** Explains one of the two backup actions. `children` end with its button. */
export function BackupCard({ icon, title, message, children }) {
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile icon={icon} size={40} />
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.card },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  title: { flex: 1 },
});
