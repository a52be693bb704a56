import { buildPlanInput, buildSubjectsWithExams } from '../../test/builders/planner';
import { formatter, t } from '../../test/textContext';
import { compareStrategies } from './compareStrategies';
import { describePreview, listOutcomes } from './describePreview';

function buildPreview(subjectNames, overrides) {
  const season = buildSubjectsWithExams(...subjectNames.map((name) => ({ name })));
  const comparison = compareStrategies(buildPlanInput({ ...season, ...overrides }));
  return { ...comparison, subjects: season.subjects };
}

function listMessages(preview, strategy) {
  return listOutcomes(preview, strategy, { t, formatter }).map(({ message }) => message);
}

it.each([
  [['Maths'], 'Every exam gets time'],
  [['Maths', 'Art', 'French'], 'Art Paper 1 and French Paper 1 would get no sessions'],
  [['Maths', 'Art', 'French', 'Music'], '3 exams would get no sessions'],
])('describes Exam focus for %j as "%s"', (subjectNames, expectedMessage) => {
  expect(listMessages(buildPreview(subjectNames), 'examFocus')).toEqual([expectedMessage]);
});

it('says why Balanced is the default', () => {
  expect(listMessages(buildPreview(['Maths', 'Art']), 'balanced')).toContain(
    'Art Paper 1 gets 7 h 30 min instead of none',
  );
});

it('counts the targets that would fall short', () => {
  const preview = buildPreview(['Maths'], buildSubjectsWithExams({ targetMinutes: 6000 }));

  expect(listMessages(preview, 'balanced')).toContain('1 target would fall short');
});

it('names a subject to which a target would leave little time', () => {
  const season = buildSubjectsWithExams({ targetMinutes: 19 * 45 }, { name: 'Art' });

  expect(listMessages(buildPreview(['Maths', 'Art'], season), 'balanced')).toContain(
    'Art would get little time',
  );
});

it('says when no session would fit', () => {
  const preview = buildPreview(['Maths'], { planSettings: { maxDailyMin: 30 } });

  expect(listMessages(preview, 'balanced')).toEqual(['No sessions would fit']);
});

it('gives the strip a text equivalent', () => {
  expect(describePreview(buildPreview(['Maths', 'Art']), 'balanced', { t, formatter })).toBe(
    '20 sessions, starting with Maths, Art, Maths, Art and Maths',
  );
});
