import { StyleSheet, View } from 'react-native';

import { useSubjectInitials } from '../../hooks/useSubjectInitials';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { MAX_FONT_SCALE } from './timetableGeometry';

export const BLOCK_SHAPE = { marginHorizontal: 1, marginBottom: 1, borderRadius: 6 };

const MIN_STACKED_HEIGHT = 36;

/**
 * A control that fills its frame in the timetable, and is drawn within the optional `insets`. It
 * takes Touchable's props.
 */
export function Block({ insets, style, children, ...touchableProps }) {
  return (
    <Touchable style={styles.touchArea} {...touchableProps}>
      <View style={[StyleSheet.absoluteFill, styles.block, insets, style]}>{children}</View>
    </Touchable>
  );
}

/**
 * A `Block` with the initials of `subject`. Its `icon` is above them when `height` allows, else
 * beside them when the block has the column to itself.
 */
export function SubjectBlock({
  subject,
  icon,
  iconColor,
  textColor,
  textStyle,
  height,
  laneCount,
  style,
  ...touchableProps
}) {
  const initials = useSubjectInitials(subject);
  const isStacked = height >= MIN_STACKED_HEIGHT;
  const isNarrow = laneCount > 1;

  return (
    <Block style={[!isStacked && styles.inline, style]} {...touchableProps}>
      {icon && (isStacked || !isNarrow) && (
        <Icon icon={icon} color={iconColor} size={isStacked ? 13 : 10} />
      )}
      <AppText
        variant="label"
        color={textColor}
        numberOfLines={1}
        ellipsizeMode="clip"
        maxFontSizeMultiplier={isNarrow ? 1 : MAX_FONT_SCALE}
        style={[isNarrow && styles.narrowText, textStyle]}
      >
        {initials}
      </AppText>
    </Block>
  );
}

const styles = StyleSheet.create({
  // A touch's `locationY` is relative to the touched view, which must not be a child.
  touchArea: { flex: 1, pointerEvents: 'box-only' },
  block: {
    ...BLOCK_SHAPE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  inline: { flexDirection: 'row' },
  narrowText: { fontSize: 9, letterSpacing: -0.3 },
});
