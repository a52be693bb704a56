import { i18n } from '../i18n/i18n';
import { applyImport } from '../services/import/preview/applyImport';
import { describeOutcome } from '../services/import/preview/importText';

export function createImportSlice({ get }) {
  return {
    /** Saves the ticked preview `rows`, ends onboarding and reports the outcome. */
    importExams(rows, { formatter, hasPendingFile = false }) {
      const { appSettings, commitChanges, commitWithUndo, showToast } = get();
      const { outcome, ...changes } = applyImport(rows, get(), new Date());
      const message = describeOutcome(outcome, { t: i18n.t, formatter });

      // An undo would reopen onboarding, or remove the exams that a pending file is compared with.
      if (!appSettings.onboardingCompleted || hasPendingFile) {
        commitChanges({ ...changes, appSettings: { ...appSettings, onboardingCompleted: true } });
        showToast(message);
      } else {
        commitWithUndo(changes, message);
      }
    },
  };
}
