import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="overline" color="textSecondary">
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
