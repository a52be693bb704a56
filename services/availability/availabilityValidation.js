import { doDateRangesOverlap } from '../../utils/dateRanges';
import { countCharacters } from '../../utils/text';
import { getDurationMinutes } from '../../utils/timeRanges';
import { MAX_EXCEPTION_COUNT, MAX_OVERRIDE_COUNT, MAX_OVERRIDE_NAME_LENGTH } from '../limits';
import { describeConflict } from './availabilityText';
import { isNestedRange } from './dateRanges';
import { addExceptions } from './exceptions';
import { CELL_MINUTES } from './gridCells';

// A rule returns the learner's error message, or undefined when the value is valid.

/** Requires `times` to last at least CELL_MINUTES. */
function validateRangeLength(times, { t }) {
  if (getDurationMinutes(times) >= CELL_MINUTES) return undefined;
  return t('availability.errors.rangeTooShort', { minutes: CELL_MINUTES });
}

/** Requires `exceptions`, a result of `addExceptions`, to be within MAX_EXCEPTION_COUNT. */
export function validateExceptionCount(exceptions, { t }) {
  if (exceptions.length <= MAX_EXCEPTION_COUNT) return undefined;
  return t('availability.errors.tooManyExceptions', { maxCount: MAX_EXCEPTION_COUNT });
}

function validateOverrideName(name, { t }) {
  if (countCharacters(name.trim()) <= MAX_OVERRIDE_NAME_LENGTH) return undefined;
  return t('availability.errors.nameTooLong', { maxLength: MAX_OVERRIDE_NAME_LENGTH });
}

function doOverridesConflict(first, second) {
  const isNested = isNestedRange(first, second) || isNestedRange(second, first);
  return first.id !== second.id && doDateRangesOverlap(first, second) && !isNested;
}

/** Requires `overrides` to be below MAX_OVERRIDE_COUNT, so that one can be added. */
export function validateOverrideCount(overrides, { t }) {
  if (overrides.length < MAX_OVERRIDE_COUNT) return undefined;
  return t('availability.errors.tooManyOverrides', { maxCount: MAX_OVERRIDE_COUNT });
}

/** Requires the dates of `override` to be in order and to nest with any `overrides` they overlap. */
export function validateOverrideDates(override, overrides, { t, formatter }) {
  if (override.startDate === null || override.endDate === null) return undefined;
  if (override.endDate < override.startDate) return t('availability.errors.endBeforeStart');

  const conflictingOverride = overrides.find((other) => doOverridesConflict(other, override));
  return conflictingOverride && describeConflict(override, conflictingOverride, { t, formatter });
}

/** Returns the error messages of the form for a range of `times`, by field name. */
export function validateTimeRangeForm(times, { t }) {
  return { endTime: validateRangeLength(times, { t }) };
}

/** Returns the error messages of the form that adds a busy time to `exceptions`, by field name. */
export function validateBusyTimeForm({ dates, ...times }, exceptions, { t }) {
  return {
    ...validateTimeRangeForm(times, { t }),
    dates: validateExceptionCount(addExceptions(exceptions, { dates, times }), { t }),
  };
}

/** Returns the error messages of the form for `override`, by field name. */
export function validateOverrideForm(override, overrides, { t, formatter }) {
  return {
    name: validateOverrideName(override.name, { t }),
    startDate: override.startDate ? undefined : t('availability.errors.startDateRequired'),
    endDate: override.endDate
      ? validateOverrideDates(override, overrides, { t, formatter })
      : t('availability.errors.endDateRequired'),
  };
}
