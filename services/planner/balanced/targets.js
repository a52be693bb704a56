import { sumBy } from '../../../utils/collections';
import { canStudyOnDay } from '../planSubjects';
import { allocateByRelocating } from './allocateByRelocating';
import {
  allocateSession,
  canAllocateSession,
  copySchedule,
  countFittingSessions,
  findPreviousBin,
} from './daySchedule';
import { createCapacityLookup, shareCapacity } from './shareCapacity';

// At most this part of a target goes to the eves of the subject's exams before it is spread.
const EVE_RATIO = 0.2;
// A day keeps its previous sessions while the subject stays this close to an even pace.
const PACE_TOLERANCE_SESSIONS = 1.5;
// A target that cannot be met shares the time with other subjects, at this multiple of its weight.
const UNREACHABLE_WEIGHT_FACTOR = 3;
// The previous plan affects how sessions pack, so a reachable target may lack this many of them.
const PACKING_TOLERANCE_SESSIONS = 1;

// A "demand" is `{ subject, allocatedCount, count, phase }`: a target needs `count` more sessions.
// `phase`, between 0 and 1, differs by subject so that their sessions fall on different days.

function countInBins({ bins }, field, subject) {
  return sumBy(bins, (bin) => bin[field].filter((other) => other === subject).length);
}

function countAllocatableSessions(schedule, subject) {
  if (!canStudyOnDay(subject, schedule.dayIndex)) return 0;
  return countFittingSessions(schedule, subject.sessionMinutes);
}

function countAllocatableOnEve(schedule, subject) {
  if (!schedule.eveSubjects.includes(subject)) return 0;
  return Math.ceil(countAllocatableSessions(schedule, subject) / schedule.eveSubjects.length);
}

function countAllocatableOffEve(schedule, subject) {
  return schedule.eveSubjects.length === 0 ? countAllocatableSessions(schedule, subject) : 0;
}

/**
 * Allocates up to `count` sessions evenly over the days on which they fit, and returns how many.
 */
function spreadSessions(schedules, { subject, phase }, count, countAllocatable) {
  if (count === 0) return 0;
  const allocatableCounts = schedules.map((schedule) => countAllocatable(schedule, subject));
  const allocatableTotal = sumBy(allocatableCounts, Number);
  const totalCount = Math.min(count, allocatableTotal);
  const hasPreviousPlan = schedules.some((schedule) => findPreviousBin(schedule, subject));
  let remainingCount = totalCount;
  let earlierAllocatableCount = allocatableTotal;

  for (let index = schedules.length - 1; remainingCount > 0; index -= 1) {
    if (allocatableCounts[index] === 0) continue;
    earlierAllocatableCount -= allocatableCounts[index];
    const dueCount = remainingCount - (totalCount * earlierAllocatableCount) / allocatableTotal;
    const previousCount = countInBins(schedules[index], 'unmatchedSubjects', subject);
    const keepsPrevious =
      hasPreviousPlan && Math.abs(dueCount - previousCount) <= PACE_TOLERANCE_SESSIONS;
    const preferredCount = keepsPrevious ? previousCount : Math.floor(dueCount + phase);
    const daySessionCount = Math.min(
      Math.max(preferredCount, remainingCount - earlierAllocatableCount, 0),
      allocatableCounts[index],
      remainingCount,
    );
    for (let sessionIndex = 0; sessionIndex < daySessionCount; sessionIndex += 1) {
      allocateSession(schedules[index], subject);
    }
    remainingCount -= daySessionCount;
  }
  return totalCount;
}

/**
 * Allocates the subject's own eves, then ordinary days, then any day. Returns how many do not fit.
 */
function allocateDemand(schedules, demand) {
  const { targetMinutes, sessionMinutes } = demand.subject;
  const maxEveCount = Math.floor((targetMinutes * EVE_RATIO) / sessionMinutes);
  const openSchedules = schedules.filter((schedule) =>
    canAllocateSession(schedule, demand.subject),
  );
  let { count } = demand;
  count -= spreadSessions(
    openSchedules,
    demand,
    Math.min(count, maxEveCount),
    countAllocatableOnEve,
  );
  count -= spreadSessions(openSchedules, demand, count, countAllocatableOffEve);
  count -= spreadSessions(openSchedules, demand, count, countAllocatableSessions);
  return count - allocateByRelocating(schedules, demand.subject, count);
}

/** Returns the demands in deadline order, so that a later one only takes what is left. */
function listDemands(schedules, subjects) {
  return subjects
    .filter((subject) => subject.targetMinutes !== null)
    .map((subject, index, targetSubjects) => {
      const { targetMinutes, creditedMinutes, sessionMinutes } = subject;
      const neededCount = Math.ceil((targetMinutes - creditedMinutes) / sessionMinutes);
      const allocatedCount = sumBy(schedules, (schedule) =>
        countInBins(schedule, 'subjects', subject),
      );
      const phase = (index + 0.5) / targetSubjects.length;
      return { subject, allocatedCount, count: neededCount - allocatedCount, phase };
    })
    .filter((demand) => demand.count > 0)
    .sort(
      ({ subject: first }, { subject: second }) =>
        first.lastDayIndex - second.lastDayIndex || second.sessionMinutes - first.sessionMinutes,
    );
}

function sumAllocatableSessions(schedules, subject) {
  return sumBy(schedules, (schedule) => countAllocatableSessions(schedule, subject));
}

/** Returns the `demands` that can be met without making another one fail. */
function listReachableDemands(schedules, demands) {
  const trialSchedules = schedules.map(copySchedule);
  const candidates = demands.filter(
    ({ subject, count }) => count <= sumAllocatableSessions(schedules, subject),
  );
  const results = candidates.map(
    (demand) => allocateDemand(trialSchedules, demand) <= PACKING_TOLERANCE_SESSIONS,
  );
  return candidates.slice(results.lastIndexOf(false) + 1);
}

/** Reduces each demand that is not reachable to its share, so that it starves no other subject. */
function limitDemands(schedules, subjects, demands) {
  const reachableDemands = listReachableDemands(schedules, demands);
  if (reachableDemands.length === demands.length) return demands;

  const getCapacity = createCapacityLookup(schedules, subjects);
  const createClaim = (subject, getMinutes) => ({
    capacity: getCapacity(subject.lastDayIndex),
    getMinutes,
  });
  const demandClaims = demands.map((demand) => {
    const { subject, allocatedCount, count } = demand;
    const maxCount = allocatedCount + Math.min(count, sumAllocatableSessions(schedules, subject));
    const minutes = maxCount * subject.sessionMinutes;
    const weight = reachableDemands.includes(demand)
      ? Infinity
      : subject.weight * UNREACHABLE_WEIGHT_FACTOR;
    return createClaim(subject, (level) => Math.min(minutes, level * weight));
  });
  const otherClaims = subjects
    .filter((subject) => subject.targetMinutes === null)
    .map((subject) => createClaim(subject, (level) => level * subject.weight));
  const levelByClaim = shareCapacity([...demandClaims, ...otherClaims]);

  return demands.map((demand, index) => {
    const claim = demandClaims[index];
    const minutes = claim.getMinutes(levelByClaim.get(claim));
    const totalCount = Math.round(minutes / demand.subject.sessionMinutes);
    return { ...demand, count: Math.max(0, totalCount - demand.allocatedCount) };
  });
}

/**
 * Allocates the sessions that those of `subjects` with a target need, spread over their periods.
 */
export function allocateTargets(schedules, subjects) {
  const demands = listDemands(schedules, subjects);
  if (demands.length === 0) return;
  limitDemands(schedules, subjects, demands).forEach((demand) => allocateDemand(schedules, demand));
}

/** Gives the time that is still free in `schedules` to the targets that fall short. */
export function allocateTargetShortfalls(schedules, subjects) {
  listDemands(schedules, subjects).forEach((demand) => allocateDemand(schedules, demand));
}
