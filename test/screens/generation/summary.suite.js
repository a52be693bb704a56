import { screen } from '@testing-library/react-native';

import { MAX_SESSION_COUNT } from '../../../services/limits';
import { buildPlannableData, buildSubjectsWithExams } from '../../builders/planner';
import { TODAY, buildExam, buildSession } from '../../builders/records';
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

it('offers to delete earlier seasons when the plan stops at the session limit', async () => {
  const sessions = Array.from({ length: MAX_SESSION_COUNT - 1 }, () =>
    buildSession({ date: '2027-01-11', status: 'done' }),
  );
  const data = buildPlannableData({ sessions, planSettings: { seasonStart: TODAY } });
  const { getPathname } = await renderApp({ data });
  await pressButton('Regenerate');
  await pressButton('Regenerate plan');

  await pressButton(/holds up to 8,000 sessions/);

  expect(getPathname()).toBe('/seasons');
});

it('applies a fix in one tap', async () => {
  const { readCollection } = await renderSummary({ planSettings: { maxDailyMin: 30 } });

  await pressButton(/Raising your daily maximum to 1 h would make room/);

  expect(readCollection('planSettings').maxDailyMin).toBe(60);
  expect(screen.getByRole('heading', { name: 'Your plan is ready' })).toBeOnTheScreen();
});

it('leads to Availability when no fix helps', async () => {
  const { getPathname } = await renderSummary({ planSettings: { planStart: '2027-04-27' } });

  await pressButton(/Your plan’s start date is too late/);

  expect(getPathname()).toBe('/availability');
});

describe('the warning on the Plan tab', () => {
  async function renderWarning() {
    await renderExamFocusSummary(['Maths', 'Art']);
    await pressButton('See my plan');
  }

  async function applyFix() {
    await pressButton('Not enough study time for Art, Review');
    await pressButton(/Balanced would make room/);
  }

  it('offers a fix that gives the subject time', async () => {
    await renderWarning();

    await applyFix();

    expect(screen.getByLabelText(/^Art, (.+), \1 more than before$/)).toBeOnTheScreen();
  });

  it('is removed by its fix', async () => {
    await renderWarning();

    await applyFix();

    expect(
      screen.queryByText(UNPLANNED_NAME, { includeHiddenElements: true }),
    ).not.toBeOnTheScreen();
  });
});

it('expands a long list of subjects without time', async () => {
  await renderExamFocusSummary(['Maths', 'Art', 'French', 'Music', 'Drama', 'Latin']);

  await pressButton('Show 2 more warnings');

  expect(getTopLayer().getAllByRole('button', { name: UNPLANNED_NAME })).toHaveLength(5);
});

it('says when no session fits', async () => {
  await renderSummary({ planSettings: { maxDailyMin: 30 } });

  expect(screen.getByRole('heading', { name: 'No sessions fit yet' })).toBeOnTheScreen();
});

it('returns to the setup when no session fits', async () => {
  await renderSummary({ planSettings: { maxDailyMin: 30 } });

  await pressButton('Back to setup');

  expect(screen.getByRole('button', { name: 'Generate plan' })).toBeEnabled();
});
