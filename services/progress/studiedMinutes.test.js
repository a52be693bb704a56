import { buildLog, buildSession } from '../../test/builders/records';
import { sumMinutes } from '../../utils/records';
import { listStudyEntries } from './studiedMinutes';

function getStudiedMinutes(sessionOverrides, loggedMinutes) {
  const session = buildSession({ minutes: 45, ...sessionOverrides });
  const logs = loggedMinutes.map((minutes) => buildLog({ sessionId: session.id, minutes }));
  return sumMinutes(listStudyEntries({ sessions: [session], logs }));
}

it.each([
  ['a ticked session with shorter logs as its length', 'done', 'manual', [10], 45],
  ['a ticked session with longer logs as its logs', 'done', 'manual', [30, 20], 50],
  ['a session completed by logs as its logs', 'done', 'logs', [38], 38],
  ['a done session with no log as its length', 'done', 'logs', [], 45],
  ['a planned session as its logs', 'planned', null, [10], 10],
  ['a skipped session as its logs', 'skipped', null, [10], 10],
  ['a done session with no source and logs of 80% as its logs', 'done', undefined, [36], 36],
  ['a done session with no source and shorter logs as its length', 'done', undefined, [35], 45],
])('counts %s', (_description, status, completionSource, loggedMinutes, expectedMinutes) => {
  expect(getStudiedMinutes({ status, completionSource }, loggedMinutes)).toBe(expectedMinutes);
});

it('counts a log on its local date, from the start of the season', () => {
  const logs = [
    buildLog({ startedAt: '2027-04-11T22:30:00.000Z', minutes: 10 }),
    buildLog({ startedAt: '2027-04-11T23:30:00.000Z', minutes: 20 }),
  ];

  const entries = listStudyEntries({ sessions: [], logs, seasonStart: '2027-04-12' });

  expect(sumMinutes(entries)).toBe(20);
});

it('omits a session ticked before the season', () => {
  const sessions = [buildSession({ date: '2027-04-11', status: 'done' })];

  const entries = listStudyEntries({ sessions, logs: [], seasonStart: '2027-04-12' });

  expect(entries).toEqual([]);
});
