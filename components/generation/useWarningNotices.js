import { useEffect, useState } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { listWarningNotices } from '../../services/planner/warnings/warningNotices';

/**
 * Returns the result of `listWarningNotices` for `input`, or an empty list while it is searched
 * for. The search stops on unmount, and its failure is thrown to the error boundary.
 */
export function useWarningNotices(input, maxCount) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [result, setResult] = useState(null);

  useEffect(() => {
    const abortController = new AbortController();
    const { signal } = abortController;
    const settleSearch = (outcome) => {
      if (!signal.aborted) setResult({ input, ...outcome });
    };
    listWarningNotices({ input, maxCount, signal }, { t, formatter }).then(
      (notices) => settleSearch({ notices }),
      (error) => settleSearch({ error }),
    );
    return () => abortController.abort();
  }, [input, maxCount, t, formatter]);

  if (result?.error) throw result.error;
  return result?.input === input ? result.notices : [];
}
