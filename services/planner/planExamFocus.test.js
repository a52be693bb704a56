import { buildSubjectsWithExams } from '../../test/builders/planner';
import { TODAY, buildSession } from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';
import { getSubjectWeight } from './planSubjects';

it.each([
  ['high', 0, 36],
  ['medium', 1, 22],
  ['low', 2, 10],
])('weighs a %s subject at sortIndex %i of three as %i tenths', (priority, sortIndex, expected) => {
  expect(getSubjectWeight({ priority, sortIndex }, 3)).toBe(expected);
});

describe('weight × urgency', () => {
  const plan = generateTestPlan(
    buildSubjectsWithExams(
      { name: 'Maths', priority: 'high', examDates: ['2027-04-23'] },
      { name: 'Biology', priority: 'medium', examDates: ['2027-04-19'] },
      { name: 'Art', priority: 'low', examDates: ['2027-04-22'] },
    ),
  );

  it.each([
    ['2027-04-13', 'maths', '3.6/11 beats 2.2/7 and 1/10'],
    ['2027-04-14', 'biology', '2.2/6 beats 3.6/10 and 1/9'],
    ['2027-04-21', 'maths', '3.6/3 beats 1/2'],
  ])('gives %s to %s: %s', (date, subjectId) => {
    expect(plan.getSubjectIds(date)).toEqual([subjectId, subjectId]);
  });
});

it('measures urgency to the next exam, not the last', () => {
  const plan = generateTestPlan(
    buildSubjectsWithExams(
      { name: 'Maths', examDates: ['2027-04-22'] },
      { name: 'Art', examDates: ['2027-04-14', '2027-05-28'] },
    ),
  );

  expect(plan.getDates('art').slice(0, 2)).toEqual([TODAY, '2027-04-22']);
});

describe('a tie', () => {
  // 3 × 1.1 / 11 and 3 / 10 are equal, though not in floating point.
  const season = buildSubjectsWithExams(
    { name: 'Maths', priority: 'high', examDates: ['2027-04-23'] },
    { name: 'Art', priority: 'high', examDates: ['2027-04-22'] },
  );

  it('goes to the lower sortIndex when planned minutes are equal', () => {
    expect(generateTestPlan(season).newSessions[0].subjectId).toBe('maths');
  });

  it('goes to the subject with fewer planned minutes', () => {
    expect(generateTestPlan(season).newSessions[1].subjectId).toBe('art');
  });

  it('counts the minutes of a locked session', () => {
    const sessions = [buildSession({ date: '2027-04-17', locked: true })];

    expect(generateTestPlan({ ...season, sessions }).newSessions[0].subjectId).toBe('art');
  });
});
