import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useSheet } from '../../hooks/useSheet';
import { isPlanOutOfDate } from '../../services/planner/hashPlanInput';
import { getWarningTitle } from '../../services/planner/warnings/warningNotices';
import {
  listPlanWarnings,
  omitMissedShortfalls,
} from '../../services/planner/warnings/planWarnings';
import { useMissedSessions } from '../sessions/useMissedSessions';
import { Notice } from '../ui/Notice';
import { PlanSummarySheet } from './PlanSummarySheet';

/**
 * Shows the warnings of the generated plan while they hold, and opens their fixes. An out-of-date
 * plan has its own notice in its place.
 */
export function PlanWarningNotice() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reviewPlan = useAppStore((state) => state.reviewPlan);
  const sheet = useSheet();
  const input = usePlanInput();
  const missedSessions = useMissedSessions();
  const isCurrent = input.planSettings.inputHash !== null && !isPlanOutOfDate(input);
  const warnings = isCurrent
    ? omitMissedShortfalls(listPlanWarnings(input), { subjects: input.subjects, missedSessions })
    : [];

  function getMessage() {
    const title = getWarningTitle(warnings[0], input.subjects, { t, formatter });
    const count = warnings.length - 1;
    return count > 0 ? t('generation.warnings.andMore', { title, count }) : title;
  }

  return (
    <>
      {warnings.length > 0 && (
        <Notice
          tone="warning"
          message={getMessage()}
          actionLabel={t('generation.warnings.review')}
          onPress={() => sheet.open(reviewPlan())}
        />
      )}
      <PlanSummarySheet sheet={sheet} />
    </>
  );
}
