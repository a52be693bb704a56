// Shares time by weighted fair queuing, from the last day backwards, so that each exam takes the
// days before it until it is level with the later exams.
import { sumBy } from '../../../utils/collections';
import { DAYS_PER_WEEK } from '../../../utils/dates';
import { canStudyOnDay } from '../planSubjects';
import {
  allocateLateSession,
  allocateSession,
  getMaxSessionMinutes,
  listAllocatedSubjects,
} from './daySchedule';
import { listExamShares } from './examShares';
import { canRepeatSession, createEntry, getScore, recordSession, startDay } from './queueEntries';
import { createCapacityLookup } from './shareCapacity';

// Bringing each subject back takes at most this part of the time, so that weights keep an effect.
const MAX_ROTATION_RATIO = 0.8;

/**
 * Returns the longest gap between two sessions of one of `entries`: a week, or more if the time after
 * `previousDayIndex` is scarce. Earlier days have no effect, so regenerating later gives the same gap.
 */
function getMaxGapDays(entries, previousDayIndex, getCapacity) {
  const lastDayIndex = Math.max(...entries.map(({ subject }) => subject.lastDayIndex));
  const weekCount = (lastDayIndex - previousDayIndex) / DAYS_PER_WEEK;
  const weeklyMinutes = (getCapacity(lastDayIndex) - getCapacity(previousDayIndex)) / weekCount;
  const rotationMinutes = sumBy(entries, ({ subject }) => subject.sessionMinutes);
  return DAYS_PER_WEEK * Math.ceil(rotationMinutes / (weeklyMinutes * MAX_ROTATION_RATIO));
}

// The selections run for every session, and a loop is faster than `reduce` without a JIT.

function selectLowestScore(entries, schedule, maxVirtualTime = Infinity) {
  let best = null;
  let bestScore = Infinity;
  for (const entry of entries) {
    if (entry.exam.virtualTime > maxVirtualTime) continue;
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

/** The previous plan gives no precedence over a subject that is catching up. */
function selectByShare(entries, schedule) {
  let maxVirtualTime = Infinity;
  for (const { isCatchingUp, exam } of entries) {
    if (isCatchingUp) maxVirtualTime = Math.min(maxVirtualTime, exam.virtualTime);
  }
  return selectLowestScore(entries, schedule, maxVirtualTime);
}

/** In the week before its exam, a subject that missed a session may repeat one instead. */
function selectOverdueEntry(overdueEntry, candidates, schedule) {
  const repeatingEntries = candidates.filter(
    (entry) =>
      entry.subject.hasMissedSession &&
      entry.queuedExams.at(-1).dayIndex - schedule.dayIndex <= DAYS_PER_WEEK &&
      canRepeatSession(entry, schedule),
  );
  return selectLowestScore([overdueEntry, ...repeatingEntries], schedule);
}

/**
 * Allocates the first of these among `candidates`, and returns its entry: an eve's subject that has
 * no session that day, an overdue subject, an eve's subject within its share, the lowest score.
 */
function allocateNextSession(schedule, candidates, overdueDayIndex) {
  const eveEntries = schedule.eveSubjects.flatMap((subject) =>
    candidates.filter((entry) => entry.subject === subject),
  );
  const unallocatedEntry = eveEntries.find(
    ({ subject }) => !listAllocatedSubjects(schedule).includes(subject),
  );
  if (unallocatedEntry) {
    allocateLateSession(schedule, unallocatedEntry.subject);
    return unallocatedEntry;
  }

  const longestGapEntry = selectLongestGap(candidates);
  const dueEntries = eveEntries.filter((entry) => getScore(entry, schedule) < entry.exam.level);
  const entry =
    longestGapEntry.nextSessionDayIndex > overdueDayIndex
      ? selectOverdueEntry(longestGapEntry, candidates, schedule)
      : selectByShare(dueEntries.length > 0 ? dueEntries : candidates, schedule);
  allocateSession(schedule, entry.subject);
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
    recordSession(allocateNextSession(schedule, candidates, overdueDayIndex), schedule.dayIndex);
    candidates = listCandidates(schedule, candidates);
  }
}

/** Shares the time that is still free in `schedules` among `subjects`. */
export function fillSchedules(schedules, subjects) {
  const getCapacity = createCapacityLookup(schedules, subjects);
  const examShares = listExamShares(subjects, getCapacity);
  const entries = subjects.map((subject, index) => createEntry(subject, examShares[index]));
  const entryBySubject = new Map(entries.map((entry) => [entry.subject, entry]));

  for (let index = schedules.length - 1; index >= 0; index -= 1) {
    const schedule = schedules[index];
    const { dayIndex } = schedule;
    const dayEntries = entries.filter((entry) => canStudyOnDay(entry.subject, dayIndex));
    dayEntries.forEach((entry) => startDay(entry, schedule));
    for (const subject of listAllocatedSubjects(schedule)) {
      if (entryBySubject.has(subject)) recordSession(entryBySubject.get(subject), dayIndex);
    }

    const previousDayIndex = schedules[index - 1]?.dayIndex ?? dayIndex - 1;
    const maxGapDays = getMaxGapDays(dayEntries, previousDayIndex, getCapacity);
    fillSchedule(schedule, dayEntries, previousDayIndex + maxGapDays);
  }
}
