import { addDaysToDate, addMonthsToDate } from '../../utils/dates';
import { MAX_SESSION_COUNT } from '../limits';
import { createBalancedSelector } from './balancedSelector';
import { createExamFocusSelector } from './examFocusSelector';
import { listUnplannedSubjects } from './listUnplannedSubjects';
import { listPlanDays } from './planDays';
import { listPlanSubjects } from './planSubjects';
import { listCreditedSessions, listRetainedSessions } from './retainedSessions';
import { scheduleSessions } from './scheduleSessions';
import { createTimeline } from './timeline';

const HORIZON_MONTHS = 24;

const SELECTOR_FACTORIES = {
  examFocus: createExamFocusSelector,
  balanced: createBalancedSelector,
};

export const STRATEGIES = Object.keys(SELECTOR_FACTORIES);

function getPlanRange(subjects, planStart, { wallClock, getDayIndex }) {
  const today = wallClock.date;
  const startDate = planStart > today ? planStart : today;
  const horizonDayIndex = getDayIndex(addMonthsToDate(today, HORIZON_MONTHS));
  const lastStudyDayIndex = Math.max(-1, ...subjects.map((subject) => subject.lastDayIndex));

  return {
    startDate,
    endDate: addDaysToDate(today, Math.min(lastStudyDayIndex, horizonDayIndex)),
    startDayIndex: getDayIndex(startDate),
    horizonDayIndex,
    exceedsHorizon: lastStudyDayIndex > horizonDayIndex,
  };
}

function getLimit(range, firstDroppedSession) {
  if (firstDroppedSession) return { code: 'sessionCount', date: firstDroppedSession.date };
  return range.exceedsHorizon ? { code: 'horizon', date: range.endDate } : null;
}

/**
 * Plans study sessions from `input.now`. `input` holds the stored `subjects`, `exams`, `sessions`,
 * `planSettings` and availability collections, a `strategy`, and optionally a `timedSessionId`.
 * It is not mutated. Returns:
 *
 * - `retainedSessions`: the input sessions that are kept.
 * - `newSessions`: in start order, without ids.
 * - `unplannedSubjects`: see `listUnplannedSubjects`.
 * - `limit`: `{ code: 'horizon' | 'sessionCount', date }` when the plan stops early, else null.
 */
export function generatePlan(input) {
  if (!STRATEGIES.includes(input.strategy)) {
    throw new RangeError(`strategy must be ${STRATEGIES.join(' or ')}, received ${input.strategy}`);
  }
  const { planStart, breakMin } = input.planSettings;
  const timeline = createTimeline(input.now);
  const retainedSessions = listRetainedSessions(input);
  const creditedSessions = listCreditedSessions(retainedSessions, input);
  const subjects = listPlanSubjects(input, timeline);
  const range = getPlanRange(subjects, planStart, timeline);
  const days = listPlanDays(input, { ...range, timeline, retainedSessions });

  const createSelector = SELECTOR_FACTORIES[input.strategy];
  const selector = createSelector({ subjects, days, creditedSessions, timeline, breakMin });
  const maxCount = Math.max(0, MAX_SESSION_COUNT - retainedSessions.length);
  const scheduledSessions = scheduleSessions({ days, subjects, selector, breakMin, maxCount });
  const newSessions = scheduledSessions.slice(0, maxCount);
  const limit = getLimit(range, scheduledSessions[maxCount]);

  const sessions = [...creditedSessions, ...newSessions];
  const unplannedSubjects = listUnplannedSubjects(subjects, sessions, { ...range, days, limit });
  return { retainedSessions, newSessions, unplannedSubjects, limit };
}
