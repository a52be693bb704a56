import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { EmptyIllustration } from './EmptyIllustration';
import { IconTile } from './IconTile';

const MIN_ILLUSTRATED_WINDOW_HEIGHT = 660;

/** On a short screen or with large text, the illustration would push the message out of view. */
function Picture({ icon, tone }) {
  const { height, fontScale } = useWindowDimensions();

  return height / fontScale < MIN_ILLUSTRATED_WINDOW_HEIGHT ? (
    <IconTile icon={icon} tone={tone} size={56} />
  ) : (
    <EmptyIllustration icon={icon} tone={tone} />
  );
}

/** An illustrated message, centred in the space it is given. `tone` is 'accent', 'success' or 'danger'. */
export function EmptyState({ icon, tone = 'accent', title, message }) {
  return (
    <View style={styles.container}>
      {icon && <Picture icon={icon} tone={tone} />}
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
