import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { isPlanOutOfDate } from '../../services/planner/hashPlanInput';
import { isMissedShortfall, listPlanWarnings } from '../../services/planner/warnings/planWarnings';
import { getWarningTitle } from '../../services/planner/warnings/warningNotices';
import { useMissedSessions } from '../sessions/useMissedSessions';

/**
 * Summarises the generated plan's warnings: `missedShortfallMessage` for those that only missed
 * sessions cause, and `warningMessage` for the others. Each is null when there is no such warning,
 * and for an out-of-date plan, which has its own notice.
 */
export function useWarningMessages() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const missedSessions = useMissedSessions();
  const { subjects, planSettings } = input;
  const isCurrent = planSettings.inputHash !== null && !isPlanOutOfDate(input);
  const warnings = isCurrent ? listPlanWarnings(input) : [];
  const isMissed = (warning) => isMissedShortfall(warning, { subjects, missedSessions });

  function summarizeWarnings([firstWarning, ...otherWarnings]) {
    if (!firstWarning) return null;
    const title = getWarningTitle(firstWarning, subjects, { t, formatter });
    const count = otherWarnings.length;
    return count > 0 ? t('generation.warnings.andMore', { title, count }) : title;
  }

  return {
    missedShortfallMessage: summarizeWarnings(warnings.filter(isMissed)),
    warningMessage: summarizeWarnings(warnings.filter((warning) => !isMissed(warning))),
  };
}
