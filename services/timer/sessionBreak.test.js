import { TODAY, buildSession } from '../../test/builders/records';
import { toInstant } from '../../utils/times';
import { createSessionBreak, findSessionAfterBreak } from './sessionBreak';

const doneSession = buildSession({ startTime: '17:00', status: 'done' });
const nextSession = buildSession({ subjectId: 'biology', startTime: '17:55' });

function createBreakAt(time, { stoppedSession = doneSession, sessions = [nextSession] } = {}) {
  const data = { sessions, planSettings: { breakMin: 10 } };
  return createSessionBreak(data, stoppedSession, toInstant(TODAY, time));
}

it.each([
  ['the next session’s start', '17:40', '17:55'],
  ['the usual break when that start has passed', '18:00', '18:10'],
  ['the usual break when that session has ended too', '19:00', '19:10'],
  ['the usual break when the learner is hours ahead', '12:00', '12:10'],
])('ends with %s', (_, stopTime, expectedTime) => {
  expect(createBreakAt(stopTime)).toMatchObject({
    sessionId: nextSession.id,
    endsAt: toInstant(TODAY, expectedTime).toISOString(),
  });
});

it('follows extra study when a session starts within the hour', () => {
  expect(createBreakAt('17:30', { stoppedSession: null }).sessionId).toBe(nextSession.id);
});

it.each([{ startTime: '21:00' }, { date: '2027-04-14' }, { status: 'skipped' }])(
  'does not start before a session with %j',
  (overrides) => {
    expect(createBreakAt('17:45', { sessions: [{ ...nextSession, ...overrides }] })).toBeNull();
  },
);

it('does not start while the stopped session is still the next one', () => {
  const stoppedSession = buildSession({ startTime: '17:00' });

  expect(
    createBreakAt('17:20', { stoppedSession, sessions: [stoppedSession, nextSession] }),
  ).toBeNull();
});

it('has no next session on the following morning', () => {
  const data = { sessionBreak: createBreakAt('17:45'), sessions: [nextSession] };

  expect(findSessionAfterBreak(data, toInstant('2027-04-14', '08:00'))).toBeNull();
});

it('has no next session once that has moved to another day', () => {
  const sessions = [{ ...nextSession, date: '2027-04-14' }];
  const data = { sessionBreak: createBreakAt('17:45'), sessions };

  expect(findSessionAfterBreak(data, toInstant(TODAY, '17:50'))).toBeNull();
});
