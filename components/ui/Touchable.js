import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { useLastPressedRef } from '../../hooks/useScreenReader';

/** The base of every control: a role, a `label` and a pressed state. `onPress` gets no argument. */
export function Touchable({ role = 'button', label, onPress, style, ...pressableProps }) {
  const controlRef = useRef(null);
  const lastPressedRef = useLastPressedRef();

  function handlePress() {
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
