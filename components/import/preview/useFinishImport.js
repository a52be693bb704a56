import { router, useNavigation } from 'expo-router';
import { useContext } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { navigateToTab } from '../../navigation/navigateToTab';
import { OpenPendingFileContext } from '../PendingFileNotice';

/**
 * Returns `finishImport(rows)`, which saves the rows, reports the outcome and leaves the preview,
 * and the `discardSheet` that guards every other exit while `hasChanges` is true.
 */
export function useFinishImport(hasChanges) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const openPendingFile = useContext(OpenPendingFileContext);
  const importExams = useAppStore((state) => state.importExams);
  const { discardSheet, commitAndLeave } = useDiscardGuard(hasChanges);

  function leaveScreen() {
    // A hand-over can cover an editor, whose unsaved input must stay.
    const isAboveTabs = navigation.getState().routes.at(-2).name === '(tabs)';
    if (isAboveTabs) navigateToTab('/subjects');
    else router.back();
  }

  function finishImport(rows) {
    const hasPendingFile = Boolean(openPendingFile);
    commitAndLeave(
      () => importExams(rows, { formatter, hasPendingFile }),
      openPendingFile ?? leaveScreen,
    );
  }

  return { discardSheet, finishImport };
}
