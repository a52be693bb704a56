import { useLimitReporter } from '../../hooks/useLimitReporter';
import { useTranslation } from '../../hooks/useTranslation';
import { describeExceededLimit } from '../../services/subjects/describeExceededLimit';

/**
 * Returns `checkLimits({ subjectCount, examCount })`, which is true when those totals can be
 * stored. Otherwise it tells the learner about the limit.
 */
export function useLimitCheck() {
  const { t } = useTranslation();
  const reportLimit = useLimitReporter();

  return function checkLimits(totals) {
    const message = describeExceededLimit(totals, t);
    if (message) reportLimit(message);
    return message === null;
  };
}
