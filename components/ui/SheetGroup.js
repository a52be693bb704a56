import { createContext, useLayoutEffect } from 'react';

import { SheetModal } from './SheetModal';

export const IsGroupedContext = createContext(false);

/**
 * Gives the `BottomSheet`s in `children` one modal, so that `sheet.replace` can swap them with no
 * wait for a modal to close. `sheets` are their results of `useSheet`.
 */
export function SheetGroup({ sheets, children }) {
  const [mountedSheet, extraSheet] = sheets.filter((sheet) => sheet.isMounted);

  // A second tap can reach the screen before the modal covers it.
  useLayoutEffect(() => {
    extraSheet?.finishClosing();
  }, [extraSheet]);

  if (!mountedSheet) return null;

  return (
    <SheetModal sheet={mountedSheet}>
      <IsGroupedContext value={true}>{children}</IsGroupedContext>
    </SheetModal>
  );
}
