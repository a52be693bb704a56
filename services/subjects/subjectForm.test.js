import { buildSubject } from '../../test/builders/records';
import { applySubjectFormValues, toSubjectFormValues } from './subjectForm';

it.each([
  [' 300 ', 18_000],
  ['1.5', 90],
  ['1,5', 90],
  ['', null],
  ['1,000', NaN],
  ['ten', NaN],
])('reads a target of %j hours as %s minutes', (hoursText, expected) => {
  const subject = applySubjectFormValues(buildSubject(), { name: 'Maths', targetHours: hoursText });

  expect(subject.targetMinutes).toBe(expected);
});

it.each([
  [750, 'en-GB', '12.5'],
  [750, 'es-ES', '12,5'],
  [750, 'es-MX', '12.5'],
  [120_000, 'en-GB', '2000'],
])('shows a target of %s minutes in %s as %j hours', (targetMinutes, languageTag, expected) => {
  const values = toSubjectFormValues(buildSubject({ targetMinutes }), languageTag);

  expect(values.targetHours).toBe(expected);
});

it.each([null, 100, 18_000])(
  'leaves an unedited target of %s minutes unchanged',
  (targetMinutes) => {
    const subject = buildSubject({ targetMinutes });

    expect(applySubjectFormValues(subject, toSubjectFormValues(subject, 'en-GB'))).toEqual(subject);
  },
);

it('trims the name', () => {
  const values = { ...toSubjectFormValues(buildSubject(), 'en-GB'), name: '  Music ' };

  expect(applySubjectFormValues(buildSubject(), values).name).toBe('Music');
});
