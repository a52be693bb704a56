import { TODAY, buildOverride } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { addDaysToDate, listDates } from '../../utils/dates';
import { MAX_EXCEPTION_COUNT } from '../limits';
import {
  validateExceptionCount,
  validateGridTime,
  validateOverrideDates,
  validateRangeLength,
} from './availabilityValidation';

const textContext = { t, formatter };

describe('validateGridTime', () => {
  it.each(['06:00', '16:45', '23:00'])('accepts %s', (time) => {
    expect(validateGridTime(time, textContext)).toBeUndefined();
  });

  it.each(['05:59', '23:01'])('rejects %s', (time) => {
    expect(validateGridTime(time, textContext)).toBe('Choose a time between 06:00 and 23:00');
  });
});

describe('validateRangeLength', () => {
  it('accepts one cell', () => {
    expect(
      validateRangeLength({ startTime: '17:00', endTime: '17:30' }, textContext),
    ).toBeUndefined();
  });

  it.each(['16:00', '17:00', '17:29'])('rejects 17:00 to %s', (endTime) => {
    expect(validateRangeLength({ startTime: '17:00', endTime }, textContext)).toBe(
      'End at least 30 minutes after you start',
    );
  });
});

describe('validateExceptionCount', () => {
  const lastDate = addDaysToDate(TODAY, MAX_EXCEPTION_COUNT - 1);
  const datesAtLimit = listDates(TODAY, lastDate);

  it('counts a day that is already off once', () => {
    const dateRange = { startDate: lastDate, endDate: lastDate };

    expect(validateExceptionCount(datesAtLimit, dateRange, textContext)).toBeUndefined();
  });

  it('rejects one day over the limit', () => {
    const dateRange = { startDate: lastDate, endDate: addDaysToDate(lastDate, 1) };

    expect(validateExceptionCount(datesAtLimit, dateRange, textContext)).toMatch(
      /up to 365 days off/,
    );
  });
});

describe('validateOverrideDates', () => {
  const savedOverride = buildOverride({ startDate: '2027-04-19', endDate: '2027-04-25' });

  function validateNewOverride(startDate, endDate) {
    return validateOverrideDates(
      buildOverride({ startDate, endDate }),
      [savedOverride],
      textContext,
    );
  }

  it.each([
    ['2027-04-15', '2027-04-19'],
    ['2027-04-25', '2027-04-30'],
    ['2027-04-20', '2027-04-21'],
    ['2027-04-15', '2027-04-30'],
  ])('names the override that %s to %s overlaps', (startDate, endDate) => {
    expect(validateNewOverride(startDate, endDate)).toContain('19 Apr – 25 Apr');
  });

  it('accepts an override that starts the day after another ends', () => {
    expect(validateNewOverride('2027-04-26', '2027-04-26')).toBeUndefined();
  });

  it('rejects an end before the start', () => {
    expect(validateNewOverride('2027-05-02', '2027-05-01')).toBe(
      'Choose a last day on or after the first day',
    );
  });

  it('does not compare an edited override with itself', () => {
    expect(validateOverrideDates(savedOverride, [savedOverride], textContext)).toBeUndefined();
  });
});
