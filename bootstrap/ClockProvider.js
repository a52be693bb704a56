import { useEffect, useState } from 'react';

import { NowContext, TodayContext } from '../hooks/useNow';
import { useServices } from '../hooks/useServices';
import { toDateString } from '../utils/dates';
import { MS_PER_MINUTE } from '../utils/times';

export function ClockProvider({ children }) {
  const { system } = useServices();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => system.subscribeToForeground(() => setNow(new Date())), [system]);

  useEffect(() => {
    const msUntilNextMinute = MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE);
    const timeoutId = setTimeout(() => setNow(new Date()), msUntilNextMinute);
    return () => clearTimeout(timeoutId);
  }, [now]);

  return (
    <NowContext value={now}>
      <TodayContext value={toDateString(now)}>{children}</TodayContext>
    </NowContext>
  );
}
