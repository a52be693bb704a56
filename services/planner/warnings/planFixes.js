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
import { STRATEGIES, createPlanContext, generatePlan } from '../generatePlan';
import { canStudyOnDay } from '../planSubjects';
import { previewPlan } from './planWarnings';

const DAILY_MAXIMUM_STEP_MINUTES = 30;
// Longest first, so that the smallest change is tried first.
const SESSION_LENGTHS = [120, 90, 60, 45, 30, 20, 15];
const MIN_UNUSED_MINUTES = 60;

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

function applyFix(input, fix) {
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

/** Returns the overrides, or null for the week, whose maximum is below some day's free time. */
function listLimitingOverrides(days) {
  const limitedDays = days.filter(
    (day) => sumBy(day.freeRanges, getRangeMinutes) > Math.max(0, day.remainingMinutes),
  );
  return [...new Set(limitedDays.map((day) => day.override))];
}

/** Returns the lowest step above `currentMinutes` that `isEnough`, which the highest must be. */
function findLowestMaximum(currentMinutes, isEnough) {
  let lowStep = Math.floor(currentMinutes / DAILY_MAXIMUM_STEP_MINUTES);
  let highStep = DAILY_MINUTES_RANGE.max / DAILY_MAXIMUM_STEP_MINUTES;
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
  // Several warnings try the same fixes.
  const listWarningsAfter = memoize(
    (json) => previewPlan(applyFix(input, JSON.parse(json))).warnings,
  );
  const measureGain = (warning, fix) =>
    getGain(warning, warnings, listWarningsAfter(JSON.stringify(fix)));

  function* generateDailyMaximumFixes(warning) {
    for (const override of listLimitingOverrides(days)) {
      const createFix = (maxDailyMin) => ({
        code: 'dailyMaximum',
        strategy,
        override,
        maxDailyMin,
      });
      const maxGain = measureGain(warning, createFix(DAILY_MINUTES_RANGE.max));
      if (maxGain <= 0) continue;

      const isEnough = (minutes) => measureGain(warning, createFix(minutes)) >= maxGain;
      yield createFix(findLowestMaximum((override ?? input.planSettings).maxDailyMin, isEnough));
    }
  }

  function* generateSessionLengthFixes({ subjectId }) {
    for (const sessionMinutes of SESSION_LENGTHS) {
      const fix = { code: 'sessionLength', strategy, sessionMinutes };
      const longerSubjects = subjects.filter((subject) => subject.sessionMinutes > sessionMinutes);
      if (findById(longerSubjects, subjectId)) yield { ...fix, subjectId };
      if (longerSubjects.some(({ id }) => id !== subjectId)) yield { ...fix, subjectId: null };
    }
  }

  function* generateFixes(warning) {
    yield { code: 'regenerate', strategy };
    yield { code: 'strategy', strategy: STRATEGIES.find((other) => other !== strategy) };
    yield* generateDailyMaximumFixes(warning);
    yield* generateSessionLengthFixes(warning);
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

/** Returns the longest of SESSION_LENGTHS for each slot of `day` that no subject's session fits. */
function listUnusedLengths(day, subjects) {
  const daySubjects = subjects.filter((subject) => canStudyOnDay(subject, day.dayIndex));
  if (daySubjects.length === 0) return [];
  return day.slotRanges
    .map(getRangeMinutes)
    .filter((minutes) => daySubjects.every((subject) => subject.sessionMinutes > minutes))
    .flatMap((minutes) => SESSION_LENGTHS.find((length) => length <= minutes) ?? []);
}

/**
 * Returns a 'sessionLength' fix that puts slots too short for any session to use, with the minutes
 * that the plan would `gain`, or null. `input` has a `strategy`.
 */
export function findUnusedSlotFix(input) {
  const { days, subjects } = createPlanContext(input);
  const lengths = days.flatMap((day) => listUnusedLengths(day, subjects));
  if (lengths.length === 0) return null;

  const sumNewMinutes = (planInput) => sumMinutes(generatePlan(planInput).newSessions);
  const plannedMinutes = sumNewMinutes(input);
  const [bestFix] = [...new Set(lengths)]
    .map((sessionMinutes) => {
      const fix = {
        code: 'sessionLength',
        strategy: input.strategy,
        sessionMinutes,
        subjectId: null,
      };
      return { ...fix, gain: sumNewMinutes(applyFix(input, fix)) - plannedMinutes };
    })
    .sort((first, second) => second.gain - first.gain);
  return bestFix.gain >= MIN_UNUSED_MINUTES ? bestFix : null;
}
