import { Stack } from 'expo-router';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../hooks/useTheme';

/** A stack navigator whose screens draw their own headers. */
export function AppStack() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenOptions={{
        headerShown: false,
        animation: isMotionReduced ? 'none' : 'default',
        contentStyle: { backgroundColor: colors.background },
      }}
    />
  );
}
