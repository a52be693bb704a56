import { screen } from '@testing-library/react-native';

import { buildPlannableData, buildSubjectsWithExams } from '../../builders/planner';
import { buildExam, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { getTopLayer, pressButton } from '../../userActions';

const UNPLANNED_NAME = /^Not enough study time for/;

async function renderSummary(overrides) {
  const app = await renderApp({ data: buildPlannableData(overrides) });
  await pressButton('Generate plan');
  return app;
}

/** With equal exam dates, Exam focus leaves out every subject but the first. */
function renderExamFocusSummary(subjectNames) {
  const season = buildSubjectsWithExams(...subjectNames.map((name) => ({ name })));
  return renderSummary({ ...season, planSettings: { strategy: 'examFocus' } });
}

it('gives the totals and the time per subject', async () => {
  await renderSummary();

  for (const label of ['20 sessions', '15 h of study', '10 study days', 'Maths, 15 h']) {
    expect(getTopLayer().getByLabelText(label)).toBeOnTheScreen();
  }
});

it('names the subjects that have no exam', async () => {
  await renderSummary(buildSubjectsWithExams({ name: 'Maths' }, { name: 'Art', examDates: [] }));

  expect(getTopLayer().getByText('No exam – not planned')).toBeOnTheScreen();
  expect(getTopLayer().getByText('Art')).toBeOnTheScreen();
});

it('says when the plan stops two years ahead', async () => {
  await renderSummary({ exams: [buildExam({ date: '2031-06-02' })] });

  expect(
    screen.getByText(/^This plan stops two years ahead, on Fri 13 Apr 2029/),
  ).toBeOnTheScreen();
});

it('leads to the subject when its sessions are longer than any slot', async () => {
  const { getPathname } = await renderSummary({
    subjects: [buildSubject({ sessionMinutes: 180 })],
  });

  await pressButton(/^Not enough study time for Maths, Its 3 h sessions are longer than any free/);

  expect(getPathname()).toBe('/subject/maths');
});

it('leads to Availability when sessions are longer than the daily maximum', async () => {
  const { getPathname } = await renderSummary({ planSettings: { maxDailyMin: 30 } });

  await pressButton(/longer than your daily maximum/);

  expect(getPathname()).toBe('/availability');
});

it('leads to the plan styles when Exam focus left a subject out', async () => {
  await renderExamFocusSummary(['Maths', 'Art']);

  await pressButton(/^Not enough study time for Art.*Try Balanced/);

  expect(getTopLayer().getByRole('radio', { name: /^Balanced, Suggested/ })).toBeOnTheScreen();
});

it('expands a long list of subjects without time', async () => {
  await renderExamFocusSummary(['Maths', 'Art', 'French', 'Music', 'Drama', 'Latin']);

  await pressButton('Show 2 more without time');

  expect(screen.getAllByRole('button', { name: UNPLANNED_NAME })).toHaveLength(5);
});

it('returns to the setup when no session fits', async () => {
  await renderSummary({ planSettings: { maxDailyMin: 30 } });
  expect(screen.getByRole('heading', { name: 'No sessions fit yet' })).toBeOnTheScreen();

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: 'Generate plan' })).toBeEnabled();
});
