import { useSheet } from '../../../hooks/useSheet';
import { BottomSheet } from '../BottomSheet';
import { DiscardSheet } from './DiscardSheet';

/** A `BottomSheet` that asks before it is dismissed while `hasChanges` is true. */
export function FormSheet({ sheet, hasChanges, children, ...sheetProps }) {
  const discardSheet = useSheet();

  function requestClose() {
    if (hasChanges && sheet.isOpen) discardSheet.open({ onDiscard: sheet.close });
    else sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} onRequestClose={requestClose} {...sheetProps}>
      {children}
      <DiscardSheet sheet={discardSheet} />
    </BottomSheet>
  );
}
