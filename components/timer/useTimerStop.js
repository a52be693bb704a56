import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useLimitReporter } from '../../hooks/useLimitReporter';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { describeStopResult } from '../../services/timer/timerDisplay';
import { playImpactHaptic, playSuccessHaptic } from '../ui/haptics';

/**
 * Returns `requestStop(confirmedMinutes)`, and the `realTimeSheet` that it opens when the learner
 * must give `confirmedMinutes`. Once the timer has ended, `onStopped` receives the summary to show.
 */
export function useTimerStop({ subject, onStopped }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const stopTimer = useAppStore((state) => state.stopTimer);
  const reportLimit = useLimitReporter();
  const realTimeSheet = useSheet();

  function requestStop(confirmedMinutes) {
    const result = stopTimer({ confirmedMinutes });
    // The second tap of a double tap finds no timer.
    if (!result) return;

    if (result.loggedSessions?.[0]?.status === 'done') playSuccessHaptic();
    else playImpactHaptic();

    if (['overrun', 'clockRegressed'].includes(result.outcome)) realTimeSheet.open(result);
    else if (result.outcome === 'historyFull') reportLimit(t('timer.result.historyFull'));
    else onStopped(describeStopResult(result, { subject, t, formatter }));
  }

  return { requestStop, realTimeSheet };
}
