import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

/** A one-row card in an illustration. `children` are drawn at its end. */
export function IllustrationRow({ leading, title, subtitle, style, children }) {
  return (
    <Card style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
