import { i18n } from '../i18n/i18n';
import { addSessionInterruptions } from '../services/dayChanges/addSessionInterruptions';
import { getMoveValues } from '../services/dayChanges/dayChangeText';
import { moveSessionsToNow } from '../services/dayChanges/moveSessionsToNow';
import { MAX_SESSION_COUNT } from '../services/limits';
import { createManualSession } from '../services/sessions/createManualSession';
import { upsertRecords } from '../utils/records';
import { toWallClock } from '../utils/times';

/** The actions of a day's menu. */
export function createDaySlice({ get }) {
  return {
    /** Returns the result of `createManualSession`, or null at MAX_SESSION_COUNT. */
    draftSession({ date, range }) {
      if (get().sessions.length >= MAX_SESSION_COUNT) return null;
      return createManualSession({ date, range }, get(), toWallClock(new Date()));
    },

    startFromNow(formatter) {
      const { sessions, commitWithUndo, showErrorToast } = get();
      const movedSessions = moveSessionsToNow(get(), toWallClock(new Date()));
      if (movedSessions.length === 0) {
        showErrorToast(i18n.t('dayMenu.startNow.nothingToMove'));
        return;
      }
      commitWithUndo(
        { sessions: upsertRecords(sessions, movedSessions) },
        i18n.t('dayMenu.startNow.moved', getMoveValues(movedSessions, formatter)),
      );
    },

    /** Stores `availabilityExceptions` through `replan`, whose result it returns. */
    replanWithExceptions(availabilityExceptions) {
      return get().replan(addSessionInterruptions(get(), { availabilityExceptions }, new Date()));
    },
  };
}
