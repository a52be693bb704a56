import { NOW, buildLog, buildSession } from '../../test/builders/records';
import { buildFullHistory, buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { resolveTimerStop } from './resolveTimerStop';

const session = buildSession({ minutes: 30 });
const link = { sessionId: session.id };

function stopAfter(minutes, overrides) {
  const timer = buildRunningTimer(minutes, link);
  return resolveTimerStop({ timer, sessions: [session], logs: [], now: NOW, ...overrides });
}

it('ends the timer and logs its whole minutes', () => {
  expect(stopAfter(12.9).changes).toMatchObject({
    timer: null,
    logs: [
      { subjectId: 'maths', sessionId: session.id, startedAt: NOW.toISOString(), minutes: 12 },
    ],
  });
});

it('discards less than one minute', () => {
  expect(stopAfter(0.99)).toEqual({ outcome: 'tooShort', changes: { timer: null } });
});

it('saves exactly one minute', () => {
  expect(stopAfter(1).log.minutes).toBe(1);
});

it.each([
  [23, 'planned'],
  [24, 'done'],
])('after %i of 30 minutes leaves the session %s', (minutes, expectedStatus) => {
  expect(stopAfter(minutes).changes.sessions[0].status).toBe(expectedStatus);
});

it('adds up the logs of one session', () => {
  const logs = [buildLog({ ...link, minutes: 14 })];

  expect(stopAfter(10, { logs }).session.status).toBe('done');
});

it.each([
  ['deleted', []],
  ['given to another subject', [{ ...session, subjectId: 'biology' }]],
])('logs only the subject when the session has been %s', (_, sessions) => {
  expect(stopAfter(25, { sessions }).log).toMatchObject({ subjectId: 'maths', sessionId: null });
});

it('pauses the timer with its time when the history is full', () => {
  expect(stopAfter(25, { logs: buildFullHistory() })).toEqual({
    outcome: 'historyFull',
    changes: { timer: buildPausedTimer(25, link) },
  });
});

it('saves the last log that the history can hold', () => {
  expect(stopAfter(25, { logs: buildFullHistory().slice(1) }).outcome).toBe('saved');
});

describe('a forgotten timer', () => {
  it.each([
    [89, 'saved'],
    [90, 'forgotten'],
  ])('after %i minutes of a 30-minute session is %s', (minutes, expectedOutcome) => {
    expect(stopAfter(minutes).outcome).toBe(expectedOutcome);
  });

  it.each([
    [239, 'saved'],
    [240, 'forgotten'],
  ])('after %i minutes with no session is %s', (minutes, expectedOutcome) => {
    expect(stopAfter(minutes, { sessions: [] }).outcome).toBe(expectedOutcome);
  });

  it('counts earlier logs toward the planned length', () => {
    const logs = [buildLog({ ...link, minutes: 20 })];

    expect(stopAfter(70, { logs }).outcome).toBe('forgotten');
  });

  it('changes nothing until its length is confirmed', () => {
    expect(stopAfter(3000).changes).toBeNull();
  });

  it('logs the confirmed minutes', () => {
    expect(stopAfter(3000, { confirmedMinutes: 20 }).log.minutes).toBe(20);
  });
});
