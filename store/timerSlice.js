import { i18n } from '../i18n/i18n';
import { getRhythm } from '../services/timer/rhythms';
import {
  createTimer,
  getTimerPhase,
  isTimerRunning,
  recoverFromClockRegression,
  restartCycle,
  toPausedTimer,
  toRunningTimer,
} from '../services/timer/timerRecord';
import { resolveTimerResume } from '../services/timer/timerResume';
import { resolveTimerStop } from '../services/timer/timerStop';
import { storeSessionTopics } from '../services/topics/storeSessionTopics';
import { isJsonEqual } from '../utils/isJsonEqual';

export function createTimerSlice({ set, get }) {
  /** The `{ timer, now }` of the latest `checkTimerClock`. */
  let clockReading = null;

  return {
    /** The id of the latest timer event to pass. Its change schedules the following alerts. */
    latestTimerEventId: null,

    /** Does nothing while a timer exists, running or paused. */
    startTimer({ subjectId, sessionId = null }) {
      if (get().timer) return;
      const now = new Date();
      const rhythm = getRhythm(get().appSettings);
      get().commitChanges({
        ...(sessionId && storeSessionTopics(get(), [sessionId], now)),
        timer: createTimer({ subjectId, sessionId, rhythm, now }),
        sessionBreak: null,
      });
    },

    pauseTimer() {
      const { timer, commitChanges } = get();
      if (timer) commitChanges({ timer: toPausedTimer(timer, new Date()) });
    },

    resumeTimer() {
      const { timer, commitChanges, showToast } = get();
      if (!timer) return;
      const changes = resolveTimerResume(get(), new Date());
      if (commitChanges(changes) && changes.logs) showToast(i18n.t('timer.earlierTimeSaved'));
    },

    /** Starts the next study phase. Does nothing outside a break. */
    skipBreak() {
      const { timer, commitChanges } = get();
      const now = new Date();
      if (!timer || !getTimerPhase(timer, now).isBreak) return;
      commitChanges({ timer: restartCycle(toRunningTimer(timer, now), timer.rhythm, now) });
    },

    /**
     * Stores `{ rhythmName, customRhythm }` and applies it to the current timer. The first rhythm
     * with breaks asks for notification permission.
     */
    async chooseRhythm(choice) {
      const { appSettings, timer, commitChanges } = get();
      const rhythm = getRhythm(choice);
      const timerAlertsOffered = appSettings.timerAlertsOffered || rhythm !== null;
      const isTimerAffected = timer && !isJsonEqual(timer.rhythm, rhythm);
      commitChanges({
        appSettings: { ...appSettings, ...choice, timerAlertsOffered },
        timer: isTimerAffected ? restartCycle(timer, rhythm, new Date()) : timer,
      });

      if (timerAlertsOffered === appSettings.timerAlertsOffered) return;
      const isGranted = await get().requestNotificationPermission();
      if (!isGranted) get().showErrorToast(i18n.t('timer.rhythm.permissionDenied'));
    },

    /** Compares the clock with its previous reading, and keeps the timer's time if it was set back. */
    checkTimerClock() {
      const { timer, commitChanges } = get();
      if (!isTimerRunning(timer)) return;
      const now = new Date();
      const previousNow =
        clockReading?.timer === timer ? clockReading.now : new Date(timer.resumedAt);
      clockReading = { timer, now };

      const recoveredTimer = recoverFromClockRegression(timer, previousNow, now);
      if (recoveredTimer !== timer) commitChanges({ timer: recoveredTimer });
    },

    reportTimerEvent: (latestTimerEventId) => set({ latestTimerEventId }),

    /** Returns the result of `resolveTimerStop`, or null with no timer or at the storage limit. */
    stopTimer({ confirmedMinutes } = {}) {
      if (!get().timer) return null;
      const now = new Date();
      const result = resolveTimerStop(get(), { now, confirmedMinutes });
      if (result.changes && !get().commitChanges(result.changes)) return null;
      if (result.outcome === 'saved') {
        const sessionIds = result.loggedSessions.map(({ id }) => id);
        get().openSessionReview(sessionIds, result.minutes);
      }
      return result;
    },

    /** Ends the timer with no log. */
    discardTimer() {
      get().commitWithUndo({ timer: null }, i18n.t('timer.realTime.discarded'));
    },
  };
}
