import { useKeepAwake } from 'expo-keep-awake';

import { useAppStore } from '../../hooks/useAppStore';
import { isTimerRunning } from '../../services/timer/timerRecord';

const KEEP_AWAKE_TAG = 'studyTimer';

function WakeLock() {
  // The hook ignores a refused activation, but releasing a lock that was never granted rejects too.
  useKeepAwake(KEEP_AWAKE_TAG, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on while the timer runs. */
export function TimerKeepAwake() {
  const isRunning = useAppStore((state) => isTimerRunning(state.timer));

  return isRunning ? <WakeLock /> : null;
}
