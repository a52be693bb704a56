import { groupBy, sumBy } from '../../../utils/collections';
import { sumMinutes } from '../../../utils/records';
import { shareCapacity } from './shareCapacity';

// Catching up leaves every exam at least half of its share. The excess over half, and one more
// session, are a margin for rounding.
const MIN_SHARE_RATIO = 0.7;

/**
 * Returns a Map from each subject to the minutes that it is taken to have had. A subject that
 * started after the others is level with them on its start date: it has nothing to catch up.
 */
function getCreditBySubject(subjects) {
  const offsetBySubject = new Map();
  const subjectsByStartDate = groupBy(subjects, (subject) => subject.startDate);

  for (const startDate of [...subjectsByStartDate.keys()].sort()) {
    const sumEarlierMinutes = ({ studyEntries }) =>
      sumMinutes(studyEntries.filter((entry) => entry.date < startDate));
    const startedSubjects = [...offsetBySubject.keys()];
    const minutes = sumBy(
      startedSubjects,
      (other) => offsetBySubject.get(other) + sumEarlierMinutes(other),
    );
    const level = minutes > 0 ? minutes / sumBy(startedSubjects, (other) => other.weight) : 0;

    for (const subject of subjectsByStartDate.get(startDate)) {
      offsetBySubject.set(
        subject,
        Math.max(0, level * subject.weight - sumEarlierMinutes(subject)),
      );
    }
  }
  return new Map(
    subjects.map((subject) => [subject, subject.creditedMinutes + offsetBySubject.get(subject)]),
  );
}

/** Returns a claim on the remaining time alone for each exam of `subject` after today. */
function listBaseClaims(subject, getCapacity) {
  const weight = subject.weight / subject.seasonExamCount;
  return subject.examDayIndices
    .filter((dayIndex) => dayIndex > 0)
    .map((dayIndex) => ({
      dayIndex,
      weight,
      capacity: getCapacity(Math.min(dayIndex - 1, subject.lastDayIndex)),
      getMinutes: (level) => level * weight,
    }));
}

/**
 * Converts the `baseClaims` of `subject` to claims on the whole season, less its `credit`. Study
 * before one exam also serves the later ones, so each claim is the step between two running totals.
 */
function listSeasonClaims(subject, baseClaims, baseLevelByClaim, credit) {
  const getBaseMinutes = (claim) => claim.getMinutes(baseLevelByClaim.get(claim));
  const totalGetters = baseClaims.map(({ weight }, index) => {
    const baseTotal = sumBy(baseClaims.slice(0, index + 1), getBaseMinutes);
    const minTotal = Math.min(baseTotal, MIN_SHARE_RATIO * baseTotal + subject.sessionMinutes);
    const totalWeight = subject.weight - weight * (baseClaims.length - index - 1);
    return (level) => Math.max(minTotal, level * totalWeight - credit);
  });

  return baseClaims.map((baseClaim, index) => ({
    dayIndex: baseClaim.dayIndex,
    capacity: baseClaim.capacity,
    baseMinutes: getBaseMinutes(baseClaim),
    getMinutes: (level) => totalGetters[index](level) - (totalGetters[index - 1]?.(level) ?? 0),
  }));
}

/**
 * Returns the shares of one subject's `claims` that have the same `level`. The credit falls on the
 * first of them, so minutes move forward until each has its proportion of the base shares.
 */
function listLevelShares(claims, level) {
  const ratio =
    sumBy(claims, (claim) => claim.getMinutes(level)) / sumBy(claims, (claim) => claim.baseMinutes);
  let claimedTotal = 0;
  let proportionalTotal = 0;

  return claims.map(({ dayIndex, baseMinutes, getMinutes }) => {
    const previousTotal = Math.max(claimedTotal, proportionalTotal);
    claimedTotal += getMinutes(level);
    proportionalTotal += baseMinutes * ratio;
    const minutes = Math.max(claimedTotal, proportionalTotal) - previousTotal;
    return { dayIndex, level, minutes, baseMinutes };
  });
}

function toShares(claims, levelByClaim) {
  const claimsByLevel = groupBy(claims, (claim) => levelByClaim.get(claim));
  return [...claimsByLevel].flatMap(([level, levelClaims]) => listLevelShares(levelClaims, level));
}

/**
 * Returns, for each of `subjects`, a list with `{ dayIndex, level, minutes, baseMinutes }` for each
 * exam after today. `minutes` is what the exam is still due of its weighted max-min share of the
 * season, and `baseMinutes` its share of the remaining time alone.
 */
export function listExamShares(subjects, getCapacity) {
  const baseClaims = subjects.map((subject) => listBaseClaims(subject, getCapacity));
  const baseLevelByClaim = shareCapacity(baseClaims.flat());
  const creditBySubject = getCreditBySubject(subjects);
  const seasonClaims = subjects.map((subject, index) =>
    listSeasonClaims(subject, baseClaims[index], baseLevelByClaim, creditBySubject.get(subject)),
  );
  const levelByClaim = shareCapacity(seasonClaims.flat());
  return seasonClaims.map((claims) => toShares(claims, levelByClaim));
}
