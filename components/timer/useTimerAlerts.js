import { useEffect, useEffectEvent } from 'react';
import { Vibration } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { describeTimerEvent, listTimerEvents } from '../../services/timer/timerEvents';
import { findById } from '../../utils/records';

// A timeout that fires later than this expired while the app was in the background.
const MAX_ALERT_DELAY_MS = 5000;

/** While the app is open, vibrates at each timer event and announces it. It needs no permission. */
export function useTimerAlerts() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader, system } = useServices();
  const timer = useAppStore((state) => state.timer);
  const sessionBreak = useAppStore((state) => state.sessionBreak);
  const subjects = useAppStore((state) => state.subjects);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const reportTimerEvent = useAppStore((state) => state.reportTimerEvent);

  const handleEvent = useEffectEvent((event) => {
    reportTimerEvent(event.id);
    if (Date.now() - event.fireAt > MAX_ALERT_DELAY_MS) return;
    const subject = findById(subjects, event.subjectId);
    Vibration.vibrate();
    screenReader.announce(describeTimerEvent(event, { subject, t, formatter }).title);
  });

  useEffect(() => {
    let timeoutId = null;

    function waitForNextEvent(since) {
      clearTimeout(timeoutId);
      const data = { timer, sessionBreak, sessions, logs };
      const [event] = listTimerEvents(data, { since, now: since });
      if (!event) return;
      timeoutId = setTimeout(() => {
        handleEvent(event);
        waitForNextEvent(new Date(Math.max(event.fireAt, Date.now())));
      }, event.fireAt - Date.now());
    }

    waitForNextEvent(new Date());
    const unsubscribe = system.subscribeToForeground(() => waitForNextEvent(new Date()));
    return () => {
      unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [timer, sessionBreak, sessions, logs, system]);
}
