import { sumBy } from '../../../utils/collections';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { canStudyOnDay } from '../planSubjects';

// A "schedule" holds the subjects allocated on one day, in one "bin" for each free range. Sessions
// get their order and start times only once every day is filled.

function createBin(range, previousAllocations) {
  const binAllocations = previousAllocations.filter(
    ({ startMinute }) => startMinute >= range.startMinute && startMinute < range.endMinute,
  );
  const previousSubjects = binAllocations.map((allocation) => allocation.subject);

  return {
    startMinute: range.startMinute,
    freeMinutes: getRangeMinutes(range),
    subjects: [],
    // How many of the first `subjects` are final reviews, which never move.
    reviewCount: 0,
    previousSubjects,
    // The `previousSubjects` that have not been allocated again.
    unmatchedSubjects: [...previousSubjects],
  };
}

/**
 * Returns an empty schedule for a plan day. `previousAllocations` are the sessions being replaced.
 */
export function createDaySchedule(day, previousAllocations, breakMin) {
  return {
    date: day.date,
    dayIndex: day.dayIndex,
    remainingMinutes: day.remainingMinutes,
    breakMin,
    bins: day.freeRanges.map((range) => createBin(range, previousAllocations)),
    previousSubjects: new Set(previousAllocations.map((allocation) => allocation.subject)),
    // The subjects for which this is the last study day before an exam, earliest exam first.
    eveSubjects: [],
  };
}

/** Returns a copy of `schedule` on which allocations can be tried. */
export function copySchedule(schedule) {
  const bins = schedule.bins.map((bin) => ({
    ...bin,
    subjects: [...bin.subjects],
    unmatchedSubjects: [...bin.unmatchedSubjects],
  }));
  return { ...schedule, bins };
}

/** Returns the length of the longest session that `schedule` can still take. */
export function getMaxSessionMinutes({ bins, remainingMinutes }) {
  const maxFreeMinutes = bins.reduce((max, bin) => Math.max(max, bin.freeMinutes), 0);
  return Math.min(remainingMinutes, maxFreeMinutes);
}

export function canAllocateSession(schedule, subject) {
  return (
    getMaxSessionMinutes(schedule) >= subject.sessionMinutes &&
    canStudyOnDay(subject, schedule.dayIndex)
  );
}

/** Returns how many more sessions of `minutes` fit in `schedule`. */
export function countFittingSessions({ bins, remainingMinutes, breakMin }, minutes) {
  const count = sumBy(bins, (bin) =>
    Math.floor((bin.freeMinutes + breakMin) / (minutes + breakMin)),
  );
  return Math.min(count, Math.floor(remainingMinutes / minutes));
}

/** Returns the subject of each session in `schedule`. */
export function listAllocatedSubjects(schedule) {
  return schedule.bins.flatMap((bin) => bin.subjects);
}

/** Returns a bin in which a session of `subject` would repeat one of the previous plan, if any. */
export function findPreviousBin(schedule, subject) {
  return schedule.bins.find(
    (bin) => bin.freeMinutes >= subject.sessionMinutes && bin.unmatchedSubjects.includes(subject),
  );
}

function addToBin(schedule, bin, subject) {
  const previousIndex = bin.unmatchedSubjects.indexOf(subject);
  if (previousIndex >= 0) bin.unmatchedSubjects.splice(previousIndex, 1);
  bin.subjects.push(subject);
  bin.freeMinutes -= subject.sessionMinutes + schedule.breakMin;
  schedule.remainingMinutes -= subject.sessionMinutes;
}

/**
 * Allocates a session, which must fit, where the previous plan had it or else as early as possible.
 */
export function allocateSession(schedule, subject) {
  const bin =
    findPreviousBin(schedule, subject) ??
    schedule.bins.find(({ freeMinutes }) => freeMinutes >= subject.sessionMinutes);
  addToBin(schedule, bin, subject);
}

/** Allocates a session, which must fit, as late in the day as possible. */
export function allocateLateSession(schedule, subject) {
  const bin = schedule.bins.findLast(({ freeMinutes }) => freeMinutes >= subject.sessionMinutes);
  addToBin(schedule, bin, subject);
}

/** Removes the last session of `subject` from `bin`. */
export function removeSession(schedule, bin, subject) {
  bin.subjects.splice(bin.subjects.lastIndexOf(subject), 1);
  bin.freeMinutes += subject.sessionMinutes + schedule.breakMin;
  schedule.remainingMinutes += subject.sessionMinutes;
}
