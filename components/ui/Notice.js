import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import * as icons from '../../theme/icons';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// In a compact layout, a longer notice has its action beneath the text.
const MAX_INLINE_LABEL_LENGTH = 30;

const TONE_ICONS = {
  neutral: icons.info,
  accent: icons.info,
  success: icons.circleCheck,
  warning: icons.triangleAlert,
  danger: icons.circleAlert,
};

/**
 * A tinted message. With `onPress` the whole notice is one button, and `actionLabel` shows what
 * it does. Pass `label` when `message` is not a plain string.
 */
export function Notice({
  tone = 'accent',
  icon = TONE_ICONS[tone],
  title,
  message,
  actionLabel,
  label: customLabel,
  onPress,
  style,
}) {
  const { foreground, background } = useTheme().tones[tone];
  const label = customLabel ?? [title, message, actionLabel].filter(Boolean).join(', ');
  const textColor = { color: foreground };
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { label, onPress } : { accessible: true };
  const hasLargeText = useHasLargeText();
  const isCompactLayout = useIsCompactLayout();
  const isActionStacked =
    hasLargeText || (isCompactLayout && label.length > MAX_INLINE_LABEL_LENGTH);
  const action = Boolean(actionLabel) && (
    <AppText variant="noteStrong" style={[styles.action, textColor]}>
      {actionLabel}
    </AppText>
  );

  return (
    <Container {...containerProps} style={[styles.notice, { backgroundColor: background }, style]}>
      <Icon icon={icon} color={foreground} size={18} />
      <View style={styles.text}>
        {Boolean(title) && (
          <AppText variant="noteStrong" style={textColor}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="note" style={textColor}>
            {message}
          </AppText>
        )}
        {isActionStacked && action}
      </View>
      {!isActionStacked && action}
    </Container>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: SPACING.card,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
  action: { textDecorationLine: 'underline' },
});
