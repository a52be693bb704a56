import {
  buildPlanInput,
  buildSessionsOn,
  buildSubjectsWithExams,
} from '../../test/builders/planner';
import { buildExam, buildSession } from '../../test/builders/records';
import { followPlan } from '../../test/planQueries';
import { listDates } from '../../utils/dates';
import { compareStrategies, findWorstShortfall } from './compareStrategies';

function compareSeason(subjectDefinitions, overrides) {
  const season = buildSubjectsWithExams(...subjectDefinitions);
  return compareStrategies(buildPlanInput({ ...season, ...overrides }));
}

it('reports equal plans for a single subject', () => {
  expect(compareSeason([{ name: 'Maths' }]).arePlansEqual).toBe(true);
});

it('defaults to examFocus when there is no shortfall', () => {
  expect(compareSeason([{ name: 'Maths' }])).toMatchObject({
    defaultStrategy: 'examFocus',
    shortfall: null,
  });
});

it('defaults to balanced when a subject has a target', () => {
  expect(compareSeason([{ targetMinutes: 300 }]).defaultStrategy).toBe('balanced');
});

it('stays with balanced while that changes less of the current plan', () => {
  const subjectDefinitions = [{ name: 'Maths' }, { name: 'Art', examDates: ['2027-05-25'] }];
  const { plans, defaultStrategy } = compareSeason(subjectDefinitions);

  const comparison = compareSeason(subjectDefinitions, followPlan(plans.balanced, '2027-04-14'));

  expect([defaultStrategy, comparison.defaultStrategy]).toEqual(['examFocus', 'balanced']);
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

it('ignores sessions that both plans retain', () => {
  const sessions = buildSessionsOn(listDates('2027-03-01', '2027-04-12'), {
    subjectId: 'art',
    status: 'done',
  });

  const { defaultStrategy } = compareSeason([{ name: 'Maths' }, { name: 'Art' }], { sessions });

  expect(defaultStrategy).toBe('balanced');
});

describe('findWorstShortfall', () => {
  function findShortfall(examFocusMinutes, balancedMinutes) {
    const buildPlan = (minutes) => ({ newSessions: [buildSession({ minutes })] });
    const plans = { examFocus: buildPlan(examFocusMinutes), balanced: buildPlan(balancedMinutes) };
    return findWorstShortfall(plans, [buildExam()]);
  }

  it('accepts exactly half the minutes', () => {
    expect(findShortfall(45, 90)).toBeNull();
  });

  it('reports less than half the minutes', () => {
    expect(findShortfall(44, 90)).toMatchObject({ examFocusMinutes: 44, balancedMinutes: 90 });
  });
});
