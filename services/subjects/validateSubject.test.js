import { TODAY, buildExam, buildSubject } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { validateSubject } from './validateSubject';

function getErrors(fields, { subjects = [], subjectExams = [] } = {}) {
  const subject = buildSubject({ id: 'edited', ...fields });
  return validateSubject(subject, { subjects, subjectExams, today: TODAY, t, formatter });
}

describe('the name', () => {
  it.each(['', ' \t '])('is required, given %j', (name) => {
    expect(getErrors({ name })).toEqual({ name: 'Enter a name for this subject' });
  });

  it.each([` ${'a'.repeat(60)} `, '🧪'.repeat(60), '高等数学', 'الرياضيات'])(
    'can be %s',
    (name) => {
      expect(getErrors({ name })).toEqual({});
    },
  );

  it('cannot have 61 characters', () => {
    expect(getErrors({ name: 'a'.repeat(61) })).toEqual({
      name: 'Shorten the name to 60 characters or fewer',
    });
  });

  it.each([
    [' MATHS ', 'Maths'],
    ['further  maths', 'Further Maths'],
    ['физика', 'ФИЗИКА'],
    ['STRASSENBAU', 'Straßenbau'],
    ['e\u0301conomie', 'Économie'],
  ])('cannot be %j when %j exists', (name, existingName) => {
    const subjects = [buildSubject({ name: existingName })];

    expect(getErrors({ name }, { subjects })).toEqual({
      name: `You already have a subject called ${existingName}`,
    });
  });

  it('can change its own letter case', () => {
    const subjects = [buildSubject({ id: 'edited', name: 'maths' })];

    expect(getErrors({ name: 'Maths' }, { subjects })).toEqual({});
  });
});

describe('the study window', () => {
  const subjectExams = [buildExam({ date: '2027-04-27' })];

  it('cannot be only the day of the last exam', () => {
    const windowDates = { windowStart: '2027-04-27', windowEnd: '2027-04-27' };

    expect(getErrors(windowDates, { subjectExams })).toEqual({
      windowStart: 'Pick a day before 27 Apr (the last exam)',
    });
  });

  it('cannot be only the day of an earlier exam', () => {
    const exams = [buildExam({ date: '2027-04-20' }), ...subjectExams];
    const windowDates = { windowStart: '2027-04-20', windowEnd: '2027-04-20' };

    expect(getErrors(windowDates, { subjectExams: exams })).toEqual({
      windowEnd: 'Include a day without an exam',
    });
  });

  it('cannot be wholly past', () => {
    expect(getErrors({ windowEnd: '2027-04-12' }, { subjectExams })).toEqual({
      windowEnd: 'Pick today or a later date',
    });
  });

  it('is accepted unchanged once it has passed', () => {
    const subjects = [buildSubject({ id: 'edited', windowEnd: '2027-04-12' })];

    expect(getErrors({ windowEnd: '2027-04-12' }, { subjects, subjectExams })).toEqual({});
  });

  it('cannot end after the last exam', () => {
    expect(getErrors({ windowEnd: '2027-04-28' }, { subjectExams })).toEqual({
      windowEnd: 'Pick 27 Apr (the last exam) or earlier',
    });
  });

  it('cannot start after its end', () => {
    expect(getErrors({ windowStart: '2027-04-21', windowEnd: '2027-04-20' })).toEqual({
      windowStart: 'Pick 20 Apr (the end date) or earlier',
    });
  });

  it('can end on any date while there is no exam', () => {
    expect(getErrors({ windowEnd: '2028-01-01' })).toEqual({});
  });
});

it.each([NaN, 0, 120_001])('refuses a target of %d minutes', (targetMinutes) => {
  expect(getErrors({ targetMinutes })).toEqual({
    targetHours: 'Enter a number of hours from 1 to 2000, or leave it empty',
  });
});
