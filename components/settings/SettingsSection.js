import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { SectionLabel } from '../ui/SectionLabel';

export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      <SectionLabel title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm, marginBottom: SPACING.sm },
});
