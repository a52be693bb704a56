import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { MS_PER_SECOND } from '../../utils/times';

/**
 * Returns a Date that is replaced at each whole second from the timestamp `originMs`, and on return
 * to the foreground. With a null `originMs` it does not tick.
 */
export function useSecondClock(originMs) {
  const { system } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => system.subscribeToForeground(() => setNow(new Date())), [system]);

  useEffect(() => {
    if (originMs === null) return undefined;
    // A fixed interval would drift against the shown time and occasionally skip a second.
    const secondCount = Math.floor((Date.now() - originMs) / MS_PER_SECOND) + 1;
    const delayMs = originMs + secondCount * MS_PER_SECOND - Date.now();
    const timeoutId = setTimeout(() => setNow(new Date()), delayMs);
    return () => clearTimeout(timeoutId);
  }, [originMs, now]);

  return now;
}
