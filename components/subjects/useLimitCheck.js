import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { describeExceededLimit } from '../../services/subjects/describeExceededLimit';

/**
 * Returns `checkLimits({ subjectCount, examCount })`, which is true when those totals can be
 * stored. Otherwise it tells the learner about the limit.
 */
export function useLimitCheck() {
  const { t } = useTranslation();
  const showErrorToast = useAppStore((state) => state.showErrorToast);

  return function checkLimits(totals) {
    const message = describeExceededLimit(totals, t);
    if (message) showErrorToast(message);
    return message === null;
  };
}
