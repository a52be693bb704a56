import { TODAY, buildExam } from '../../test/builders/records';
import { t } from '../../test/textContext';
import { toExamFormValues } from './examForm';
import { validateExamForm } from './validateExamForm';

function getErrors(fields, savedDate = null) {
  const values = { ...toExamFormValues(buildExam()), ...fields };
  return validateExamForm(values, { savedDate, today: TODAY, t });
}

it('accepts a title and a location at their limits', () => {
  expect(getErrors({ title: '🧪'.repeat(80), location: 'a'.repeat(120) })).toEqual({});
});

it('requires a title', () => {
  expect(getErrors({ title: '  ' })).toEqual({ title: 'Enter a title for this exam' });
});

it('rejects a title of 81 characters', () => {
  expect(getErrors({ title: 'a'.repeat(81) })).toEqual({
    title: 'Shorten the title to 80 characters or fewer',
  });
});

it('rejects a location of 121 characters', () => {
  expect(getErrors({ location: 'a'.repeat(121) })).toEqual({
    location: 'Shorten the location to 120 characters or fewer',
  });
});

it('requires a date', () => {
  expect(getErrors({ date: null })).toEqual({ date: 'Pick the date of this exam' });
});

it('accepts today', () => {
  expect(getErrors({ date: TODAY })).toEqual({});
});

it.each([null, '2027-04-01'])('rejects yesterday when the saved date is %s', (savedDate) => {
  expect(getErrors({ date: '2027-04-12' }, savedDate)).toEqual({
    date: 'Pick today or a later date',
  });
});

it('accepts a past date that is unchanged', () => {
  expect(getErrors({ date: '2027-04-01' }, '2027-04-01')).toEqual({});
});

it.each(['', '1', ' 90 ', '1440'])('accepts the duration %j', (durationMin) => {
  expect(getErrors({ durationMin })).toEqual({});
});

it.each(['0', '1441', '-5', '1.5', '1e2', '1h'])('rejects the duration %j', (durationMin) => {
  expect(getErrors({ durationMin })).toEqual({
    durationMin: 'Enter whole minutes, from 1 to 1440',
  });
});
