import { addMinutes } from 'date-fns/addMinutes';

import { NOW, buildTimer } from '../../test/builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import {
  createTimer,
  getElapsedMinutes,
  getElapsedMs,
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

describe('when the clock is set back', () => {
  const earlierInstant = addMinutes(NOW, -60);

  it('never counts a negative time', () => {
    expect(getElapsedMs(buildTimer(), earlierInstant)).toBe(0);
  });

  it('keeps the time counted before the last pause', () => {
    expect(getElapsedMinutes(buildRunningTimer(20), earlierInstant)).toBe(20);
  });
});
