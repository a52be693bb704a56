import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { describeExceededLimit } from '../../services/subjects/describeExceededLimit';

/**
 * Returns `checkLimits({ subjectCount, examCount })`, which is true when those totals can be
 * stored. Otherwise it tells the learner about the limit.
 */
export function useLimitCheck() {
  const { t } = useTranslation();
  const showToast = useAppStore((state) => state.showToast);

  return function checkLimits(totals) {
    const message = describeExceededLimit(totals, t);
    if (message) showToast(message);
    return message === null;
  };
}
