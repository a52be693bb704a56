import { formatter, t } from '../../test/textContext';
import { LOG_MINUTES_RANGE } from '../limits';
import { parseDurationInput, validateDurationInput } from './durationInput';

describe('durationInput', () => {
  it.each([
    ['1', '30', 90],
    ['', '90', 90],
    [' 2 ', '', 120],
  ])('parses %j hours and %j minutes as %i minutes', (hours, minutes, expectedMinutes) => {
    expect(parseDurationInput({ hours, minutes })).toBe(expectedMinutes);
  });

  it.each([
    ['0', '1', undefined],
    ['24', '0', undefined],
    ['', '', 'Enter between 1 min and 24 h'],
    ['24', '1', 'Enter between 1 min and 24 h'],
    ['1.5', '0', 'Use whole numbers'],
    ['1', '-5', 'Use whole numbers'],
    ['0', '1e2', 'Use whole numbers'],
  ])('validates %j hours and %j minutes as %j', (hours, minutes, expectedResult) => {
    const context = { maxMinutes: LOG_MINUTES_RANGE.max, t, formatter };

    expect(validateDurationInput({ hours, minutes }, context)).toBe(expectedResult);
  });
});
