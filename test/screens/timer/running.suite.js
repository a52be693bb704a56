import { act, screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildSession, buildSubject } from '../../builders/records';
import { advanceTime, renderApp } from '../../renderApp';
import { openTab, pressButton } from '../../userActions';

async function renderStartedTimer() {
  const data = { subjects: [buildSubject()], sessions: [buildSession({ minutes: 45 })] };
  const app = await renderApp({ path: '/timer', data });
  await pressButton('Start');
  return app;
}

// The seconds are hidden from screen readers.
function getClock(text) {
  return screen.getByText(text, { includeHiddenElements: true });
}

describe('a tick', () => {
  it('advances the clock', async () => {
    await renderStartedTimer();

    await advanceTime(1000);
    await advanceTime(1000);

    expect(getClock('00:02')).toBeOnTheScreen();
  });

  it('is silent to screen readers', async () => {
    const { services } = await renderStartedTimer();

    await advanceTime(1000);

    expect(screen.getByRole('timer')).toHaveAccessibleName('0 min of 45 min');
    expect(services.screenReader.announcements).toEqual(['Timer started']);
  });
});

describe('the elapsed time', () => {
  it('includes the time spent in the background', async () => {
    const { services } = await renderStartedTimer();

    jest.setSystemTime(addMinutes(NOW, 20));
    act(() => services.system.emitForeground());
    await advanceTime(0);

    expect(getClock('20:00')).toBeOnTheScreen();
  });

  it('excludes a pause', async () => {
    await renderStartedTimer();
    jest.setSystemTime(addMinutes(NOW, 10));

    await pressButton('Pause');
    jest.setSystemTime(addMinutes(NOW, 40));
    await pressButton('Resume');
    await advanceTime(1000);

    expect(getClock('10:01')).toBeOnTheScreen();
  });

  it('runs on across a restart', async () => {
    const { restart } = await renderStartedTimer();

    await restart({ path: '/timer', now: addMinutes(NOW, 20) });

    expect(getClock('20:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('stays paused across a restart', async () => {
    const { restart } = await renderStartedTimer();
    jest.setSystemTime(addMinutes(NOW, 10));
    await pressButton('Pause');

    await restart({ path: '/timer', now: addMinutes(NOW, 900) });

    expect(getClock('10:00')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});

describe('another tab', () => {
  it('opens the running timer from its bar', async () => {
    const { getPathname } = await renderStartedTimer();
    await openTab('Subjects');

    await pressButton('Maths timer running');

    expect(getPathname()).toBe('/timer');
  });

  it('shows that the timer is paused', async () => {
    await renderStartedTimer();
    await pressButton('Pause');

    await openTab('Subjects');

    expect(screen.getByRole('button', { name: 'Maths timer paused' })).toBeOnTheScreen();
  });
});

describe('the wake lock', () => {
  // jest-expo gives each caller its own wrapper around this mock.
  const nativeModule = jest.requireActual('expo-modules-core').requireNativeModule('ExpoKeepAwake');

  it('is held while the timer runs', async () => {
    await renderStartedTimer();

    expect(nativeModule.activate).toHaveBeenCalledTimes(1);
    expect(nativeModule.deactivate).not.toHaveBeenCalled();
  });

  it.each(['Pause', 'Stop'])('is released by %s', async (buttonName) => {
    await renderStartedTimer();

    await pressButton(buttonName);

    expect(nativeModule.activate).toHaveBeenCalledTimes(1);
    expect(nativeModule.deactivate.mock.calls).toEqual(nativeModule.activate.mock.calls);
  });

  it('may be refused without affecting the timer', async () => {
    nativeModule.activate.mockRejectedValueOnce(new Error('Wake lock request denied'));
    nativeModule.deactivate.mockRejectedValueOnce(new Error('Wake lock is not active'));
    await renderStartedTimer();

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });
});
