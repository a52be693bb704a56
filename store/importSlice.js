import * as v from 'valibot';

import { applyImport } from '../services/import/preview/applyImport';
import { COLLECTION_SCHEMAS } from '../services/storage/schemas';

export function createImportSlice({ get }) {
  return {
    /** Saves the ticked preview `rows` and ends onboarding. Returns the outcome of `applyImport`. */
    importExams(rows) {
      const { subjects, exams, appSettings, commitChanges } = get();
      const { outcome, ...changes } = applyImport({ rows, subjects, exams, now: new Date() });
      v.assert(COLLECTION_SCHEMAS.subjects, changes.subjects);
      v.assert(COLLECTION_SCHEMAS.exams, changes.exams);

      if (appSettings.onboardingCompleted) {
        commitChanges(changes, { isUndoable: true });
      } else {
        // Not undoable, because an undo would reopen onboarding.
        commitChanges({ ...changes, appSettings: { ...appSettings, onboardingCompleted: true } });
      }
      return outcome;
    },
  };
}
