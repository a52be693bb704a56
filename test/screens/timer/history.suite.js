import { screen } from '@testing-library/react-native';

import { toInstant } from '../../../utils/times';
import { TODAY, buildSession, buildSubject, buildTopic } from '../../builders/records';
import { buildFullHistory, buildLogAt } from '../../builders/timer';
import { renderApp } from '../../renderApp';
import {
  enterText,
  pickDate,
  pickTime,
  pressButton,
  pressButtonTwice,
  pressControl,
  requestSheetClose,
} from '../../userActions';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

function renderHistory(data) {
  return renderApp({ path: '/history', data: { subjects, ...data } });
}

it('opens from the Timer tab, empty at first', async () => {
  await renderApp({ path: '/timer', data: { subjects } });

  await pressButton('History');

  expect(screen.getByRole('heading', { name: 'No study time yet' })).toBeOnTheScreen();
});

describe('a session ticked in an earlier season', () => {
  const ROW_NAME = 'Maths, Yesterday, 45 min at 17:00, Ticked';
  const data = {
    sessions: [buildSession({ date: '2027-04-12', status: 'done' })],
    planSettings: { seasonStart: TODAY },
  };

  it('is listed', async () => {
    await renderHistory(data);

    expect(screen.getByRole('button', { name: ROW_NAME })).toBeOnTheScreen();
  });

  it('opens in the session editor', async () => {
    await renderHistory(data);

    await pressButton(ROW_NAME);

    expect(screen.getByRole('heading', { name: 'Edit session' })).toBeOnTheScreen();
  });
});

it('names the topics of the session that a log counts toward', async () => {
  const topic = buildTopic({ title: 'Algebra' });
  const session = buildSession({ date: '2027-04-12', topicIds: [topic.id] });
  const log = buildLogAt(session.date, '17:00', { sessionId: session.id, minutes: 20 });

  await renderHistory({ topics: [topic], sessions: [session], logs: [log] });

  expect(screen.getByRole('button', { name: /^Maths, Algebra, Yesterday/ })).toBeOnTheScreen();
});

describe('adding a log', () => {
  async function renderNewLog(data) {
    const app = await renderHistory(data);
    await pressButton('Add study time');
    return app;
  }

  it('saves the chosen subject, start and length', async () => {
    const { readCollection } = await renderNewLog();

    await pressButton('Subject, Maths');
    await pressControl('radio', 'Biology');
    await pickDate('Date', 'Monday 12 April');
    await pickTime('Start time', '18:30');
    await pressControl('radio', '1 h');
    await pressButton('Save study time');

    const startedAt = toInstant('2027-04-12', '18:30').toISOString();
    expect(readCollection('logs')).toMatchObject([
      { subjectId: 'biology', startedAt, minutes: 60 },
    ]);
  });

  it('completes that day’s session', async () => {
    const { readCollection } = await renderNewLog({
      sessions: [buildSession({ startTime: '11:00' })],
    });

    await pressButton('Save study time');

    expect(readCollection('sessions')[0].status).toBe('done');
  });

  it('saves once on a double tap', async () => {
    const { readCollection } = await renderNewLog();

    await pressButtonTwice('Save study time');

    expect(readCollection('logs')).toHaveLength(1);
  });

  it('names an overlap before saving', async () => {
    await renderNewLog({ logs: [buildLogAt(TODAY, '11:00', { subjectId: 'biology' })] });

    expect(
      screen.getByText('Overlaps time you’ve already saved: Biology 11:00–11:30.'),
    ).toBeOnTheScreen();
  });

  it('refuses a start in the future', async () => {
    const { readCollection } = await renderNewLog();

    await pickTime('Start time', '18:30');
    await pressButton('Save study time');

    expect(screen.getByText('Choose a time that has passed')).toBeOnTheScreen();
    expect(readCollection('logs')).toEqual([]);
  });

  it('clears the error of an end in the future once the start is earlier', async () => {
    await renderNewLog();
    await pressControl('radio', '1 h');
    await pressButton('Save study time');
    const errorText = screen.getByText(/^That would end in the future/);

    await pickTime('Start time', '09:00');

    expect(errorText).not.toBeOnTheScreen();
  });

  it('is unavailable when the history is full', async () => {
    await renderHistory({ logs: buildFullHistory() });

    expect(screen.getByText('Your history is full')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add study time' })).toBeDisabled();
  });
});

describe('an existing log', () => {
  const session = buildSession({
    startTime: '09:00',
    minutes: 30,
    status: 'done',
    completionSource: 'logs',
  });
  const log = buildLogAt(TODAY, '09:00', { sessionId: session.id, minutes: 30 });

  async function renderExistingLog() {
    const app = await renderHistory({ sessions: [session], logs: [log] });
    await pressButton('Maths, Today, 30 min from 09:00');
    return app;
  }

  it('can be corrected', async () => {
    const { readCollection } = await renderExistingLog();

    await enterText('Minutes', '50');
    await pressButton('Save study time');

    expect(screen.getByText('50 min from 09:00')).toBeOnTheScreen();
    expect(readCollection('logs')).toEqual([{ ...log, minutes: 50 }]);
  });

  it('asks before a correction is discarded', async () => {
    await renderExistingLog();

    await enterText('Minutes', '50');
    await requestSheetClose();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('can be deleted', async () => {
    const { readCollection } = await renderExistingLog();

    await pressButton('Delete study time');

    expect(readCollection('logs')).toEqual([]);
  });

  it('is restored with its session by Undo', async () => {
    const { readCollection } = await renderExistingLog();
    await pressButton('Delete study time');

    await pressButton('Undo');

    expect(readCollection('logs')).toEqual([log]);
    expect(readCollection('sessions')).toEqual([session]);
  });
});
