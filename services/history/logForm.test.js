import {
  NOW,
  TODAY,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
} from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { formatter, t } from '../../test/textContext';
import { findById } from '../../utils/records';
import { toDurationInput } from './durationInput';
import { toLog, toLogFormValues, validateLogForm } from './logForm';

it('starts a new log one usual session before now, across midnight too', () => {
  const now = new Date(2027, 3, 13, 0, 15);

  const values = toLogFormValues({
    log: null,
    subjects: [buildSubject({ sessionMinutes: 45 })],
    exams: [],
    now,
  });

  expect(values).toMatchObject({ date: '2027-04-12', startTime: '23:30' });
});

it('starts a new log on the first subject whose exams are not over', () => {
  const values = toLogFormValues({
    log: null,
    subjects: [buildSubject(), buildSubject({ name: 'Biology' })],
    exams: [buildExam({ date: '2027-04-01' })],
    now: NOW,
  });

  expect(values.subjectId).toBe('biology');
});

describe('validateLogForm at 12:00', () => {
  const YESTERDAY = '2027-04-12';

  function validateLog({ date = TODAY, startTime, minutes, log = null, logs = [] }) {
    const values = { subjectId: 'maths', date, startTime, duration: toDurationInput(minutes) };
    return validateLogForm(values, { log, sessions: [], logs, now: NOW, t, formatter });
  }

  it('accepts a log that ends now', () => {
    expect(validateLog({ startTime: '11:15', minutes: 45 })).toEqual({});
  });

  it('refuses a start in the future', () => {
    expect(validateLog({ startTime: '12:01', minutes: 45 })).toEqual({
      startTime: 'Choose a time that has passed',
    });
  });

  it('refuses an end in the future', () => {
    expect(validateLog({ startTime: '11:15', minutes: 46 }).duration).toMatch('end in the future');
  });

  it('refuses a second 16-hour log on one day', () => {
    const logs = [buildLogAt(YESTERDAY, '00:00', { subjectId: 'biology', minutes: 960 })];

    const errors = validateLog({ date: YESTERDAY, startTime: '06:00', minutes: 960, logs });

    expect(errors.duration).toMatch('more than 24 hours');
  });

  it('accepts a correction that shortens a day above 24 hours', () => {
    const logs = ['00:00', '06:00'].map((time) => buildLogAt(YESTERDAY, time, { minutes: 960 }));

    const errors = validateLog({
      date: YESTERDAY,
      startTime: '06:00',
      minutes: 900,
      log: logs[1],
      logs,
    });

    expect(errors).toEqual({});
  });
});

describe('the session of a log', () => {
  function findSession({ log = null, minutes = 15, sessions, logs = [] }) {
    const duration = toDurationInput(minutes);
    const values = { subjectId: 'maths', date: TODAY, startTime: '10:00', duration };
    const { sessionId } = toLog(values, { log, sessions, logs, now: NOW });
    return sessionId && findById(sessions, sessionId);
  }

  it('links the session that starts nearest to the log', () => {
    const sessions = [buildSession({ startTime: '07:00' }), buildSession({ startTime: '11:00' })];

    expect(findSession({ sessions })).toBe(sessions[1]);
  });

  it('links the session that the log lies in, although the next one starts nearer', () => {
    const sessions = [buildSession({ startTime: '10:25' }), buildSession({ startTime: '09:30' })];

    expect(findSession({ sessions })).toBe(sessions[1]);
  });

  it('links the first of two sessions that a late start goes through', () => {
    const sessions = [buildSession({ startTime: '10:45' }), buildSession({ startTime: '09:50' })];

    expect(findSession({ minutes: 90, sessions })).toBe(sessions[1]);
  });

  it('links a ticked session within an hour, so that its time is not counted twice', () => {
    const session = buildSession({ startTime: '08:30', status: 'done' });

    expect(findSession({ sessions: [session] })).toBe(session);
  });

  it('links a session that was ticked ahead of its time', () => {
    const session = buildSession({ startTime: '17:00', status: 'done' });

    expect(findSession({ sessions: [session] })).toBe(session);
  });

  it('does not link a ticked session at another time of day', () => {
    const session = buildSession({ startTime: '07:00', status: 'done' });

    expect(findSession({ sessions: [session] })).toBeNull();
  });

  it.each([{ status: 'skipped' }, { subjectId: 'biology' }, { date: '2027-04-12' }])(
    'does not link a session with %j',
    (overrides) => {
      expect(findSession({ sessions: [buildSession(overrides)] })).toBeNull();
    },
  );

  it('does not link a session that other logs complete', () => {
    const session = buildSession({ minutes: 30, status: 'done' });
    const logs = [buildLog({ sessionId: session.id, minutes: 30 })];

    expect(findSession({ sessions: [session], logs })).toBeNull();
  });

  it('keeps the session of a log whose subject and start are unchanged', () => {
    const sessions = [buildSession({ startTime: '17:00' }), buildSession({ startTime: '10:00' })];
    const log = buildLogAt(TODAY, '10:00', { sessionId: sessions[0].id });

    expect(findSession({ log, sessions })).toBe(sessions[0]);
  });

  it('links a log whose start is corrected to the session nearest the new start', () => {
    const sessions = [buildSession({ startTime: '10:55' }), buildSession({ startTime: '10:00' })];
    const log = buildLogAt(TODAY, '11:15', { sessionId: sessions[0].id, minutes: 45 });

    expect(findSession({ log, sessions, logs: [log] })).toBe(sessions[1]);
  });

  it('keeps the session that a log completes after a small correction of its start', () => {
    const sessions = [buildSession({ startTime: '10:55' }), buildSession({ startTime: '10:00' })];
    const log = buildLogAt(TODAY, '10:05', { sessionId: sessions[1].id, minutes: 45 });

    expect(findSession({ log, sessions, logs: [log] })).toBe(sessions[1]);
  });

  it('unlinks a log that moves to another date', () => {
    const session = buildSession({ date: '2027-04-12' });
    const log = buildLogAt('2027-04-12', '17:00', { sessionId: session.id });

    expect(findSession({ log, sessions: [session] })).toBeNull();
  });
});
