// Shares time by weighted fair queuing, from the last day backwards. Each exam joins the queue on
// its date with a virtual time of 0, so it takes the days before it until it is level with the
// later exams. Each session adds its `sessionCost`, and the time reaches `level` at its full share.
import { sumBy } from '../../../utils/collections';
import { WEEKDAYS } from '../../../utils/dates';
import { canStudyOnDay } from '../planSubjects';
import {
  bookLateSession,
  bookSession,
  findPreviousBin,
  getMaxSessionMinutes,
  listBookedSubjects,
} from './daySchedule';
import { listExamShares } from './examShares';
import { createCapacityLookup } from './shareCapacity';

const DAYS_PER_WEEK = WEEKDAYS.length;
// Bringing each subject back takes at most this part of the time, so that weights keep an effect.
const MAX_ROTATION_RATIO = 0.8;

/** Returns the longest wait between two sessions of a subject: a week, or more if time is scarce. */
function getMaxGapDays(schedules, subjects, getCapacity) {
  const lastDayIndex = Math.max(...subjects.map((subject) => subject.lastDayIndex));
  const weekCount = (lastDayIndex - schedules[0].dayIndex + 1) / DAYS_PER_WEEK;
  const weeklyMinutes = (getCapacity(lastDayIndex) * MAX_ROTATION_RATIO) / weekCount;
  const rotationMinutes = sumBy(subjects, (subject) => subject.sessionMinutes);
  return DAYS_PER_WEEK * Math.ceil(rotationMinutes / weeklyMinutes);
}

function createEntry(subject, examShares) {
  const extraMinutes = sumBy(examShares, (share) => share.minutes - share.baseMinutes);
  return {
    subject,
    isCatchingUp: subject.hasMissedSession && extraMinutes > 0,
    pendingExams: examShares.map(({ dayIndex, level, minutes }) => ({
      dayIndex,
      level,
      sessionCost: (level * subject.sessionMinutes) / Math.max(1, minutes),
      virtualTime: 0,
    })),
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

function recordSession(entry, dayIndex) {
  entry.exam.virtualTime += entry.exam.sessionCost;
  entry.nextSessionDayIndex = dayIndex;
  selectExam(entry);
}

function startDay(entry, { date, dayIndex }) {
  const { pendingExams } = entry;
  while (pendingExams.length > 0 && pendingExams.at(-1).dayIndex > dayIndex) {
    entry.queuedExams.push(pendingExams.pop());
    selectExam(entry);
  }
  if (entry.retainedDates.has(date)) entry.nextSessionDayIndex = dayIndex;
}

/** A subject that the previous plan had on this day may be one session ahead and still win. */
function getScore({ subject, exam }, schedule) {
  const isPrevious = schedule.previousSubjects.has(subject) && findPreviousBin(schedule, subject);
  return isPrevious ? exam.virtualTime - exam.sessionCost : exam.virtualTime;
}

// The selections run for every session, and a loop is faster than `reduce` without a JIT.

function selectLowestScore(entries, schedule) {
  let best = null;
  let bestScore = Infinity;
  for (const entry of entries) {
    const score = getScore(entry, schedule);
    if (score < bestScore) {
      best = entry;
      bestScore = score;
    }
  }
  return best;
}

function selectLongestGap(entries) {
  let best = entries[0];
  for (const entry of entries) {
    if (entry.nextSessionDayIndex > best.nextSessionDayIndex) best = entry;
  }
  return best;
}

/** A subject that is catching up does not give way to the previous plan. */
function selectByShare(entries, schedule) {
  let best = selectLowestScore(entries, schedule);
  for (const entry of entries) {
    if (entry.isCatchingUp && entry.exam.virtualTime < best.exam.virtualTime) best = entry;
  }
  return best;
}

/**
 * Books the first of these among `candidates`, and returns its entry: an eve's subject that has no
 * session that day, an overdue subject, an eve's subject within its share, the lowest score.
 */
function bookNextSession(schedule, candidates, overdueDayIndex) {
  const eveEntries = schedule.eveSubjects.flatMap((subject) =>
    candidates.filter((entry) => entry.subject === subject),
  );
  const unbookedEntry = eveEntries.find(
    ({ subject }) => !listBookedSubjects(schedule).includes(subject),
  );
  if (unbookedEntry) {
    bookLateSession(schedule, unbookedEntry.subject);
    return unbookedEntry;
  }

  const longestGapEntry = selectLongestGap(candidates);
  const dueEntries = eveEntries.filter((entry) => getScore(entry, schedule) < entry.exam.level);
  const entry =
    longestGapEntry.nextSessionDayIndex > overdueDayIndex
      ? longestGapEntry
      : selectByShare(dueEntries.length > 0 ? dueEntries : candidates, schedule);
  bookSession(schedule, entry.subject);
  return entry;
}

function listCandidates(schedule, entries) {
  const maxMinutes = getMaxSessionMinutes(schedule);
  return entries.filter((entry) => entry.subject.sessionMinutes <= maxMinutes);
}

/** A subject is overdue when its next session is after `overdueDayIndex`. */
function fillSchedule(schedule, entries, overdueDayIndex) {
  let candidates = listCandidates(schedule, entries);
  while (candidates.length > 0) {
    recordSession(bookNextSession(schedule, candidates, overdueDayIndex), schedule.dayIndex);
    candidates = listCandidates(schedule, candidates);
  }
}

/** Shares the time that is still free in `schedules` among `subjects`. */
export function fillSchedules(schedules, subjects) {
  const getCapacity = createCapacityLookup(schedules, subjects);
  const maxGapDays = getMaxGapDays(schedules, subjects, getCapacity);
  const examShares = listExamShares(subjects, getCapacity);
  const entries = subjects.map((subject, index) => createEntry(subject, examShares[index]));
  const entryBySubject = new Map(entries.map((entry) => [entry.subject, entry]));

  for (let index = schedules.length - 1; index >= 0; index -= 1) {
    const schedule = schedules[index];
    const { dayIndex } = schedule;
    const dayEntries = entries.filter((entry) => canStudyOnDay(entry.subject, dayIndex));
    dayEntries.forEach((entry) => startDay(entry, schedule));
    for (const subject of listBookedSubjects(schedule)) {
      if (entryBySubject.has(subject)) recordSession(entryBySubject.get(subject), dayIndex);
    }

    const previousDayIndex = schedules[index - 1]?.dayIndex ?? dayIndex - 1;
    fillSchedule(schedule, dayEntries, previousDayIndex + maxGapDays);
  }
}
