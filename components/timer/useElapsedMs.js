import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { getElapsedMs, isTimerRunning } from '../../services/timer/timerRecord';
import { MS_PER_SECOND } from '../../utils/times';

/** Returns the time that `timer` has counted. While it runs, the caller re-renders each second. */
export function useElapsedMs(timer) {
  const { system } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => system.subscribeToForeground(() => setNow(new Date())), [system]);

  useEffect(() => {
    if (!isTimerRunning(timer)) return undefined;
    // A fixed interval would drift against the elapsed time and occasionally skip a second.
    const msUntilNextSecond = MS_PER_SECOND - (getElapsedMs(timer, new Date()) % MS_PER_SECOND);
    const timeoutId = setTimeout(() => setNow(new Date()), msUntilNextSecond);
    return () => clearTimeout(timeoutId);
  }, [timer, now]);

  return getElapsedMs(timer, now);
}
