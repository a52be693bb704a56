import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTopicLookup } from '../../hooks/useSessionTopics';
import { getPlanRange } from '../../services/export/getPlanRange';
import { selectPlanRange } from '../../services/export/planSelection';
import { getMonthRange, getWeekRange } from '../../utils/dateRanges';

const NO_SESSIONS = [];

function getNamedRange(rangeName, plan, { today, firstWeekday }) {
  if (rangeName === 'thisWeek') return getWeekRange(today, firstWeekday);
  return rangeName === 'thisMonth' ? getMonthRange(today) : getPlanRange(plan, today);
}

/**
 * Returns `selectPlanRange`'s selection for the range named `rangeName`. The 'exams' format holds
 * all the exams of the season instead.
 */
export function useExportSelection({ format, rangeName, customRange }) {
  const today = useToday();
  const { firstWeekday } = useFormatter().locale;
  const topicLookup = useTopicLookup();
  const isExamsOnly = format === 'exams';
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => (isExamsOnly ? NO_SESSIONS : state.sessions));
  const seasonStart = useAppStore((state) => state.planSettings.seasonStart);

  const plan = { subjects, exams, sessions, seasonStart };
  const appliedRangeName = isExamsOnly ? 'wholePlan' : rangeName;
  const range =
    appliedRangeName === 'custom'
      ? customRange
      : getNamedRange(appliedRangeName, plan, { today, firstWeekday });
  return selectPlanRange(plan, range, topicLookup);
}
