import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** A heading with an optional `detail` text and actions (`children`) at its end. */
export function SectionHeader({ title, detail, style, children }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {Boolean(detail) && (
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.md,
  },
  title: { flexGrow: 1 },
});
