import { useLayoutEffect } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';

/** Calls `recordOpenedDate` on each day on which the app is open and has topics to show. */
export function OpenedDateRecorder() {
  const today = useToday();
  const recordOpenedDate = useAppStore((state) => state.recordOpenedDate);
  const isUnrecorded = useAppStore(
    ({ topics, appSettings }) => topics.length > 0 && appSettings.lastOpenedDate !== today,
  );

  useLayoutEffect(() => {
    if (isUnrecorded) recordOpenedDate(today);
  }, [isUnrecorded, today, recordOpenedDate]);

  return null;
}
