import { applyImport } from '../services/import/preview/applyImport';

export function createImportSlice({ get }) {
  return {
    /** Saves the ticked preview `rows` and ends onboarding. Returns the outcome of `applyImport`. */
    importExams(rows) {
      const { subjects, exams, appSettings, commitChanges } = get();
      const { outcome, ...changes } = applyImport({ rows, subjects, exams, now: new Date() });

      // An undo of the second kind of change would reopen onboarding.
      if (appSettings.onboardingCompleted) commitChanges(changes, { isUndoable: true });
      else
        commitChanges({ ...changes, appSettings: { ...appSettings, onboardingCompleted: true } });
      return outcome;
    },
  };
}
