import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { EmptyIllustration } from './EmptyIllustration';

/** An illustrated message, centred in the space it is given. `tone` is 'accent', 'success' or 'danger'. */
export function EmptyState({ icon, tone = 'accent', title, message }) {
  return (
    <View style={styles.container}>
      {icon && <EmptyIllustration icon={icon} tone={tone} />}
      <AppText role="heading" variant="title" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  text: { width: '100%', maxWidth: 320 },
});
