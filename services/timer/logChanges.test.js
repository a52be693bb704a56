import { buildLog, buildSession } from '../../test/builders/records';
import { removeLog, upsertLog } from './logChanges';

function buildLoggedSession({ status, loggedMinutes }) {
  const session = buildSession({ minutes: 30, status });
  const log = buildLog({ sessionId: session.id, minutes: loggedMinutes });
  return { log, data: { sessions: [session], logs: [log] } };
}

it('marks a session done when a correction completes it', () => {
  const { log, data } = buildLoggedSession({ status: 'planned', loggedMinutes: 10 });

  const result = upsertLog(data, { ...log, minutes: 24 });

  expect(result).toMatchObject({ sessions: [{ status: 'done' }], newStatus: 'done' });
});

it('reopens a session when a correction leaves it incomplete', () => {
  const { log, data } = buildLoggedSession({ status: 'done', loggedMinutes: 30 });

  const result = upsertLog(data, { ...log, minutes: 10 });

  expect(result).toMatchObject({ sessions: [{ status: 'planned' }], newStatus: 'planned' });
});

it('reopens a session when its log moves to another subject', () => {
  const { log, data } = buildLoggedSession({ status: 'done', loggedMinutes: 30 });

  const { sessions } = upsertLog(data, { ...log, subjectId: 'biology', sessionId: null });

  expect(sessions[0].status).toBe('planned');
});

it('reopens a session when the log that completed it is removed', () => {
  const { log, data } = buildLoggedSession({ status: 'done', loggedMinutes: 30 });

  expect(removeLog(data, log)).toMatchObject({ logs: [], sessions: [{ status: 'planned' }] });
});

it('keeps a session that was ticked done when its short log is removed', () => {
  const { log, data } = buildLoggedSession({ status: 'done', loggedMinutes: 10 });

  expect(removeLog(data, log).sessions).toBe(data.sessions);
});

it('keeps a skipped session when its log is saved with no more time', () => {
  const { log, data } = buildLoggedSession({ status: 'skipped', loggedMinutes: 30 });

  expect(upsertLog(data, { ...log, minutes: 28 }).sessions).toBe(data.sessions);
});
