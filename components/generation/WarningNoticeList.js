import { useState } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { getWarningKey, getWarningTitle } from '../../services/planner/warnings/warningNotices';
import { listPlanWarnings } from '../../services/planner/warnings/planWarnings';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { useWarningNotices } from './useWarningNotices';

const PAGE_SIZE = 3;

/**
 * The warnings of the plan in `input`. Each applies its fix through `onFix`, or passes a route to
 * `onNavigate`. A warning appears at once, and its fix when the search has finished.
 */
export function WarningNoticeList({ input, onFix, onNavigate }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const warnings = listPlanWarnings(input);
  const notices = useWarningNotices(input, maxCount);
  const pendingWarnings = warnings
    .slice(0, maxCount)
    .filter((warning) => !notices.some(({ key }) => key === getWarningKey(warning)));
  const hiddenCount = warnings.length - maxCount;

  return (
    <>
      {notices.map(({ key, fix, route, ...noticeProps }) => (
        <Notice key={key} {...noticeProps} onPress={() => (fix ? onFix(fix) : onNavigate(route))} />
      ))}
      {pendingWarnings.map((warning) => (
        <Notice
          key={getWarningKey(warning)}
          tone="warning"
          title={getWarningTitle(warning, input.subjects, { t, formatter })}
          message={t('generation.warnings.pending')}
        />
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
