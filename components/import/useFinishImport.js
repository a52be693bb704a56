import { router, useNavigation } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { describeOutcome } from '../../services/import/preview/describeOutcome';
import { navigateToTab } from '../navigation/navigateToTab';

/**
 * Returns `finishImport(rows)`, which saves the rows, reports the outcome and leaves the preview,
 * and the `discardSheet` that guards every other exit while `hasChanges` is true.
 */
export function useFinishImport({ hasChanges, onOpenPendingFile }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const importExams = useAppStore((state) => state.importExams);
  const showToast = useAppStore((state) => state.showToast);
  const { discardSheet, commitAndLeave } = useDiscardGuard(hasChanges);

  function leaveScreen() {
    // A hand-over can cover an editor, whose unsaved input must stay.
    const isAboveTabs = navigation.getState().routes.at(-2).name === '(tabs)';
    if (isAboveTabs) navigateToTab('/subjects');
    else router.back();
  }

  function saveRows(rows) {
    const message = describeOutcome(importExams(rows), { t, formatter });
    // The next file is compared with what is saved now.
    showToast(message, { hasUndo: !onOpenPendingFile });
  }

  function finishImport(rows) {
    commitAndLeave(() => saveRows(rows), onOpenPendingFile ?? leaveScreen);
  }

  return { discardSheet, finishImport };
}
