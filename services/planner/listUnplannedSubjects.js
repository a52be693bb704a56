import { getRangeMinutes } from '../../utils/timeRanges';
import { SESSION_MINUTES_RANGE } from '../limits';
import { canStudyOnDay } from './planSubjects';

const REASON_CODES_BY_CAUSE = {
  examToday: 'noAvailability',
  planStartsTooLate: 'noAvailability',
  noTimeBeforeExam: 'noAvailability',
  noTimeInWindow: 'noAvailability',
  beyondHorizon: 'noAvailability',
  longerThanSlots: 'sessionTooLong',
  longerThanDailyMaximum: 'sessionTooLong',
  takenByRetainedSessions: 'capacityExhausted',
  takenByOtherSubjects: 'capacityExhausted',
  sessionLimit: 'capacityExhausted',
};

function hasAvailableMinutes(day, minutes) {
  return day.availableRanges.some((range) => getRangeMinutes(range) >= minutes);
}

function findNoAvailabilityCause(subject, { startDayIndex, horizonDayIndex }) {
  const lastExamDayIndex = subject.examDayIndices.at(-1);
  if (lastExamDayIndex === 0) return 'examToday';
  if (startDayIndex >= lastExamDayIndex || startDayIndex > horizonDayIndex)
    return 'planStartsTooLate';
  if (subject.firstDayIndex > horizonDayIndex) return 'beyondHorizon';

  const hasWindow = subject.firstDayIndex > 0 || subject.lastDayIndex < lastExamDayIndex - 1;
  return hasWindow ? 'noTimeInWindow' : 'noTimeBeforeExam';
}

/** Applies the constraints one by one, and names the first that leaves `subject` no day. */
function findCause(subject, planContext) {
  const { sessionMinutes } = subject;
  const availableDays = planContext.days.filter(
    (day) =>
      canStudyOnDay(subject, day.dayIndex) && hasAvailableMinutes(day, SESSION_MINUTES_RANGE.min),
  );
  if (availableDays.length === 0) return findNoAvailabilityCause(subject, planContext);

  const longSlotDays = availableDays.filter((day) => hasAvailableMinutes(day, sessionMinutes));
  if (longSlotDays.length === 0) return 'longerThanSlots';
  if (longSlotDays.every((day) => day.maxDailyMin < sessionMinutes))
    return 'longerThanDailyMaximum';

  const lastFreeDay = longSlotDays.findLast(
    (day) =>
      day.remainingMinutes >= sessionMinutes &&
      day.freeRanges.some((range) => getRangeMinutes(range) >= sessionMinutes),
  );
  if (!lastFreeDay) return 'takenByRetainedSessions';

  const { limit } = planContext;
  const isCutOff = limit?.code === 'sessionCount' && lastFreeDay.date >= limit.date;
  return isCutOff ? 'sessionLimit' : 'takenByOtherSubjects';
}

/**
 * Returns `{ subjectId, reasonCode, causeCode }` for each of `subjects` that has no planned session
 * among the done and upcoming `sessions`. `causeCode` refines `reasonCode`.
 */
export function listUnplannedSubjects(subjects, sessions, planContext) {
  const getSubjectIds = (status) =>
    new Set(
      sessions.filter((session) => session.status === status).map(({ subjectId }) => subjectId),
    );
  const plannedSubjectIds = getSubjectIds('planned');
  const studiedSubjectIds = getSubjectIds('done');
  // A subject that was studied until its free time ran out is finished, not short of time.
  const isFinished = ({ subjectId, reasonCode }) =>
    reasonCode === 'noAvailability' && studiedSubjectIds.has(subjectId);

  return subjects
    .filter((subject) => !plannedSubjectIds.has(subject.id))
    .map((subject) => {
      const causeCode = findCause(subject, planContext);
      return { subjectId: subject.id, reasonCode: REASON_CODES_BY_CAUSE[causeCode], causeCode };
    })
    .filter((unplannedSubject) => !isFinished(unplannedSubject));
}
