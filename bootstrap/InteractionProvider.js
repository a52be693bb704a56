import { useRef } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { LastPressedContext } from '../hooks/useScreenReader';
import { RecentTapContext } from '../hooks/useTapGuard';

/** Holds what all controls share. */
export function InteractionProvider({ children }) {
  const lastPressedRef = useRef(null);
  const recentTapRef = useRef(null);

  return (
    <LastPressedContext value={lastPressedRef}>
      <RecentTapContext value={recentTapRef}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </RecentTapContext>
    </LastPressedContext>
  );
}
