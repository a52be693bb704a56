import { doDateRangesOverlap, countDays } from '../../utils/dateRanges';
import { getRangeMinutes, toRange } from '../../utils/timeRanges';
import { MAX_EXCEPTION_COUNT, MAX_OVERRIDE_COUNT } from '../limits';
import { removeDateRange } from './dateRanges';
import { CELL_MINUTES, GRID_TIMES } from './gridCells';

// A rule returns the learner's error message, or undefined when the value is valid.

/** Requires `time` to lie within the hours that the grid shows. */
export function validateGridTime(time, { t, formatter }) {
  if (time >= GRID_TIMES.startTime && time <= GRID_TIMES.endTime) return undefined;
  return t('availability.errors.outsideGrid', {
    startTime: formatter.formatTime(GRID_TIMES.startTime),
    endTime: formatter.formatTime(GRID_TIMES.endTime),
  });
}

/** Requires `times.endTime` to be at least CELL_MINUTES after `times.startTime`. */
export function validateRangeLength(times, { t }) {
  if (getRangeMinutes(toRange(times)) >= CELL_MINUTES) return undefined;
  return t('availability.errors.rangeTooShort', { minutes: CELL_MINUTES });
}

/** Requires `exceptionDates` and `dateRange` to hold at most MAX_EXCEPTION_COUNT days together. */
export function validateExceptionCount(exceptionDates, dateRange, { t }) {
  const dayCount = removeDateRange(exceptionDates, dateRange).length + countDays(dateRange);
  if (dayCount <= MAX_EXCEPTION_COUNT) return undefined;
  return t('availability.errors.tooManyExceptions', { maxCount: MAX_EXCEPTION_COUNT });
}

/** Requires room for one more override beside `overrides`. */
export function validateOverrideCount(overrides, { t }) {
  if (overrides.length < MAX_OVERRIDE_COUNT) return undefined;
  return t('availability.errors.tooManyOverrides', { maxCount: MAX_OVERRIDE_COUNT });
}

/** Requires the dates of `override` to be in order and to overlap no other of `overrides`. */
export function validateOverrideDates(override, overrides, { t, formatter }) {
  if (override.startDate === null || override.endDate === null) return undefined;
  if (override.endDate < override.startDate) return t('availability.errors.endBeforeStart');

  const overlappingOverride = overrides.find(
    (other) => other.id !== override.id && doDateRangesOverlap(other, override),
  );
  if (!overlappingOverride) return undefined;
  const dates = formatter.formatDateRange(
    overlappingOverride.startDate,
    overlappingOverride.endDate,
  );
  return t('availability.errors.overlap', { dates });
}

/** Returns the error messages of the form for a range of `times`, by field name. */
export function validateTimeRangeForm(times, textContext) {
  return {
    startTime: validateGridTime(times.startTime, textContext),
    endTime:
      validateGridTime(times.endTime, textContext) ?? validateRangeLength(times, textContext),
  };
}

/** Returns the error messages of the form for `override`, by field name. */
export function validateOverrideForm(override, overrides, { t, formatter }) {
  return {
    startDate: override.startDate ? undefined : t('availability.errors.startDateRequired'),
    endDate: override.endDate
      ? validateOverrideDates(override, overrides, { t, formatter })
      : t('availability.errors.endDateRequired'),
  };
}
