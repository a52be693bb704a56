import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildTimer } from '../../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { MS_PER_MINUTE } from '../../utils/times';
import {
  createTimer,
  getElapsedMinutes,
  getElapsedMs,
  getTimerPhase,
  hasClockRegressed,
  recoverFromClockRegression,
  restartCycle,
  toPausedTimer,
  toRunningTimer,
} from './timerRecord';

function createTimerAt(now) {
  return createTimer({ subjectId: 'maths', sessionId: null, now });
}

it('counts the whole minutes since the start', () => {
  expect(getElapsedMinutes(buildTimer(), addMinutes(NOW, 25.9))).toBe(25);
});

it('counts nothing while paused', () => {
  const timer = toPausedTimer(buildTimer(), addMinutes(NOW, 10));

  expect(getElapsedMinutes(timer, addMinutes(NOW, 90))).toBe(10);
});

it('counts on from the paused time after a resume', () => {
  const timer = toRunningTimer(buildPausedTimer(10), addMinutes(NOW, 60));

  expect(getElapsedMinutes(timer, addMinutes(NOW, 65))).toBe(15);
});

it('loses no time when a running timer is resumed', () => {
  const timer = toRunningTimer(buildTimer(), addMinutes(NOW, 10));

  expect(getElapsedMinutes(timer, addMinutes(NOW, 15))).toBe(15);
});

it('counts across midnight', () => {
  const timer = createTimerAt(new Date(2027, 3, 13, 23, 45));

  expect(getElapsedMinutes(timer, new Date(2027, 3, 14, 0, 15))).toBe(30);
});

it('counts real time across the start of daylight saving', () => {
  const timer = createTimerAt(new Date(2027, 2, 28, 0, 45));

  expect(getElapsedMinutes(timer, new Date(2027, 2, 28, 2, 15))).toBe(30);
});

describe('with a 25/5 rhythm', () => {
  const rhythm = { studyMinutes: 25, breakMinutes: 5 };
  const timer = buildTimer({ rhythm });

  it.each([
    [24, false],
    [25, true],
    [29, true],
    [30, false],
    [55, true],
  ])('after %i minutes has isBreak %s', (minutes, isBreak) => {
    expect(getTimerPhase(timer, addMinutes(NOW, minutes)).isBreak).toBe(isBreak);
  });

  it.each([
    [25, 25],
    [29, 25],
    [31, 26],
    [61, 51],
  ])('after %i minutes has counted %i', (minutes, expectedMinutes) => {
    expect(getElapsedMinutes(timer, addMinutes(NOW, minutes))).toBe(expectedMinutes);
  });

  it('delays the break by the length of a pause', () => {
    const pausedTimer = toPausedTimer(timer, addMinutes(NOW, 40));
    const resumedAt = addMinutes(NOW, 100);

    expect(getTimerPhase(toRunningTimer(pausedTimer, resumedAt), resumedAt).remainingMs).toBe(
      15 * MS_PER_MINUTE,
    );
  });

  it('counts on from a skipped break', () => {
    const skippedTimer = restartCycle(timer, rhythm, addMinutes(NOW, 26));

    expect(getElapsedMinutes(skippedTimer, addMinutes(NOW, 29))).toBe(28);
  });
});

describe('when the clock is set back', () => {
  const earlierInstant = addMinutes(NOW, -60);

  it('still reports the regression after a pause', () => {
    expect(hasClockRegressed(toPausedTimer(buildTimer(), earlierInstant), NOW)).toBe(true);
  });

  it('counts on from the previous reading of the clock', () => {
    const timer = recoverFromClockRegression(buildTimer(), addMinutes(NOW, 30), earlierInstant);

    expect(getElapsedMinutes(timer, addMinutes(earlierInstant, 5))).toBe(35);
  });

  it('never counts a negative time', () => {
    expect(getElapsedMs(buildTimer(), earlierInstant)).toBe(0);
  });

  it('keeps the time counted before the last pause', () => {
    expect(getElapsedMinutes(buildRunningTimer(20), earlierInstant)).toBe(20);
  });
});
