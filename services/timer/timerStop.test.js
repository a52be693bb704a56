import { addMinutes } from 'date-fns/addMinutes';

import { buildAppData, buildLog, buildSession, NOW } from '../../test/builders/records';
import { buildFullHistory, buildPausedTimer, buildRunningTimer } from '../../test/builders/timer';
import { resolveTimerStop } from './timerStop';

const STARTED_AT = addMinutes(NOW, -120).toISOString();

describe('resolveTimerStop', () => {
  const session = buildSession({ minutes: 30 });
  const link = { sessionId: session.id };

  function stopAfter(minutes, { now = NOW, confirmedMinutes, ...overrides } = {}) {
    const timer = buildRunningTimer(minutes, { ...link, startedAt: STARTED_AT });
    const data = buildAppData({ timer, sessions: [session], ...overrides });
    return resolveTimerStop(data, { now, confirmedMinutes });
  }

  it('ends the timer', () => {
    expect(stopAfter(12).changes.timer).toBeNull();
  });

  it('logs the whole minutes of the timer', () => {
    expect(stopAfter(12.9).changes.logs).toMatchObject([
      { subjectId: 'maths', sessionId: session.id, startedAt: STARTED_AT, minutes: 12 },
    ]);
  });

  it('discards less than one minute', () => {
    expect(stopAfter(0.99)).toEqual({ outcome: 'tooShort', changes: { timer: null } });
  });

  it('saves exactly one minute', () => {
    expect(stopAfter(1).minutes).toBe(1);
  });

  it.each([
    [23, 'planned'],
    [24, 'done'],
  ])('after %i of 30 minutes leaves the session %s', (minutes, expectedStatus) => {
    expect(stopAfter(minutes).changes.sessions[0].status).toBe(expectedStatus);
  });

  it('adds up the logs of one session', () => {
    const logs = [buildLog({ ...link, minutes: 14 })];

    expect(stopAfter(10, { logs }).loggedSessions[0].status).toBe('done');
  });

  it.each([
    ['deleted', []],
    ['given to another subject', [{ ...session, subjectId: 'biology' }]],
  ])('logs only the subject when the session has been %s', (_, sessions) => {
    expect(stopAfter(25, { sessions }).changes.logs[0]).toMatchObject({
      subjectId: 'maths',
      sessionId: null,
    });
  });

  it('pauses the timer with its time when the history is full', () => {
    expect(stopAfter(25, { logs: buildFullHistory() })).toEqual({
      outcome: 'historyFull',
      changes: { timer: buildPausedTimer(25, { ...link, startedAt: STARTED_AT }) },
    });
  });

  it('saves the last log that the history can hold', () => {
    expect(stopAfter(25, { logs: buildFullHistory().slice(1) }).outcome).toBe('saved');
  });

  describe('with a back-to-back session of the subject', () => {
    const nextSession = buildSession({ startTime: '17:40', minutes: 45 });
    const sessions = [session, nextSession];

    it('saves the surplus as a second log that follows the first', () => {
      expect(stopAfter(86, { sessions }).changes.logs).toMatchObject([
        { sessionId: session.id, startedAt: STARTED_AT, minutes: 30 },
        {
          sessionId: nextSession.id,
          startedAt: addMinutes(STARTED_AT, 30).toISOString(),
          minutes: 56,
        },
      ]);
    });

    it('keeps a surplus that fits the gap in the first log', () => {
      expect(stopAfter(40, { sessions }).changes.logs).toMatchObject([{ minutes: 40 }]);
    });

    it('counts both sessions in the overrun threshold', () => {
      expect(stopAfter(134, { sessions }).outcome).toBe('saved');
    });

    it('saves one log when the history can hold only one more', () => {
      const { changes } = stopAfter(86, { sessions, logs: buildFullHistory().slice(1) });

      expect(changes.logs.at(-1)).toMatchObject({ sessionId: session.id, minutes: 86 });
    });

    it.each([{ subjectId: 'biology' }, { status: 'skipped' }, { startTime: '19:00' }])(
      'passes no surplus to a session with %j',
      (overrides) => {
        const result = stopAfter(86, { sessions: [session, { ...nextSession, ...overrides }] });

        expect(result.changes.logs).toMatchObject([{ minutes: 86 }]);
      },
    );
  });

  describe('after the clock was set back', () => {
    const now = addMinutes(NOW, -180);

    it('asks for the real time instead of discarding the run', () => {
      expect(stopAfter(0, { now })).toMatchObject({ outcome: 'clockRegressed', changes: null });
    });

    it('ends the confirmed log at the current time', () => {
      expect(stopAfter(0, { now, confirmedMinutes: 30 }).changes.logs).toMatchObject([
        { startedAt: addMinutes(now, -30).toISOString(), minutes: 30 },
      ]);
    });
  });

  describe('a timer that runs long', () => {
    it.each([
      [89, 'saved'],
      [90, 'overrun'],
    ])('after %i minutes of a 30-minute session is %s', (minutes, expectedOutcome) => {
      expect(stopAfter(minutes).outcome).toBe(expectedOutcome);
    });

    it.each([
      [239, 'saved'],
      [240, 'overrun'],
    ])('after %i minutes with no session is %s', (minutes, expectedOutcome) => {
      expect(stopAfter(minutes, { sessions: [] }).outcome).toBe(expectedOutcome);
    });

    it('counts earlier logs toward the planned length', () => {
      const logs = [buildLog({ ...link, minutes: 20 })];

      expect(stopAfter(70, { logs }).outcome).toBe('overrun');
    });

    it('changes nothing until its length is confirmed', () => {
      expect(stopAfter(3000).changes).toBeNull();
    });

    it('logs the confirmed minutes', () => {
      expect(stopAfter(3000, { confirmedMinutes: 20 }).minutes).toBe(20);
    });
  });
});
