import { useId, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useLastPressedRef } from '../../hooks/useScreenReader';
import { useTapGuard } from '../../hooks/useTapGuard';

const TOGGLE_ROLES = ['checkbox', 'switch'];

/**
 * The base of every control: a role, a `label` and a pressed state. `onPress` gets no argument.
 *
 * It ignores the second tap of a double tap, unless it `isRepeatable` and also took the first.
 */
export function Touchable({
  role = 'button',
  label,
  isRepeatable = TOGGLE_ROLES.includes(role),
  onPress,
  style,
  ...pressableProps
}) {
  const controlId = useId();
  const controlRef = useRef(null);
  const lastPressedRef = useLastPressedRef();
  const acceptTap = useTapGuard();

  function handlePress(event) {
    // A list recycles a control for another row, which changes its `label` but not its id.
    const repeatKey = isRepeatable ? `${controlId} ${label}` : null;
    if (!acceptTap({ x: event?.nativeEvent.pageX, y: event?.nativeEvent.pageY, repeatKey })) return;

    lastPressedRef.current = controlRef;
    onPress();
  }

  return (
    <Pressable
      ref={controlRef}
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.6 },
});
