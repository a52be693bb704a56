import { NOW, buildAppData, buildSession, buildSubject } from '../../test/builders/records';
import { buildRunningTimer } from '../../test/builders/timer';
import { formatter, t } from '../../test/textContext';
import { MS_PER_MINUTE } from '../../utils/times';
import {
  describeStopResult,
  describeTimerStatus,
  formatCountdown,
  formatElapsedTime,
  getRingFractions,
} from './timerDisplay';
import { resolveTimerStop } from './timerStop';

describe('formatElapsedTime', () => {
  it.each([
    [999, '00:00'],
    [444_000, '07:24'],
    [3_599_999, '59:59'],
    [3_600_000, '1:00:00'],
    [90_061_000, '25:01:01'],
  ])('formats %i ms as %s', (elapsedMs, expectedText) => {
    expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
  });
});

it.each([
  [300_000, '5:00'],
  [203_001, '3:24'],
  [1, '0:01'],
  [0, '0:00'],
])('formats a countdown of %i ms as %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

describe('getRingFractions', () => {
  const session = buildSession({ minutes: 30 });

  it('fills over the planned length', () => {
    expect(getRingFractions(session, 15 * MS_PER_MINUTE).fraction).toBe(0.5);
  });

  it('stays full past the planned length', () => {
    expect(getRingFractions(session, 40 * MS_PER_MINUTE).fraction).toBe(1);
  });

  it('fills once an hour when there is no session', () => {
    expect(getRingFractions(null, 75 * MS_PER_MINUTE).fraction).toBe(0.25);
  });

  it('has its mark at 80% of a session', () => {
    expect(getRingFractions(session, 0).markFraction).toBe(0.8);
  });

  it('has no mark when there is no session', () => {
    expect(getRingFractions(null, 0).markFraction).toBeNull();
  });
});

describe('describeTimerStatus', () => {
  const input = {
    isRunning: true,
    session: buildSession({ minutes: 45 }),
    studiedMinutes: 0,
    t,
    formatter,
  };

  it.each([
    ['below 80%', { studiedMinutes: 27 }, 'Counts as done in 9 min'],
    ['at 80%', { studiedMinutes: 36 }, 'Counts as done'],
    ['at the planned length', { studiedMinutes: 45 }, 'Planned time reached'],
    [
      'whose session was ticked done',
      { session: buildSession({ status: 'done' }) },
      'Counts as done',
    ],
    ['with no session', { session: null }, 'Extra study'],
    ['that is paused', { isRunning: false }, 'Paused'],
  ])('describes a timer %s', (_, overrides, expectedLabel) => {
    expect(describeTimerStatus({ ...input, ...overrides }).label).toBe(expectedLabel);
  });
});

describe('describeStopResult', () => {
  const sessions = ['10:15', '11:10'].map((startTime) => buildSession({ startTime, minutes: 45 }));

  it.each([
    [0.5, 'The timer ran for under a minute.'],
    [45, 'That session is done. Good work.'],
    [101, '2 sessions are done. Good work.'],
  ])('after %d minutes of two back-to-back sessions says "%s"', (minutes, expectedMessage) => {
    const timer = buildRunningTimer(minutes, { sessionId: sessions[0].id });
    const result = resolveTimerStop(buildAppData({ timer, sessions }), { now: NOW });

    const { message } = describeStopResult(result, { subject: buildSubject(), t, formatter });

    expect(message).toBe(expectedMessage);
  });
});
