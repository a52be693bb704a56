import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { isPlanUpToDate } from '../../services/planner/hashPlanInput';
import { isMissedShortfall, listPlanWarnings } from '../../services/planner/warnings/planWarnings';
import { getWarningTitle } from '../../services/planner/warnings/warningNotices';
import { useMissedSessions } from '../sessions/useMissedSessions';

/**
 * Summarises the generated plan's warnings: the shortfalls that only missed sessions cause, and the
 * others in `warningMessage`. A message is null without such a warning. An out-of-date plan has
 * none, as it has its own notice.
 */
export function useWarningSummary() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const missedSessions = useMissedSessions();
  const { subjects } = input;
  const warnings = isPlanUpToDate(input) ? listPlanWarnings(input) : [];
  const isMissed = (warning) => isMissedShortfall(warning, { subjects, missedSessions });
  const missedShortfalls = warnings.filter(isMissed);

  function summarizeWarnings([firstWarning, ...otherWarnings]) {
    if (!firstWarning) return null;
    const title = getWarningTitle(firstWarning, subjects, { t, formatter });
    const count = otherWarnings.length;
    return count > 0 ? t('generation.warnings.andMore', { title, count }) : title;
  }

  return {
    missedShortfallCount: missedShortfalls.length,
    missedShortfallMessage: summarizeWarnings(missedShortfalls),
    warningMessage: summarizeWarnings(warnings.filter((warning) => !isMissed(warning))),
  };
}
