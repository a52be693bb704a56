import { screen } from '@testing-library/react-native';

import { buildSession, buildSubject } from '../../builders/records';
import { buildFullHistory, buildLogAt, buildRunningTimer } from '../../builders/timer';
import { renderApp } from '../../renderApp';
import { enterText, pressButton, pressControl, requestSheetClose } from '../../userActions';

const session = buildSession({ minutes: 30 });

async function renderAndStop(data) {
  const app = await renderApp({
    path: '/timer',
    data: { subjects: [buildSubject()], sessions: [session], ...data },
  });
  await pressButton('Stop');
  return app;
}

describe('stopping a forgotten timer', () => {
  const timer = buildRunningTimer(300, { sessionId: session.id });

  it('suggests the planned length', async () => {
    const { readCollection } = await renderAndStop({ timer });

    await pressButton('Save and stop');

    expect(readCollection('logs')).toMatchObject([{ minutes: 30 }]);
  });

  it('saves the time that the learner enters', async () => {
    await renderAndStop({ timer });

    await enterText('Hours', '1');
    await enterText('Minutes', '10');
    await pressButton('Save and stop');

    expect(screen.getByText('1 h 10 min of Maths saved')).toBeOnTheScreen();
  });

  it('can save all of the counted time', async () => {
    const { readCollection } = await renderAndStop({ timer });

    await pressControl('radio', 'All 5 h');
    await pressButton('Save and stop');

    expect(readCollection('logs')).toMatchObject([{ minutes: 300 }]);
  });

  it('refuses more than a log can hold, and keeps the timer', async () => {
    const twoDayTimer = buildRunningTimer(2880);
    const { readCollection } = await renderAndStop({ timer: twoDayTimer });

    await enterText('Hours', '25');
    await pressButton('Save and stop');

    expect(screen.getByText('Enter between 1 min and 24 h')).toBeOnTheScreen();
    expect(readCollection('timer')).toEqual(twoDayTimer);
  });

  it('refuses a time that gives its day more than 24 hours', async () => {
    await renderAndStop({ timer, logs: [buildLogAt('2027-04-13', '00:00', { minutes: 1200 })] });

    await pressControl('radio', 'All 5 h');
    await pressButton('Save and stop');

    expect(screen.getByText(/more than 24 hours of study/)).toBeOnTheScreen();
  });

  it('keeps the timer when the question is dismissed', async () => {
    const { readCollection } = await renderAndStop({ timer });

    await requestSheetClose();

    expect(readCollection('timer')).toEqual(timer);
  });

  it('can stop without saving', async () => {
    const { readCollection } = await renderAndStop({ timer });

    await pressButton('Stop without saving');

    expect(readCollection('timer')).toBeNull();
    expect(readCollection('logs')).toEqual([]);
  });

  it('can undo a stop without saving', async () => {
    const { readCollection } = await renderAndStop({ timer });
    await pressButton('Stop without saving');

    await pressButton('Undo');

    expect(readCollection('timer')).toEqual(timer);
  });
});

describe('stopping with a full history', () => {
  const timer = buildRunningTimer(25);
  const logs = [...buildFullHistory().slice(1), buildLogAt('2027-04-13', '09:00', { minutes: 5 })];

  it('says that the time is kept', async () => {
    await renderAndStop({ timer, logs });

    expect(screen.getByText(/The timer is paused and your time is safe/)).toBeOnTheScreen();
  });

  it('offers to delete earlier seasons', async () => {
    const { getPathname } = await renderAndStop({
      timer,
      logs,
      planSettings: { seasonStart: '2027-04-13' },
    });

    await pressButton(/^Your history is full/);

    expect(getPathname()).toBe('/seasons');
  });

  it('saves the time once a log has been deleted', async () => {
    await renderAndStop({ timer, logs });

    await pressButton(/^Your history is full/);
    await pressButton('Maths, Today, 5 min from 09:00');
    await pressButton('Delete study time');
    await pressButton('Back');
    await pressButton('Stop');

    expect(screen.getByText('25 min of Maths saved')).toBeOnTheScreen();
  });
});
