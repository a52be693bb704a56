import { createContext, useContext, useEffect, useEffectEvent, useSyncExternalStore } from 'react';

export const SheetStackContext = createContext(null);

/** Returns the app's `createSheetStack()`. */
export function useSheetStack() {
  return useContext(SheetStackContext);
}

export function useHasOpenSheet() {
  const sheetStack = useSheetStack();
  return useSyncExternalStore(sheetStack.subscribe, sheetStack.hasOpenSheet);
}

/** Keeps the calling sheet or dialog in the stack while it is mounted. */
export function useSheetStackEntry(onRequestClose) {
  const sheetStack = useSheetStack();
  const requestClose = useEffectEvent(onRequestClose);

  useEffect(() => sheetStack.addSheet({ requestClose: () => requestClose() }), [sheetStack]);
}
