import { TODAY, buildException, buildOverride } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { addDaysToDate, listDates } from '../../utils/dates';
import { MAX_EXCEPTION_COUNT, MAX_OVERRIDE_NAME_LENGTH } from '../limits';
import {
  validateBusyTimeForm,
  validateOverrideDates,
  validateOverrideForm,
  validateTimeRangeForm,
} from './availabilityValidation';

const textContext = { t, formatter };

describe('validateTimeRangeForm', () => {
  it.each([
    ['05:00', '05:30'],
    ['23:30', '24:00'],
    ['23:45', '00:15'],
    ['00:00', '24:00'],
  ])('accepts %s to %s', (startTime, endTime) => {
    expect(validateTimeRangeForm({ startTime, endTime }, textContext)).toEqual({});
  });

  it.each([
    ['17:00', '17:00'],
    ['17:00', '17:29'],
    ['23:50', '00:10'],
  ])('rejects %s to %s', (startTime, endTime) => {
    expect(validateTimeRangeForm({ startTime, endTime }, textContext)).toEqual({
      endTime: 'End at least 30 minutes after you start',
    });
  });
});

it.each([
  ['ahead', 1],
  ['in the past', -MAX_EXCEPTION_COUNT],
])('rejects a busy time when the days off %s reach the limit', (_description, dayOffset) => {
  const startDate = addDaysToDate(TODAY, dayOffset);
  const dates = listDates(startDate, addDaysToDate(startDate, MAX_EXCEPTION_COUNT - 1));
  const busyTime = { dates: [TODAY], startTime: '09:00', endTime: '17:00' };

  const errors = validateBusyTimeForm(busyTime, dates.map(buildException), { t });

  expect(errors.dates).toMatch(/up to 750 days off and busy times/);
});

it('rejects an override name above the limit', () => {
  const override = buildOverride({ name: 'a'.repeat(MAX_OVERRIDE_NAME_LENGTH + 1) });

  expect(validateOverrideForm(override, [], textContext)).toEqual({
    name: 'Use up to 40 characters',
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
    ['2027-04-15', '2027-04-19', 'End before Mon 19 Apr, or start on or after that day.'],
    ['2027-04-25', '2027-04-30', 'Start after Sun 25 Apr, or end by that day.'],
    ['2027-04-19', '2027-04-25', 'Edit those, or choose other days.'],
  ])('says how to resolve the overlap of %s to %s', (startDate, endDate, expectedText) => {
    expect(validateNewOverride(startDate, endDate)).toContain(`19 Apr – 25 Apr. ${expectedText}`);
  });

  it('gives the name of the conflicting override', () => {
    const namedOverride = { ...savedOverride, id: 'named', name: 'Study leave' };

    expect(validateOverrideDates(savedOverride, [namedOverride], textContext)).toContain(
      'Study leave (19 Apr – 25 Apr)',
    );
  });

  it.each([
    ['2027-04-20', '2027-04-21'],
    ['2027-04-19', '2027-04-24'],
    ['2027-04-15', '2027-04-30'],
  ])('accepts %s to %s, which nests', (startDate, endDate) => {
    expect(validateNewOverride(startDate, endDate)).toBeUndefined();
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
