import { Stack } from 'expo-router';
import { useLayoutEffect } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAppStore } from '../../hooks/useAppStore';

/** Opening a screen withdraws Undo, which could remove the record that the screen edits. */
function StackScreen({ children }) {
  const dismissUndoToast = useAppStore((state) => state.dismissUndoToast);

  useLayoutEffect(() => {
    dismissUndoToast();
  }, [dismissUndoToast]);

  return children;
}

/** A stack navigator whose screens draw their own headers. */
export function AppStack() {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenLayout={({ children }) => <StackScreen>{children}</StackScreen>}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    />
  );
}
