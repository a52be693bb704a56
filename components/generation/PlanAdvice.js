import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { getWarningTitle, listAdvice } from '../../services/planner/warnings/listAdvice';
import { listPlanWarnings } from '../../services/planner/warnings/planWarnings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

const PAGE_SIZE = 3;

/**
 * The warnings of the plan in `input`. Each applies its fix through `onFix`, or passes a route to
 * `onNavigate`. Fixes are searched for in a deferred render, so that the warnings appear first.
 */
export function PlanAdvice({ input, onFix, onNavigate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const warnings = listPlanWarnings(input);
  const request = useDeferredValue({ input, warnings, maxCount }, null);
  const adviceList = request && listAdvice(request, { t, formatter });
  const hiddenCount = warnings.length - maxCount;

  if (request?.input !== input) {
    return warnings.slice(0, maxCount).map((warning) => {
      const title = getWarningTitle(warning, input.subjects, { t, formatter });
      return (
        <Notice
          key={title}
          tone="warning"
          title={title}
          message={t('generation.warnings.pending')}
        />
      );
    });
  }

  return (
    <>
      {adviceList.map(({ key, fix, route, ...noticeProps }) => (
        <Notice key={key} {...noticeProps} onPress={() => (fix ? onFix(fix) : onNavigate(route))} />
      ))}
      {hiddenCount > 0 && (
        <Button
          variant="secondary"
          label={t('generation.warnings.showMore', { count: hiddenCount })}
          onPress={() => setMaxCount(Infinity)}
        />
      )}
    </>
  );
}
