import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { useTimerAlerts } from './useTimerAlerts';

const KEEP_AWAKE_TAG = 'studyTimer';

function WakeLock() {
  // The hook ignores a refused activation, but releasing a lock that was never granted rejects too.
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true });
  return null;
}

/** On every screen: keeps the display on while the timer runs, alerts, and watches the clock. */
export function TimerMonitor() {
  const now = useNow();
  const isRunning = useAppStore((state) => isTimerRunning(state.timer));
  const checkTimerClock = useAppStore((state) => state.checkTimerClock);

  useTimerAlerts();
  useEffect(() => {
    checkTimerClock();
  }, [now, checkTimerClock]);

  return isRunning ? <WakeLock /> : null;
}
