import { useRef, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LastPressedContext } from '../hooks/useScreenReader';
import { SheetStackContext } from '../hooks/useSheetStack';
import { RecentTapContext } from '../hooks/useTapGuard';
import { createSheetStack } from '../store/createSheetStack';

/** Holds what all controls and sheets share. */
export function InteractionProvider({ children }) {
  const lastPressedRef = useRef(null);
  const recentTapRef = useRef(null);
  const [sheetStack] = useState(createSheetStack);

  return (
    <LastPressedContext value={lastPressedRef}>
      <RecentTapContext value={recentTapRef}>
        <SheetStackContext value={sheetStack}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </SheetStackContext>
      </RecentTapContext>
    </LastPressedContext>
  );
}
