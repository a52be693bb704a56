import { canAllocateSession } from './daySchedule';

// An exam's "final days" are the last days before it on which a session of its subject fits.
const FINAL_DAY_COUNT = 2;

/**
 * Returns the last `count` of `schedules` before `examDayIndex` in which a session of `subject`
 * fits and `isMatch` holds, latest first.
 */
export function findLatestDays(schedules, { subject, examDayIndex }, count, isMatch = () => true) {
  const latestDays = [];
  for (let index = schedules.length - 1; index >= 0 && latestDays.length < count; index -= 1) {
    const schedule = schedules[index];
    const isAvailable = schedule.dayIndex < examDayIndex && canAllocateSession(schedule, subject);
    if (isAvailable && isMatch(schedule)) latestDays.push(schedule);
  }
  return latestDays;
}

function createRequest(subject, examIndex, schedules) {
  const examDayIndex = subject.examDayIndices[examIndex];
  const previousExamDayIndex = subject.examDayIndices[examIndex - 1] ?? -Infinity;
  const finalDays = findLatestDays(schedules, { subject, examDayIndex }, FINAL_DAY_COUNT);
  const sharesFinalDays = finalDays.every((day) => day.dayIndex < previousExamDayIndex);
  return { subject, examIndex, examDayIndex, finalDays, sharesFinalDays };
}

function needsSession({ subject, examIndex, finalDays }) {
  if (finalDays.length === 0) return false;
  const firstDate = finalDays.at(-1).date;
  const examDate = subject.exams[examIndex].date;
  return !subject.creditedSessions.some(({ date }) => date >= firstDate && date < examDate);
}

/**
 * Returns a request for each exam whose final days hold no retained session. First exams precede
 * second ones, so that scarce time reaches every subject; then higher weights come first.
 * `sharesFinalDays` marks an exam with the same final days as its subject's previous exam.
 */
export function listReviewRequests(schedules, subjects) {
  return subjects
    .flatMap((subject) => subject.exams.map((_, index) => createRequest(subject, index, schedules)))
    .filter(needsSession)
    .sort(
      (first, second) =>
        first.examIndex - second.examIndex || second.subject.weight - first.subject.weight,
    );
}
