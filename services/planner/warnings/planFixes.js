// A "fix" is a change of settings, with the `strategy` to regenerate with. Its `code` is one of:
//
// - 'regenerate': nothing else changes.
// - 'strategy': `strategy` is the other one, and becomes the learner's pick.
// - 'dailyMaximum': `maxDailyMin` applies to `override`, or to the plan settings when that is null.
// - 'sessionLength': `sessionMinutes` caps the subject `subjectId`, or every subject when null.
import { sumBy } from '../../../utils/collections';
import { memoize } from '../../../utils/memoize';
import { findById, sumMinutes, upsertRecord } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { DAILY_MINUTES_RANGE } from '../../limits';
import { STRATEGIES, createPlanContext } from '../generatePlan';
import { previewPlan } from './planWarnings';

const DAILY_MAXIMUM_STEP_MINUTES = 30;
/** Longest first, so that the smallest change is tried first. */
export const SESSION_LENGTHS = [120, 90, 60, 45, 30, 20, 15];
// A target tries only this many lengths, because still shorter sessions lose more time to breaks.
const TARGET_LENGTH_COUNT = 2;

/** Returns the collections of `data` that `fix` changes. */
export function getFixChanges(data, fix) {
  const { planSettings, availabilityOverrides, subjects } = data;
  const { code, strategy, override, maxDailyMin, subjectId, sessionMinutes } = fix;

  if (code === 'strategy') return { planSettings: { ...planSettings, strategy } };
  if (code === 'dailyMaximum') {
    return override
      ? { availabilityOverrides: upsertRecord(availabilityOverrides, { ...override, maxDailyMin }) }
      : { planSettings: { ...planSettings, maxDailyMin } };
  }
  if (code === 'sessionLength') {
    const isShortened = (subject) =>
      (subjectId === null || subject.id === subjectId) && subject.sessionMinutes > sessionMinutes;
    return {
      subjects: subjects.map((subject) =>
        isShortened(subject) ? { ...subject, sessionMinutes } : subject,
      ),
    };
  }
  return {};
}

/** Returns the plan `input` as it would be with `fix`. */
export function applyFix(input, fix) {
  return { ...input, ...getFixChanges(input, fix), strategy: fix.strategy };
}

/** Totals the exams or minutes that `warnings` with `code` lack, for one subject or for all. */
function sumDeficit(warnings, code, subjectId = null) {
  const matches = warnings.filter(
    (warning) => warning.code === code && (subjectId === null || warning.subjectId === subjectId),
  );
  return sumBy(matches, (warning) => warning.minutes ?? warning.exams.length);
}

/** Returns how much of `warning` goes in `nextWarnings`, or 0 if other subjects pay for it. */
function getGain({ code, subjectId }, warnings, nextWarnings) {
  const getReduction = (...filter) =>
    sumDeficit(warnings, ...filter) - sumDeficit(nextWarnings, ...filter);
  const isImprovement = getReduction(code) > 0 && getReduction('noSession') >= 0;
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

/** Returns the lowest step above `currentMinutes` that `isEnough`, as `highestMinutes` must be. */
function findLowestMaximum(currentMinutes, highestMinutes, isEnough) {
  let lowStep = Math.floor(currentMinutes / DAILY_MAXIMUM_STEP_MINUTES);
  let highStep = highestMinutes / DAILY_MAXIMUM_STEP_MINUTES;
  while (highStep - lowStep > 1) {
    const middleStep = Math.floor((lowStep + highStep) / 2);
    if (isEnough(middleStep * DAILY_MAXIMUM_STEP_MINUTES)) highStep = middleStep;
    else lowStep = middleStep;
  }
  return highStep * DAILY_MAXIMUM_STEP_MINUTES;
}

/**
 * Returns `findFix(warning)` for the `warnings` of the plan in `input`, which has a `strategy`. It
 * runs the planner on each candidate, and returns the first fix that removes the warning, else the
 * one that reduces it most, else null. The fix has its `gain`, in exams or minutes, and `isComplete`.
 */
export function createFixFinder(input, warnings) {
  const { strategy } = input;
  const { days, subjects } = createPlanContext(input);
  const regenerateFix = { code: 'regenerate', strategy };
  // Several warnings try the same fixes.
  const previewJsonFix = memoize((json) => previewPlan(applyFix(input, JSON.parse(json))));
  const previewFix = (fix) => previewJsonFix(JSON.stringify(fix));
  const measureGain = (warning, fix) => getGain(warning, warnings, previewFix(fix).warnings);
  const sumOtherMinutes = ({ subjectId }, fix) =>
    sumMinutes(previewFix(fix).newSessions.filter((session) => session.subjectId !== subjectId));

  function* generateDailyMaximumFixes(warning) {
    for (const [override, highestMinutes] of getHighestMaximumByOverride(days)) {
      const createFix = (maxDailyMin) => ({
        code: 'dailyMaximum',
        strategy,
        override,
        maxDailyMin,
      });
      const highestFix = createFix(highestMinutes);
      const maxGain = measureGain(warning, highestFix);
      if (maxGain <= 0) continue;

      // A target that only just fits would take the time of the other subjects.
      const otherMinutes = Math.min(
        sumOtherMinutes(warning, regenerateFix),
        sumOtherMinutes(warning, highestFix),
      );
      const isEnough = (minutes) =>
        measureGain(warning, createFix(minutes)) >= maxGain &&
        sumOtherMinutes(warning, createFix(minutes)) >= otherMinutes;
      const { maxDailyMin } = override ?? input.planSettings;
      yield createFix(findLowestMaximum(maxDailyMin, highestMinutes, isEnough));
    }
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
      : fixes.filter((fix) => fix.subjectId).slice(0, TARGET_LENGTH_COUNT);
  }

  function* generateFixes(warning) {
    yield regenerateFix;
    yield { code: 'strategy', strategy: STRATEGIES.find((other) => other !== strategy) };
    yield* generateDailyMaximumFixes(warning);
    yield* listSessionLengthFixes(warning);
  }

  return function findFix(warning) {
    const deficit = sumDeficit([warning], warning.code);
    let bestFix = null;
    for (const fix of generateFixes(warning)) {
      const gain = measureGain(warning, fix);
      if (gain === deficit) return { ...fix, gain, isComplete: true };
      if (gain > (bestFix?.gain ?? 0)) bestFix = { ...fix, gain, isComplete: false };
    }
    return bestFix;
  };
}
