import { sumBy } from '../../../utils/collections';
import { findById, sumMinutes } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { DAILY_MINUTES_RANGE } from '../../limits';
import { STRATEGIES, createPlanContext } from '../generatePlan';
import { SESSION_LENGTHS } from './planFixes';
import { WARNING_CODES } from './planWarnings';

const DAILY_MAXIMUM_STEP_MINUTES = 30;
// A fix for too few minutes tries only this many lengths, as still shorter ones lose more to breaks.
const MAX_LENGTH_COUNT = 2;

/** Returns the minutes or exams that `warning` lacks, or 1 when it has no amount. */
function getDeficit({ minutes, exams }) {
  return minutes ?? exams?.length ?? 1;
}

/** Totals the deficits of the `warnings` with `code`, for one subject or for all. */
function sumDeficit(warnings, code, subjectId = null) {
  const matches = warnings.filter(
    (warning) => warning.code === code && (subjectId === null || warning.subjectId === subjectId),
  );
  return sumBy(matches, getDeficit);
}

/**
 * Returns how much of `warning` goes in `nextWarnings`, or 0 if other subjects lose as much or a
 * more severe deficit grows.
 */
function getGain({ code, subjectId }, warnings, nextWarnings) {
  const getReduction = (...filter) =>
    sumDeficit(warnings, ...filter) - sumDeficit(nextWarnings, ...filter);
  const moreSevereCodes = WARNING_CODES.slice(0, WARNING_CODES.indexOf(code));
  const isImprovement =
    getReduction(code) > 0 && moreSevereCodes.every((other) => getReduction(other) >= 0);
  return isImprovement ? getReduction(code, subjectId) : 0;
}

/**
 * Returns a Map from each override, or null for the week, whose maximum is below some day's free
 * time, to the highest maximum that would make a difference.
 */
function getHighestMaximumByOverride(days) {
  const highestByOverride = new Map();
  for (const { override, maxDailyMin, remainingMinutes, freeRanges } of days) {
    const freeMinutes = sumBy(freeRanges, getRangeMinutes);
    if (freeMinutes <= Math.max(0, remainingMinutes)) continue;

    const stepCount = Math.ceil(
      (maxDailyMin - remainingMinutes + freeMinutes) / DAILY_MAXIMUM_STEP_MINUTES,
    );
    const minutes = Math.min(stepCount * DAILY_MAXIMUM_STEP_MINUTES, DAILY_MINUTES_RANGE.max);
    highestByOverride.set(override, Math.max(highestByOverride.get(override) ?? 0, minutes));
  }
  return highestByOverride;
}

/**
 * Returns the lowest step above `currentMinutes` that `isSufficient`, as `highestMinutes` must be.
 */
async function findLowestMaximum(currentMinutes, highestMinutes, isSufficient) {
  let lowStep = Math.floor(currentMinutes / DAILY_MAXIMUM_STEP_MINUTES);
  let highStep = highestMinutes / DAILY_MAXIMUM_STEP_MINUTES;
  while (highStep - lowStep > 1) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (await isSufficient(middleStep * DAILY_MAXIMUM_STEP_MINUTES)) highStep = middleStep;
    else lowStep = middleStep;
  }
  return highStep * DAILY_MAXIMUM_STEP_MINUTES;
}

/**
 * Returns `findFix(warning)` for the `warnings` of the plan in `input`, which has a `strategy`. It
 * calls `previewFix` on each candidate, and resolves to the first fix that removes the warning, else
 * the one that reduces it most, else null. The fix has its `gain`, in exams or minutes, and
 * `isComplete`.
 */
export function createFixFinder(input, warnings, previewFix) {
  const { strategy } = input;
  const { days, subjects } = createPlanContext(input);
  const regenerateFix = { code: 'regenerate', strategy };

  /** Resolves to the `gain` of `fix` for `warning`, and the `otherMinutes` of the other subjects. */
  async function measureFix(warning, fix) {
    const plan = await previewFix(fix);
    const otherSessions = plan.newSessions.filter(
      ({ subjectId }) => subjectId !== warning.subjectId,
    );
    return {
      gain: getGain(warning, warnings, plan.warnings),
      otherMinutes: sumMinutes(otherSessions),
    };
  }

  async function findDailyMaximumFix(warning, override, highestMinutes) {
    const createFix = (maxDailyMin) => ({ code: 'dailyMaximum', strategy, override, maxDailyMin });
    const highest = await measureFix(warning, createFix(highestMinutes));
    if (highest.gain <= 0) return createFix(highestMinutes);

    // A target that only just fits would take the time of the other subjects.
    const baseline = await measureFix(warning, regenerateFix);
    const minOtherMinutes = Math.min(baseline.otherMinutes, highest.otherMinutes);
    const isSufficient = async (minutes) => {
      const { gain, otherMinutes } = await measureFix(warning, createFix(minutes));
      return gain >= highest.gain && otherMinutes >= minOtherMinutes;
    };
    const { maxDailyMin } = override ?? input.planSettings;
    return createFix(await findLowestMaximum(maxDailyMin, highestMinutes, isSufficient));
  }

  function listSessionLengthFixes({ code, subjectId }) {
    const fixes = SESSION_LENGTHS.flatMap((sessionMinutes) => {
      const fix = { code: 'sessionLength', strategy, sessionMinutes };
      const longerSubjects = subjects.filter((subject) => subject.sessionMinutes > sessionMinutes);
      return [
        findById(longerSubjects, subjectId) && { ...fix, subjectId },
        longerSubjects.some(({ id }) => id !== subjectId) && { ...fix, subjectId: null },
      ].filter(Boolean);
    });
    return code === 'noSession'
      ? fixes
      : fixes.filter((fix) => fix.subjectId).slice(0, MAX_LENGTH_COUNT);
  }

  /** Yields each candidate, or a promise of it, only once the earlier ones have been tried. */
  function* generateCandidates(warning) {
    yield regenerateFix;
    yield { code: 'strategy', strategy: STRATEGIES.find((other) => other !== strategy) };
    for (const [override, highestMinutes] of getHighestMaximumByOverride(days)) {
      yield findDailyMaximumFix(warning, override, highestMinutes);
    }
    yield* listSessionLengthFixes(warning);
  }

  return async function findFix(warning) {
    const deficit = getDeficit(warning);
    let bestFix = null;
    for (const candidate of generateCandidates(warning)) {
      const fix = await candidate;
      const { gain } = await measureFix(warning, fix);
      if (gain === deficit) return { ...fix, gain, isComplete: true };
      if (gain > (bestFix?.gain ?? 0)) bestFix = { ...fix, gain, isComplete: false };
    }
    return bestFix;
  };
}
