import { createContext } from 'react';

import { SheetModal } from './SheetModal';

export const IsGroupedContext = createContext(false);

/**
 * Gives the `BottomSheet`s in `children` one modal, so that `sheet.replace` can swap them with no
 * wait for a modal to close. `sheets` are their results of `useSheet`.
 */
export function SheetGroup({ sheets, children }) {
  const mountedSheet = sheets.find((sheet) => sheet.isMounted);
  if (!mountedSheet) return null;

  return (
    <SheetModal sheet={mountedSheet}>
      <IsGroupedContext value={true}>{children}</IsGroupedContext>
    </SheetModal>
  );
}
