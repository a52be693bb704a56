import { buildSession } from '../../test/builders';
import { buildPlanInput, buildSubjectsWithExams } from '../../test/planBuilders';
import { compareStrategies } from './compareStrategies';

function compareSeason(subjectDefinitions, overrides) {
  const season = buildSubjectsWithExams(...subjectDefinitions);
  return compareStrategies(buildPlanInput({ ...season, ...overrides }));
}

it('defaults to examFocus when both plans are alike', () => {
  expect(compareSeason([{ name: 'Maths' }])).toMatchObject({
    defaultStrategy: 'examFocus',
    shortfall: null,
  });
});

it('defaults to balanced when examFocus leaves a subject out', () => {
  expect(compareSeason([{ name: 'Maths' }, { name: 'Art' }])).toMatchObject({
    defaultStrategy: 'balanced',
    shortfall: { exam: { title: 'Art Paper 1' }, examFocusMinutes: 0 },
  });
});

it('counts minutes since the previous exam of the subject', () => {
  const { shortfall } = compareSeason([
    { name: 'Maths' },
    { name: 'Art', examDates: ['2027-04-20', '2027-04-27'] },
  ]);

  expect(shortfall).toMatchObject({ exam: { title: 'Art Paper 2' }, examFocusMinutes: 0 });
});

describe('the threshold', () => {
  // Today holds two sessions: examFocus gives Art none, and balanced gives it one of 45 minutes.
  function getDefaultStrategy(doneMinutes) {
    const examDates = ['2027-04-14'];
    const sessions = [
      buildSession({ subjectId: 'art', date: '2027-04-12', status: 'done', minutes: doneMinutes }),
    ];
    const subjectDefinitions = ['Maths', 'Art'].map((name) => ({ name, examDates }));
    return compareSeason(subjectDefinitions, { sessions }).defaultStrategy;
  }

  it('keeps examFocus at exactly half the minutes', () => {
    expect(getDefaultStrategy(45)).toBe('examFocus');
  });

  it('selects balanced just below half the minutes', () => {
    expect(getDefaultStrategy(44)).toBe('balanced');
  });
});
