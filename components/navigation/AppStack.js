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

// Leaving a screen that a link opened mounts the tabs, which must still offer that screen's Undo.
function renderScreenLayout({ route, children }) {
  return route.name === '(tabs)' ? children : <StackScreen>{children}</StackScreen>;
}

/** A stack navigator whose screens draw their own headers. */
export function AppStack() {
  const isMotionReduced = useReducedMotion();

  return (
    <Stack
      screenLayout={renderScreenLayout}
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
    />
  );
}
