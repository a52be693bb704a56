import { groupBy } from '../../utils/collections';
import { addDaysToDate, addMonthsToDate, getLaterDate } from '../../utils/dates';
import { toTimeString } from '../../utils/times';
import { MAX_SESSION_COUNT } from '../limits';
import { planBalanced } from './balanced/planBalanced';
import { listPlanDays } from './planDays';
import { planExamFocus } from './planExamFocus';
import { listPlanSubjects } from './planSubjects';
import { partitionSessions } from './retainedSessions';
import { createTimeline } from './timeline';
import { transferSessionContent } from './transferSessionContent';

const HORIZON_MONTHS = 24;

// An "allocation" is `{ subject, date, startMinute }`. `listAllocations` gives them in start order.
const STRATEGY_DEFINITIONS = {
  examFocus: {
    listAllocations: planExamFocus,
    examMargin: { minutesBefore: 30, minutesAfter: 30 },
  },
  balanced: { listAllocations: planBalanced, examMargin: { minutesBefore: 180, minutesAfter: 90 } },
};

export const STRATEGIES = Object.keys(STRATEGY_DEFINITIONS);

function getPlanningRange(subjects, planStart, { wallClock, getDayIndex }) {
  const today = wallClock.date;
  const startDate = getLaterDate(planStart, today);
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

/** Returns the subjects and days that `input.strategy` plans with, and the split of its sessions. */
export function createPlanContext(input) {
  const { planStart, breakMin } = input.planSettings;
  const { examMargin } = STRATEGY_DEFINITIONS[input.strategy];
  const timeline = createTimeline(input.now);
  const { retainedSessions, replacedSessions } = partitionSessions(input);
  const subjects = listPlanSubjects(input, retainedSessions, timeline);
  const range = getPlanningRange(subjects, planStart, timeline);
  const days = listPlanDays(input, { ...range, timeline, retainedSessions, examMargin });
  return { subjects, days, range, timeline, breakMin, retainedSessions, replacedSessions };
}

/**
 * Converts `allocations` to sessions, reusing each of `replacedSessions` that is allocated again.
 */
function toSessions(allocations, replacedSessions) {
  const sessionsByDate = groupBy(replacedSessions, (session) => session.date);

  return allocations.map(({ subject, date, startMinute }) => {
    const { id: subjectId, sessionMinutes: minutes } = subject;
    const startTime = toTimeString(startMinute);
    const isUnchanged = (session) =>
      session.startTime === startTime &&
      session.subjectId === subjectId &&
      session.minutes === minutes;

    return (
      sessionsByDate.get(date)?.find(isUnchanged) ?? {
        subjectId,
        date,
        startTime,
        minutes,
        status: 'planned',
        locked: false,
        notificationId: null,
        topicIds: null,
        note: null,
        completionSource: null,
      }
    );
  });
}

function getLimit(range, firstDroppedAllocation) {
  if (firstDroppedAllocation) return { code: 'sessionCount', date: firstDroppedAllocation.date };
  return range.exceedsHorizon ? { code: 'horizon', date: range.endDate } : null;
}

/**
 * Plans study sessions from `input.now`. `input` holds the stored `subjects`, `exams`, `sessions`,
 * `logs`, `planSettings` and availability collections, a `strategy`, and optionally a
 * `timedSessionId`. It is not mutated. Returns:
 *
 * - `retainedSessions`: the input sessions that regeneration never replaces.
 * - `newSessions`: the rest of the plan, in start order. One that is unchanged is the input's own
 *   record, with its id. The others have no id.
 * - `limit`: `{ code: 'horizon' | 'sessionCount', date }` when the plan stops early, else null.
 */
export function generatePlan(input) {
  if (!STRATEGIES.includes(input.strategy)) {
    throw new RangeError(`strategy must be ${STRATEGIES.join(' or ')}, received ${input.strategy}`);
  }
  const context = createPlanContext(input);
  const { retainedSessions, replacedSessions, range } = context;
  const allocations = STRATEGY_DEFINITIONS[input.strategy].listAllocations(context);
  const maxCount = Math.max(0, MAX_SESSION_COUNT - retainedSessions.length);
  const sessions = toSessions(allocations.slice(0, maxCount), replacedSessions);

  return {
    retainedSessions,
    newSessions: transferSessionContent(replacedSessions, sessions),
    limit: getLimit(range, allocations[maxCount]),
  };
}
