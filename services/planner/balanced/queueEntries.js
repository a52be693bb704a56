// An "entry" is a subject's state in the fair queue, which runs from the last day backwards. Each
// exam joins the queue on its date with a virtual time of 0. Each session adds its `sessionCost`,
// and the virtual time reaches `level` at the exam's full share.
import { sumBy } from '../../../utils/collections';
import { findPreviousBin } from './daySchedule';

// A session of the previous plan is repeated while its exam is at most this many sessions ahead.
const TOLERANCE_SESSIONS = 1;
// Rounding should not take a session from a subject that has missed one.
const MISSED_TOLERANCE_SESSIONS = 2;

export function createEntry(subject, examShares) {
  const extraMinutes = sumBy(examShares, (share) => share.minutes - share.baseMinutes);
  return {
    subject,
    isCatchingUp: subject.hasMissedSession && extraMinutes > 0,
    toleranceSessions: subject.hasMissedSession ? MISSED_TOLERANCE_SESSIONS : TOLERANCE_SESSIONS,
    pendingExams: examShares.map(({ dayIndex, level, minutes }) => ({
      dayIndex,
      level,
      sessionCost: (level * subject.sessionMinutes) / Math.max(1, minutes),
      virtualTime: 0,
    })),
    // Latest first.
    queuedExams: [],
    // The one of `queuedExams` with the lowest virtual time.
    exam: null,
    nextSessionDayIndex: subject.lastDayIndex + 1,
    retainedDates: new Set(subject.creditedSessions.map((session) => session.date)),
  };
}

function selectExam(entry) {
  entry.exam = entry.queuedExams.reduce((best, exam) =>
    exam.virtualTime <= best.virtualTime ? exam : best,
  );
}

/** Queues the exams of `entry` that follow the day of `schedule`. */
export function startDay(entry, { date, dayIndex }) {
  const { pendingExams } = entry;
  while (pendingExams.length > 0 && pendingExams.at(-1).dayIndex > dayIndex) {
    entry.queuedExams.push(pendingExams.pop());
    selectExam(entry);
  }
  if (entry.retainedDates.has(date)) entry.nextSessionDayIndex = dayIndex;
}

export function recordSession(entry, dayIndex) {
  entry.exam.virtualTime += entry.exam.sessionCost;
  entry.nextSessionDayIndex = dayIndex;
  selectExam(entry);
}

/** Returns true when a session of `entry` in `schedule` would repeat one of the previous plan. */
export function canRepeatSession({ subject }, schedule) {
  return schedule.previousSubjects.has(subject) && findPreviousBin(schedule, subject) !== undefined;
}

/** Returns the virtual time of `entry` less its tolerance. The lowest score has precedence. */
export function getScore(entry, schedule) {
  const { virtualTime, sessionCost } = entry.exam;
  return canRepeatSession(entry, schedule)
    ? virtualTime - entry.toleranceSessions * sessionCost
    : virtualTime;
}
