import { groupBy } from '../../utils/collections';
import { findFreeRange } from './daySchedule';
import { canStudyOnDay } from './planSubjects';

// An exam's "final days" are the last days before it on which a session of its subject fits.
const FINAL_DAY_COUNT = 2;

/**
 * Returns the last `count` of the consecutive `days` before `examDayIndex` on which a session of
 * `subject` fits and `isMatch` holds, latest first.
 */
export function findLatestDays(days, { subject, examDayIndex }, count, isMatch = () => true) {
  if (days.length === 0) return [];

  const latestDays = [];
  const lastOffset = Math.min(examDayIndex - days[0].dayIndex, days.length) - 1;
  for (let offset = lastOffset; offset >= 0 && latestDays.length < count; offset -= 1) {
    const day = days[offset];
    const isAvailable =
      canStudyOnDay(subject, day.dayIndex) && findFreeRange(day, subject.sessionMinutes);
    if (isAvailable && isMatch(day)) latestDays.push(day);
  }
  return latestDays;
}

function createRequest(subject, examIndex, days) {
  const examDayIndex = subject.examDayIndices[examIndex];
  const previousExamDayIndex = subject.examDayIndices[examIndex - 1] ?? -Infinity;
  const finalDays = findLatestDays(days, { subject, examDayIndex }, FINAL_DAY_COUNT);
  const sharesFinalDays = finalDays.every((day) => day.dayIndex < previousExamDayIndex);
  return { subject, examIndex, examDayIndex, finalDays, sharesFinalDays };
}

function needsSession({ examDayIndex, finalDays }, subjectSessions) {
  if (finalDays.length === 0) return false;
  const firstDayIndex = finalDays.at(-1).dayIndex;
  return !subjectSessions.some(
    ({ dayIndex }) => dayIndex >= firstDayIndex && dayIndex < examDayIndex,
  );
}

/**
 * Returns a request for each exam whose final days hold none of `countedSessions`. First exams
 * precede second ones, so that scarce time reaches every subject; then higher weights come first.
 * `sharesFinalDays` marks an exam with the same final days as its subject's previous exam.
 */
export function listReservationRequests(subjects, days, countedSessions) {
  const sessionsBySubject = groupBy(countedSessions, (session) => session.subject);

  return subjects
    .flatMap((subject) =>
      subject.examDayIndices.map((_, index) => createRequest(subject, index, days)),
    )
    .filter((request) => needsSession(request, sessionsBySubject.get(request.subject) ?? []))
    .sort(
      (first, second) =>
        first.examIndex - second.examIndex || second.subject.weight - first.subject.weight,
    );
}
