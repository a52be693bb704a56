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

it.each([null, 100, 18_000])(
  'leaves an unedited target of %s minutes unchanged',
  (targetMinutes) => {
    const subject = buildSubject({ targetMinutes });

    expect(applySubjectFormValues(subject, toSubjectFormValues(subject))).toEqual(subject);
  },
);

it('trims the name', () => {
  const values = { ...toSubjectFormValues(buildSubject()), name: '  Music ' };

  expect(applySubjectFormValues(buildSubject(), values).name).toBe('Music');
});
