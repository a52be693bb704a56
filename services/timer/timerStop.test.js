import { addMinutes } from 'date-fns/addMinutes';

import { buildLog, buildSession, buildTimer, NOW } from '../../test/builders/records';
import { buildFullHistory, buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { getPlannedEndInstant, resolveTimerStop } from './timerStop';

describe('getPlannedEndInstant', () => {
  const session = buildSession({ minutes: 45 });
  const link = { sessionId: session.id };
  const data = { timer: buildTimer(link), sessions: [session], logs: [] };

  it('is the planned length after the start', () => {
    expect(getPlannedEndInstant(data)).toEqual(addMinutes(NOW, 45));
  });

  it('subtracts the time counted before a pause', () => {
    const timer = buildRunningTimer(10, link);

    expect(getPlannedEndInstant({ ...data, timer })).toEqual(addMinutes(NOW, 35));
  });

  it('subtracts the earlier logs of the session', () => {
    const logs = [buildLog({ ...link, minutes: 20 }), buildLog({ minutes: 5 })];

    expect(getPlannedEndInstant({ ...data, logs })).toEqual(addMinutes(NOW, 25));
  });

  it.each([
    ['there is no timer', { timer: null }],
    ['the timer is paused', { timer: buildPausedTimer(10, link) }],
    ['the timer has no session', { timer: buildTimer() }],
    ['the timer was resumed after the planned length', { timer: buildRunningTimer(45, link) }],
    ['the session has been deleted', { sessions: [] }],
    ['the session is done', { sessions: [{ ...session, status: 'done' }] }],
  ])('is null when %s', (_, overrides) => {
    expect(getPlannedEndInstant({ ...data, ...overrides })).toBeNull();
  });
});

describe('resolveTimerStop', () => {
  const session = buildSession({ minutes: 30 });
  const link = { sessionId: session.id };

  function stopAfter(minutes, overrides) {
    const timer = buildRunningTimer(minutes, link);
    return resolveTimerStop({
      timer,
      sessions: [session],
      logs: [],
      topics: [],
      now: NOW,
      ...overrides,
    });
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
});
