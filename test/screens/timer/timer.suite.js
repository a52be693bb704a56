import { act, fireEvent, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import {
  NOW,
  TODAY,
  buildExam,
  buildSession,
  buildSubject,
  buildTopic,
} from '../../builders/records';
import { buildLogAt, buildRunningTimer } from '../../builders/timer';
import { renderApp } from '../../renderApp';
import { openTab, pressButton, pressControl, flushUiUpdates } from '../../userActions';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];
const mathsSession = buildSession({ startTime: '17:00', minutes: 30 });
const biologySession = buildSession({ subjectId: 'biology', startTime: '18:00' });
const sessions = [mathsSession, biologySession];

function renderTimer(data, path = '/timer') {
  return renderApp({ path, data: { subjects, sessions, ...data } });
}

describe('before the start', () => {
  it('leads to the subject editor when there are no subjects', async () => {
    const { getPathname } = await renderApp({ path: '/timer' });

    await pressButton('Add subject');

    expect(getPathname()).toBe('/subject/new');
  });

  it('preselects the session that a link names', async () => {
    await renderTimer({}, `/timer?sessionId=${biologySession.id}`);

    expect(
      screen.getByRole('button', { name: 'Biology, Today · 18:00 · 45 min' }),
    ).toBeOnTheScreen();
  });

  it('links a picked subject to its unfinished session today', async () => {
    const { readCollection } = await renderTimer();

    await pressButton('Maths, Today’s next session · 17:00 · 30 min');
    await pressControl('radio', /^Biology, Today/);
    await pressButton('Start');

    expect(readCollection('timer')).toMatchObject({
      subjectId: 'biology',
      sessionId: biologySession.id,
    });
  });

  it('times a subject with no session that is picked in place of a linked session', async () => {
    const { readCollection } = await renderTimer(
      { sessions: [mathsSession] },
      `/timer?sessionId=${mathsSession.id}`,
    );

    await pressButton(/next session/);
    await pressControl('radio', 'Biology, Extra study');
    await pressButton('Start');

    expect(readCollection('timer')).toMatchObject({ subjectId: 'biology', sessionId: null });
  });

  it('returns to the next session after another one has been timed', async () => {
    await renderTimer({}, `/timer?sessionId=${biologySession.id}`);

    await pressButton('Start');
    await pressButton('Stop');

    expect(screen.getByRole('button', { name: /^Maths, Today’s next session/ })).toBeOnTheScreen();
  });

  it.each([/^Biology, Today/, 'Biology, Extra study'])(
    'drops the pick %s overnight',
    async (name) => {
      const { services } = await renderTimer({
        sessions: [...sessions, buildSession({ date: '2027-04-14' })],
      });
      await pressButton(/next session/);
      await pressControl('radio', name);

      jest.setSystemTime(new Date(2027, 3, 14, 8, 0));
      act(() => services.system.emitForeground());
      await flushUiUpdates();

      expect(
        screen.getByRole('button', { name: /^Maths, Today’s next session/ }),
      ).toBeOnTheScreen();
    },
  );

  it('gives each day of the chart as text', async () => {
    await renderTimer({ logs: [buildLogAt(TODAY, '09:00', { minutes: 40 })] });

    expect(
      screen.getByRole('button', { name: /Monday, no study time. Tuesday, Maths 40 min$/ }),
    ).toBeOnTheScreen();
  });
});

describe('a ticked session', () => {
  const data = {
    sessions: [{ ...mathsSession, status: 'done' }, buildSession({ date: '2027-04-20' })],
  };

  it('counts in the seven-day headline', async () => {
    await renderTimer(data);

    expect(
      screen.getByRole('button', { name: /^Last 7 days, 30 min, 1 of 1 session/ }),
    ).toBeOnTheScreen();
  });

  it('counts in its subject’s headline, above the logged time', async () => {
    await renderTimer(data);

    expect(
      screen.getByLabelText('Maths, 30 min of 1 h 15 min, Logged: 0 min of 1 h 15 min'),
    ).toBeOnTheScreen();
  });

  it('counts in the current week of the season', async () => {
    await renderTimer(data);

    await pressButton(/^Last 7 days/);

    expect(
      screen.getByRole('radio', { name: /18 Apr, 30 min studied of 30 min planned$/ }),
    ).toBeChecked();
  });

  it('does not count in the next week of the season', async () => {
    await renderTimer(data, '/progress');

    await pressButton('Next week');

    expect(screen.getByLabelText('Maths, 0 min of 45 min')).toBeOnTheScreen();
  });
});

describe('a session with topics', () => {
  const earlierSession = buildSession({
    date: '2027-04-12',
    status: 'done',
    topicIds: ['algebra'],
    note: 'Redo question 4',
  });
  const data = {
    exams: [buildExam()],
    topics: [buildTopic({ id: 'algebra', confidence: 'low' })],
    sessions: [earlierSession, mathsSession],
    timer: buildRunningTimer(25, { sessionId: mathsSession.id }),
  };

  it.each(['Algebra', 'Shaky', /Redo question 4/])('shows %s while it is timed', async (text) => {
    await renderTimer(data);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('asks how it went after Stop', async () => {
    await renderTimer(data);

    await pressButton('Stop');

    expect(screen.getByRole('heading', { name: 'How did it go?' })).toBeOnTheScreen();
  });
});

describe('Stop', () => {
  const timer = buildRunningTimer(10, { sessionId: mathsSession.id });

  it('announces what was saved and what the session still needs', async () => {
    const { services } = await renderTimer({ timer });

    await pressButton('Stop');

    expect(services.screenReader.announcements).toEqual([
      '10\u00a0min of Maths saved. 14\u00a0min more and that session counts as done.',
    ]);
  });

  it('lets the next timer of the session count on from the saved time', async () => {
    await renderTimer({ timer });

    await pressButton('Stop');
    await pressButton('Start');

    expect(screen.getByRole('timer', { name: '10 min of 30 min' })).toBeOnTheScreen();
  });

  it('asks for the real time after the clock was set back', async () => {
    const { readCollection } = await renderTimer();
    await pressButton('Start');
    jest.setSystemTime(addMinutes(NOW, -30));

    await pressButton('Stop');
    await pressButton('Save and stop');

    expect(readCollection('logs')).toMatchObject([{ minutes: 30 }]);
  });

  it('saves once on a double tap', async () => {
    const { readCollection } = await renderTimer({ timer });
    const stopButton = screen.getByRole('button', { name: 'Stop' });

    act(() => {
      fireEvent.press(stopButton);
      fireEvent.press(stopButton);
    });
    await flushUiUpdates();

    expect(readCollection('logs')).toHaveLength(1);
  });

  it('shows its summary only until the tab is left', async () => {
    await renderTimer({ timer });
    await pressButton('Stop');

    await openTab('Subjects');
    await openTab('Timer');

    expect(screen.queryByText('10 min of Maths saved')).not.toBeOnTheScreen();
  });
});
