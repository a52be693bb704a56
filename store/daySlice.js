import { i18n } from '../i18n/i18n';
import { validateExceptionCount } from '../services/availability/availabilityValidation';
import { addExceptions } from '../services/availability/exceptions';
import { changeSessionStatuses } from '../services/completion/sessionChanges';
import { getMoveValues } from '../services/dayChanges/dayChangeText';
import { listInterruptedSessions } from '../services/dayChanges/listInterruptedSessions';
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

    /**
     * Makes `times` busy on `dates`, or those days off when `times` is null, and replans. Returns
     * the report of `replan`, or null when a limit refuses the change.
     */
    blockTime({ dates, times }) {
      const state = get();
      const now = new Date();
      const wallClock = toWallClock(now);
      const availabilityExceptions = addExceptions(
        state.availabilityExceptions,
        { dates, times },
        wallClock.date,
      );
      const error = validateExceptionCount(availabilityExceptions, { t: i18n.t });
      if (error) {
        state.showErrorToast(error);
        return null;
      }
      const sessionIds = listInterruptedSessions(
        { ...state, availabilityExceptions },
        wallClock,
      ).map(({ id }) => id);
      return state.replan({
        ...changeSessionStatuses(state, { sessionIds, status: 'skipped' }, now),
        availabilityExceptions,
      });
    },
  };
}
