import { sumBy } from '../../../utils/collections';
import { canStudyOnDay } from '../planSubjects';
import { countFittingSessions, listAllocatedSubjects } from './daySchedule';

// A "level" is minutes for each unit of weight. The search narrows this range to within 0.05%.
const MIN_LEVEL = 1e-3;
const MAX_LEVEL = 1e9;
const SEARCH_STEP_COUNT = 16;

/**
 * Returns `getCapacity(dayIndex)`: an estimate of the minutes that `subjects` have or can allocate
 * in `schedules`, up to and including that day.
 */
export function createCapacityLookup(schedules, subjects) {
  const sessionLengths = [...new Set(subjects.map((subject) => subject.sessionMinutes))];
  const capacities = [];
  let capacity = 0;

  for (const schedule of schedules) {
    while (capacities.length < schedule.dayIndex) capacities.push(capacity);
    if (subjects.some((subject) => canStudyOnDay(subject, schedule.dayIndex))) {
      capacity += sessionLengths.reduce(
        (max, minutes) => Math.max(max, minutes * countFittingSessions(schedule, minutes)),
        0,
      );
      capacity += sumBy(listAllocatedSubjects(schedule), (subject) =>
        subjects.includes(subject) ? subject.sessionMinutes : 0,
      );
    }
  }
  return (dayIndex) => (dayIndex < 0 ? 0 : (capacities[dayIndex] ?? capacity));
}

/** Returns the index of the first claim whose capacity is exceeded at `level`, or -1. */
function findOverflowIndex(claims, sharedMinutes, level) {
  let totalMinutes = sharedMinutes;
  return claims.findIndex((claim) => {
    totalMinutes += claim.getMinutes(level);
    return totalMinutes > claim.capacity;
  });
}

/** Returns the highest `level` that fits, and the `claimCount` first claims that it limits. */
function findBottleneck(claims, sharedMinutes, minLevel) {
  let level = minLevel;
  let overflowLevel = MAX_LEVEL;
  let claimCount = claims.length;

  for (let step = 0; step < SEARCH_STEP_COUNT; step += 1) {
    const middleLevel = Math.sqrt(level * overflowLevel);
    const overflowIndex = findOverflowIndex(claims, sharedMinutes, middleLevel);
    if (overflowIndex === -1) {
      level = middleLevel;
    } else {
      overflowLevel = middleLevel;
      claimCount = overflowIndex + 1;
    }
  }
  return { level, claimCount };
}

/**
 * Shares time by max-min fairness, and returns a Map from each of `claims` to its level. A claim
 * has the `capacity` before its deadline, which claims with earlier deadlines also draw on, and
 * `getMinutes(level)`. A claim with more capacity never gets a lower level.
 */
export function shareCapacity(claims) {
  const pendingClaims = [...claims].sort((first, second) => first.capacity - second.capacity);
  const levelByClaim = new Map();
  let sharedMinutes = 0;
  let minLevel = MIN_LEVEL;

  while (pendingClaims.length > 0) {
    const { level, claimCount } = findBottleneck(pendingClaims, sharedMinutes, minLevel);
    minLevel = level;
    for (const claim of pendingClaims.splice(0, claimCount)) {
      levelByClaim.set(claim, level);
      sharedMinutes += claim.getMinutes(level);
    }
  }
  return levelByClaim;
}
