import { NOW, TODAY, buildLog, buildSession, buildSubject } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { formatter, t } from '../../test/textContext';
import { LOG_MINUTES_RANGE } from '../limits';
import {
  findSessionForValues,
  parseDurationInput,
  toLogFormValues,
  validateDurationInput,
  validateLogForm,
} from './logForm';

describe('durationInput', () => {
  it.each([
    ['1', '30', 90],
    ['', '90', 90],
    [' 2 ', '', 120],
  ])('parses %j hours and %j minutes as %i minutes', (hours, minutes, expectedMinutes) => {
    expect(parseDurationInput({ hours, minutes })).toBe(expectedMinutes);
  });

  it.each([
    ['0', '1', undefined],
    ['24', '0', undefined],
    ['', '', 'Enter between 1 min and 24 h'],
    ['24', '1', 'Enter between 1 min and 24 h'],
    ['1.5', '0', 'Use whole numbers'],
    ['1', '-5', 'Use whole numbers'],
    ['0', '1e2', 'Use whole numbers'],
  ])('validates %j hours and %j minutes as %j', (hours, minutes, expectedResult) => {
    const context = { maxMinutes: LOG_MINUTES_RANGE.max, t, formatter };

    expect(validateDurationInput({ hours, minutes }, context)).toBe(expectedResult);
  });
});

it('starts a new log one usual session before now, across midnight too', () => {
  const now = new Date(2027, 3, 13, 0, 15);

  const values = toLogFormValues({
    log: null,
    defaultSubject: buildSubject({ sessionMinutes: 45 }),
    now,
  });

  expect(values).toMatchObject({ date: '2027-04-12', startTime: '23:30' });
});

it.each([
  ['12:00', undefined],
  ['12:01', 'Choose a time that has passed'],
])('at 12:00 validates a start at %s as %j', (startTime, expectedResult) => {
  const values = { date: TODAY, startTime, duration: { hours: '1', minutes: '0' } };

  expect(validateLogForm(values, { now: NOW, t, formatter }).startTime).toBe(expectedResult);
});

describe('findSessionForValues', () => {
  function findSession({ log = null, sessions, logs = [] }) {
    const values = { subjectId: 'maths', date: TODAY, startTime: '10:00' };
    return findSessionForValues(values, { log, sessions, logs });
  }

  it('links the session that starts nearest to the log', () => {
    const sessions = [buildSession({ startTime: '07:00' }), buildSession({ startTime: '11:00' })];

    expect(findSession({ sessions })).toBe(sessions[1]);
  });

  it('links a session that was ticked done, so that its time is not counted twice', () => {
    const session = buildSession({ status: 'done' });

    expect(findSession({ sessions: [session] })).toBe(session);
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

  it('keeps the session of a log whose subject and date are unchanged', () => {
    const sessions = [buildSession({ startTime: '17:00' }), buildSession({ startTime: '10:00' })];
    const log = buildLogAt(TODAY, '09:00', { sessionId: sessions[0].id });

    expect(findSession({ log, sessions })).toBe(sessions[0]);
  });

  it('unlinks a log that moves to another date', () => {
    const session = buildSession({ date: '2027-04-12' });
    const log = buildLogAt('2027-04-12', '17:00', { sessionId: session.id });

    expect(findSession({ log, sessions: [session] })).toBeNull();
  });
});
