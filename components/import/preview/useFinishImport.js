import { router, useNavigation } from 'expo-router';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { navigateToTab } from '../../navigation/navigateToTab';

/**
 * Returns `finishImport(rows)`, which saves the rows, reports the outcome and leaves the preview,
 * and the `discardSheet` that guards every other exit while `hasChanges` is true.
 */
export function useFinishImport({ hasChanges, onOpenPendingFile }) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const importExams = useAppStore((state) => state.importExams);
  const { discardSheet, commitAndLeave } = useDiscardGuard(hasChanges);

  function leaveScreen() {
    // A hand-over can cover an editor, whose unsaved input must stay.
    const isAboveTabs = navigation.getState().routes.at(-2).name === '(tabs)';
    if (isAboveTabs) navigateToTab('/subjects');
    else router.back();
  }

  function finishImport(rows) {
    const hasPendingFile = Boolean(onOpenPendingFile);
    commitAndLeave(
      () => importExams(rows, { formatter, hasPendingFile }),
      onOpenPendingFile ?? leaveScreen,
    );
  }

  return { discardSheet, finishImport };
}
