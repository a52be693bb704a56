import { getWeekday, joinDateParts, splitDateString } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { toEpochMs } from '../values/createTimeConverter';
import { toValidDate } from '../values/dateTimes';
import { parseFixedOffsetMs } from '../values/findTimeZone';
import { readDateTime } from './propertyValues';

const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];
const DAYS_PER_WEEK = WEEKDAY_CODES.length;
const MAX_WEEK_COUNT = 5;

/** Parses a yearly rule such as "BYDAY=-1SU;BYMONTH=10", or returns null for any other. */
function parseRule(text) {
  const month = /BYMONTH=(\d+)/.exec(text)?.[1];
  const [, ordinal, weekdayCode] = /BYDAY=([+-]?[1-4])([A-Z]{2})/.exec(text) ?? [];
  const weekday = WEEKDAY_CODES.indexOf(weekdayCode) + 1;
  if (!month || month > 12 || weekday === 0) return null;
  const lastYear = Number(/UNTIL=(\d{4})/.exec(text)?.[1] ?? Infinity);
  return { month: Number(month), ordinal: Number(ordinal), weekday, lastYear };
}

function findRuleDate({ month, ordinal, weekday }, year) {
  const firstWeekday = getWeekday(joinDateParts(year, month, 1));
  const firstDay = 1 + ((weekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK);
  return Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    toValidDate(year, month, firstDay + index * DAYS_PER_WEEK),
  )
    .filter(Boolean)
    .at(ordinal > 0 ? ordinal - 1 : ordinal);
}

function parseObservance({ DTSTART, TZOFFSETFROM, TZOFFSETTO, RRULE, RDATE }) {
  // Outlook starts its rules in 1601, which is outside the years of a valid date.
  const value = DTSTART?.value.replace(/^1[0-8]\d\d/, '1900') ?? '';
  const observance = {
    start: readDateTime({ parameters: '', value }),
    earlierOffsetMs: parseFixedOffsetMs(TZOFFSETFROM?.value ?? ''),
    offsetMs: parseFixedOffsetMs(TZOFFSETTO?.value ?? ''),
    rule: RRULE && parseRule(RRULE.value.toUpperCase()),
  };
  return RDATE || Object.values(observance).includes(null) ? null : observance;
}

/** Returns the transitions of `observance` that may be the latest one at some time in `year`. */
function listTransitions({ start, earlierOffsetMs, offsetMs, rule }, year) {
  const years = [year - 1, year].filter(
    (ruleYear) => rule && ruleYear >= splitDateString(start.date).year && ruleYear <= rule.lastYear,
  );
  return [start.date, ...years.map((ruleYear) => findRuleDate(rule, ruleYear))]
    .filter(Boolean)
    .map((date) => ({ epochMs: toEpochMs({ ...start, date }) - earlierOffsetMs, offsetMs }));
}

/**
 * Returns `{ getOffsetMs(epochMs) }` for the STANDARD and DAYLIGHT `components` of a VTIMEZONE, or
 * null when one of them is not a fixed offset or a yearly rule.
 */
export function createDefinedZone(components) {
  const observances = components.map(parseObservance);
  if (observances.length === 0 || observances.includes(null)) return null;

  function getOffsetMs(epochMs) {
    const year = new Date(epochMs).getUTCFullYear();
    const latestTransition = observances
      .flatMap((observance) => listTransitions(observance, year))
      .sort((first, second) => first.epochMs - second.epochMs)
      .findLast((transition) => transition.epochMs <= epochMs);
    return latestTransition?.offsetMs ?? observances[0].earlierOffsetMs;
  }
  return { getOffsetMs: memoize(getOffsetMs) };
}
