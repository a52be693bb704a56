import { findById } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { MAX_SESSION_COUNT, SESSION_MINUTES_RANGE } from '../../limits';
import { createPlanContext } from '../generatePlan';
import { canStudyOnDay } from '../planSubjects';

function canFitMinutes(ranges, minutes) {
  return ranges.some((range) => getRangeMinutes(range) >= minutes);
}

function findNoAvailabilityCause(subject, examDayIndex, { startDayIndex, horizonDayIndex }) {
  if (examDayIndex === 0) return 'examToday';
  if (startDayIndex >= examDayIndex || startDayIndex > horizonDayIndex) return 'planStartsTooLate';
  if (subject.firstDayIndex > horizonDayIndex) return 'beyondHorizon';

  const hasWindow = subject.firstDayIndex > 0 || subject.lastDayIndex < examDayIndex - 1;
  return hasWindow ? 'noTimeInWindow' : 'noTimeBeforeExam';
}

/**
 * Returns why the plan in `input`, which has a `strategy`, has no session before `exam`. It applies
 * the constraints one by one, and names the first that leaves no day.
 */
export function findCauseCode(input, exam) {
  const { subjects, days, range } = createPlanContext(input);
  const subject = findById(subjects, exam.subjectId);
  const { sessionMinutes } = subject;
  const examDayIndex = subject.examDayIndices[subject.exams.indexOf(exam)];

  const availableDays = days.filter(
    ({ dayIndex, availableRanges }) =>
      dayIndex < examDayIndex &&
      canStudyOnDay(subject, dayIndex) &&
      canFitMinutes(availableRanges, SESSION_MINUTES_RANGE.min),
  );
  if (availableDays.length === 0) return findNoAvailabilityCause(subject, examDayIndex, range);

  const longSlotDays = availableDays.filter((day) =>
    canFitMinutes(day.availableRanges, sessionMinutes),
  );
  if (longSlotDays.length === 0) return 'longerThanSlots';
  if (longSlotDays.every((day) => day.maxDailyMin < sessionMinutes)) {
    return 'longerThanDailyMaximum';
  }

  const hasFreeDay = longSlotDays.some(
    (day) =>
      day.remainingMinutes >= sessionMinutes && canFitMinutes(day.freeRanges, sessionMinutes),
  );
  if (!hasFreeDay) return 'takenByRetainedSessions';
  return input.sessions.length >= MAX_SESSION_COUNT ? 'sessionLimit' : 'takenByOtherSubjects';
}
