import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import * as icons from '../../theme/icons';
import { MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MAX_INLINE_TITLE_LENGTH = 28;

/**
 * A row of a card. With `onPress` it is one control and takes Touchable's props.
 *
 * - `leading` and `trailing` are decorations at its two ends.
 * - `status` is a badge or a value; in a compact layout or with a long title it moves beneath.
 * - `controls` are further controls, placed beside the row so that none is nested in another.
 */
export function ListRow({
  title,
  subtitle,
  titleColor,
  titleLineLimit,
  label,
  leading,
  status,
  trailing,
  hasChevron = false,
  controls,
  style,
  ...touchableProps
}) {
  const isStatusStacked = useIsCompactLayout() || title.length > MAX_INLINE_TITLE_LENGTH;
  const Container = touchableProps.onPress ? Touchable : View;
  const containerProps = touchableProps.onPress
    ? { label: label ?? [title, subtitle].filter(Boolean).join(', '), ...touchableProps }
    : { accessible: true };
  const content = (
    <Container
      {...containerProps}
      style={[styles.content, controls ? styles.contentBeforeControls : style]}
    >
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={titleLineLimit}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {isStatusStacked && status && <View style={styles.stackedStatus}>{status}</View>}
      </View>
      {!isStatusStacked && status}
      {trailing}
      {hasChevron && <Icon icon={icons.chevronRight} color="textSecondary" size={18} />}
    </Container>
  );

  if (!controls) return content;

  return (
    <View style={[styles.row, style]}>
      {content}
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.card,
  },
  contentBeforeControls: { flex: 1, paddingRight: 0 },
  text: { flex: 1, gap: 1 },
  stackedStatus: { flexDirection: 'row', marginTop: SPACING.xs },
});
