import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';
import { Vibration } from 'react-native';

import { createFakeNotifier } from '../../../dev/standIns/createFakeNotifier';
import { MS_PER_MINUTE } from '../../../utils/times';
import { NOW, buildSession, buildSubject } from '../../builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../builders/timer';
import { advanceTime, renderApp } from '../../renderApp';
import { openTab, pressButton, pressControl } from '../../userActions';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

async function renderRhythmSheet(options) {
  const app = await renderApp({
    path: '/timer',
    data: { subjects, sessions: [buildSession()] },
    ...options,
  });
  await pressButton('Breaks: Continuous');
  return app;
}

/** Starts a 25/5 timer and waits for its first break. */
async function renderBreak(options) {
  const app = await renderRhythmSheet(options);
  await pressControl('radio', /^25\/5/);
  await pressButton('Done');
  await pressButton('Start');
  await advanceTime(25 * MS_PER_MINUTE - 1000);
  await advanceTime(1000);
  return app;
}

it('remembers the learner’s own lengths after a restart', async () => {
  const { restart } = await renderRhythmSheet();
  await pressControl('radio', /^Your own lengths/);
  await pressControl('radio', '30 min');
  await pressButton('Done');

  await restart({ path: '/timer' });

  expect(screen.getByRole('button', { name: 'Breaks: 30/10' })).toBeOnTheScreen();
});

describe('a break', () => {
  it('counts on after a restart', async () => {
    const { restart } = await renderBreak();

    await restart({ path: '/timer', now: addMinutes(new Date(), 2) });

    expect(screen.getByRole('timer', { name: 'Break, 3 min left' })).toBeOnTheScreen();
    expect(screen.getByText('25 min of 45 min studied')).toBeOnTheScreen();
  });

  it('can be skipped', async () => {
    await renderBreak();

    await pressButton('Skip break');

    expect(screen.getByText('20 min left')).toBeOnTheScreen();
  });

  it('shows on the other tabs', async () => {
    await renderBreak();

    await openTab('Subjects');

    expect(screen.getByRole('button', { name: 'Maths timer on a break' })).toBeOnTheScreen();
  });

  it('vibrates without notification permission', async () => {
    await renderBreak({ notifier: createFakeNotifier({ canNotify: false }) });

    expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
  });

  it('is announced without notification permission', async () => {
    const { services } = await renderBreak({ notifier: createFakeNotifier({ canNotify: false }) });

    expect(services.screenReader.announcements).toContain('Time for a break');
  });
});

describe('after Stop, when another session follows', () => {
  const sessions = [
    buildSession({ startTime: '11:15' }),
    buildSession({ subjectId: 'biology', startTime: '12:10' }),
  ];

  async function renderStoppedTimer() {
    const timer = buildRunningTimer(45, { sessionId: sessions[0].id });
    const app = await renderApp({ path: '/timer', data: { subjects, sessions, timer } });
    await pressButton('Stop');
    return app;
  }

  it('counts down to it', async () => {
    await renderStoppedTimer();

    expect(screen.getByRole('timer', { name: 'Break, 10 min left' })).toBeOnTheScreen();
  });

  it('counts on after a restart', async () => {
    const { restart } = await renderStoppedTimer();

    await restart({ path: '/timer', now: addMinutes(new Date(), 4) });

    expect(screen.getByRole('timer', { name: 'Break, 6 min left' })).toBeOnTheScreen();
  });

  it('counts down to a late one when a reminder had opened the stopped session', async () => {
    const [stoppedSession] = sessions;
    const missedSession = buildSession({ startTime: '08:00' });
    const timer = buildPausedTimer(45, { sessionId: stoppedSession.id });
    await renderApp({
      path: `/timer?sessionId=${stoppedSession.id}`,
      now: addMinutes(NOW, 60),
      data: { subjects, sessions: [missedSession, ...sessions], timer },
    });

    await pressButton('Stop');

    expect(screen.getByRole('timer', { name: 'Break, 10 min left' })).toBeOnTheScreen();
  });

  it('starts it in one tap', async () => {
    const { readCollection } = await renderStoppedTimer();

    await pressButton('Start');

    expect(readCollection('timer').sessionId).toBe(sessions[1].id);
  });
});
