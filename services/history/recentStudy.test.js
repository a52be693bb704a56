import { NOW, TODAY, buildSession, buildSubject } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { toWallClock } from '../../utils/times';
import { listStudyEntries } from '../progress/studiedMinutes';
import { countRecentSessions, listRecentDays } from './recentStudy';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

function listDays({ sessions = [], logs = [] }) {
  return listRecentDays({ subjects, entries: listStudyEntries({ sessions, logs }) }, TODAY);
}

it('counts a ticked session', () => {
  expect(listDays({ sessions: [buildSession({ status: 'done' })] }).at(-1).minutes).toBe(45);
});

it('totals the seven local days that end today', () => {
  const logs = [
    buildLogAt('2027-04-06', '23:59', { minutes: 5 }),
    buildLogAt('2027-04-07', '00:00', { minutes: 10 }),
    buildLogAt('2027-04-12', '23:50', { minutes: 20 }),
    buildLogAt(TODAY, '00:30', { minutes: 40 }),
  ];

  const days = listDays({ logs });

  expect(days.map((day) => day.minutes)).toEqual([10, 0, 0, 0, 0, 20, 40]);
});

it('splits a day by subject, in the order of the subjects', () => {
  const logs = [
    buildLogAt(TODAY, '08:00', { subjectId: 'biology', minutes: 10 }),
    buildLogAt(TODAY, '09:00', { minutes: 20 }),
    buildLogAt(TODAY, '10:00', { subjectId: 'biology', minutes: 30 }),
  ];

  const days = listDays({ logs });

  expect(days.at(-1).subjectRows).toMatchObject([
    { subject: subjects[0], studiedMinutes: 20 },
    { subject: subjects[1], studiedMinutes: 40 },
  ]);
});

it.each([
  ['a done session', { status: 'done' }, { doneCount: 1, dueCount: 1 }],
  ['a missed session', { date: '2027-04-07' }, { doneCount: 0, dueCount: 1 }],
  ['no session later today', { startTime: '17:00' }, { doneCount: 0, dueCount: 0 }],
  ['a skipped session', { date: '2027-04-12', status: 'skipped' }, { doneCount: 0, dueCount: 1 }],
  ['no older session', { date: '2027-04-06', status: 'done' }, { doneCount: 0, dueCount: 0 }],
])('counts %s', (_, overrides, expectedCounts) => {
  expect(countRecentSessions({ sessions: [buildSession(overrides)] }, toWallClock(NOW))).toEqual(
    expectedCounts,
  );
});
