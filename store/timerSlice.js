import { createTimer, toPausedTimer, toRunningTimer } from '../services/timer/timerRecord';

export function createTimerSlice({ get }) {
  return {
    /** Does nothing while a timer exists, running or paused. */
    startTimer({ subjectId, sessionId = null }) {
      const { timer, commitChanges } = get();
      if (!timer) commitChanges({ timer: createTimer({ subjectId, sessionId, now: new Date() }) });
    },

    pauseTimer() {
      const { timer, commitChanges } = get();
      if (timer) commitChanges({ timer: toPausedTimer(timer, new Date()) });
    },

    resumeTimer() {
      const { timer, commitChanges } = get();
      if (timer) commitChanges({ timer: toRunningTimer(timer, new Date()) });
    },
  };
}
