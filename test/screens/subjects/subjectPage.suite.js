import { act, screen } from '@testing-library/react-native';

import { buildExam, buildLog, buildSubject } from '../../builders/records';
import { buildDailySessions, buildNumberedTopics, buildOrderedTopics } from '../../builders/topics';
import { renderApp } from '../../renderApp';
import { enterText, flushUiUpdates, pressButton, pressControl } from '../../userActions';
import { renderMathsPage } from './subjectActions';

const PLAN = {
  exams: [buildExam({ id: 'exam' })],
  topics: buildOrderedTopics(['Algebra', 'Vectors']),
  sessions: buildDailySessions(4),
};

const TWO_EXAMS = [...PLAN.exams, buildExam({ id: 'paper2', title: 'Maths Paper 2' })];

describe('the subject page', () => {
  it('shows the hours studied, planned and targeted', async () => {
    await renderMathsPage({
      ...PLAN,
      subjects: [buildSubject({ targetMinutes: 1440 })],
      logs: [buildLog()],
    });

    for (const label of ['30 min studied', '3 h planned in all', '24 h target']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('adds a pasted list for one exam', async () => {
    const { readCollection } = await renderMathsPage({ ...PLAN, exams: TWO_EXAMS, topics: [] });

    await pressButton('Add topics');
    await enterText('Topics', '• Algebra\n\n• Vectors');
    await pressControl('radio', 'Paper 1');
    await pressButton('Add 2 topics');

    expect(
      screen.getByRole('button', { name: 'Vectors, Not studied · next tomorrow' }),
    ).toBeOnTheScreen();
    expect(readCollection('topics')).toMatchObject([{ examId: 'exam' }, { examId: 'exam' }]);
  });

  it('offers no choice of exam when the subject has one', async () => {
    await renderMathsPage({ ...PLAN, topics: [] });

    await pressButton('Add topics');

    expect(screen.getByLabelText('Topics')).toBeOnTheScreen();
    expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  });

  it('rates a topic in two taps', async () => {
    const { readCollection } = await renderMathsPage(PLAN);

    await pressButton('Confidence in Algebra, Not rated');
    await pressControl('radio', 'Shaky');

    expect(readCollection('topics')[0].confidence).toBe('low');
  });

  it('does not render all of 300 topics at once', async () => {
    await renderMathsPage({ topics: buildNumberedTopics(300) });

    expect(screen.getByText('Topic 1')).toBeOnTheScreen();
    expect(screen.queryByText('Topic 100')).not.toBeOnTheScreen();
  });

  it('starts the timer on the session of today', async () => {
    const { store, getPathname } = await renderMathsPage(PLAN);

    await pressButton('Study Maths now');

    expect(store.getState().timer.sessionId).toBe('day0');
    expect(getPathname()).toBe('/timer');
  });
});

describe('the topic editor', () => {
  async function renderTopicEditor() {
    const app = await renderMathsPage({ ...PLAN, exams: TWO_EXAMS });
    await pressButton(/^Algebra, /);
    return app;
  }

  it('renames the topic', async () => {
    const { readCollection } = await renderTopicEditor();

    await enterText('Name', 'Surds');
    await pressButton('Done');

    expect(readCollection('topics')[0].title).toBe('Surds');
  });

  it('moves the topic down', async () => {
    const { readCollection } = await renderTopicEditor();

    await pressButton('Move down');

    expect(readCollection('topics')[0]).toMatchObject({ title: 'Algebra', sortIndex: 1 });
  });

  it('assigns the topic to one exam', async () => {
    const { readCollection } = await renderTopicEditor();

    await pressControl('radio', 'Paper 1');

    expect(readCollection('topics')[0].examId).toBe('exam');
  });

  it('keeps a typed name when the topic moves', async () => {
    await renderTopicEditor();
    await enterText('Name', 'Surds');

    await pressButton('Move down');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Surds');
  });

  it('deletes the topic', async () => {
    const { readCollection } = await renderTopicEditor();

    await pressButton('Delete topic');

    expect(readCollection('topics')).toMatchObject([{ title: 'Vectors' }]);
  });

  it('can undo the deletion', async () => {
    const { readCollection } = await renderTopicEditor();
    await pressButton('Delete topic');

    await pressButton('Undo');

    expect(readCollection('topics')).toEqual(PLAN.topics);
  });
});

describe('"How did it go?"', () => {
  async function renderReview() {
    const sessions = buildDailySessions(4, { 0: { status: 'done', topicIds: ['Algebra'] } });
    const app = await renderMathsPage({ ...PLAN, sessions });
    act(() => app.store.getState().openSessionReview(['day0']));
    await flushUiUpdates();
    return app;
  }

  it('stores the rating, carrying on and the note', async () => {
    const { readCollection } = await renderReview();

    await pressControl('radio', 'OK');
    await pressControl('checkbox', 'Carry on with this topic next time');
    await enterText('Note (optional)', ' Question 4 ');
    await pressButton('Done');

    expect(readCollection('topics')[0]).toMatchObject({ confidence: 'medium', isInProgress: true });
    expect(readCollection('sessions')[0].note).toBe('Question 4');
  });

  it('can be dismissed', async () => {
    await renderReview();

    await pressButton('Close');

    expect(screen.queryByText('How did it go?')).not.toBeOnTheScreen();
  });
});

it('shows the hours and confidence of each exam in All exams', async () => {
  const topics = buildOrderedTopics([{ title: 'Algebra', confidence: 'low' }, 'Vectors']);
  const logs = [buildLog({ minutes: 60 })];
  await renderApp({ path: '/exams', data: { ...PLAN, subjects: [buildSubject()], topics, logs } });

  expect(
    screen.getByRole('button', { name: /1 h of 3 h studied, 1 of 2 topics shaky$/ }),
  ).toBeOnTheScreen();
});
