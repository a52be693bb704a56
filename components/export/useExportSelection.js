import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { getPlanRange } from '../../services/export/dateRanges';
import { selectPlanRange } from '../../services/export/planSelection';
import { getMonthRange, getWeekRange } from '../../utils/dateRanges';

/** Returns `selectPlanRange`'s selection for the range named `rangeName`. */
export function useExportSelection({ rangeName, customRange }) {
  const today = useToday();
  const { firstWeekday } = useFormatter().locale;
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => state.sessions);

  const plan = { subjects, exams, sessions };
  const rangesByName = {
    thisWeek: getWeekRange(today, firstWeekday),
    thisMonth: getMonthRange(today),
    wholePlan: getPlanRange(plan, today),
    custom: customRange,
  };
  return selectPlanRange(plan, rangesByName[rangeName]);
}
