import { buildSession, buildSubject } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { listStudyEntries } from '../progress/studiedMinutes';
import { findWeekIndex, listSeasonWeeks } from './listSeasonWeeks';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];

function listWeeks({ sessions = [], logs = [], firstWeekday = 1 }) {
  const entries = listStudyEntries({ sessions, logs });
  return listSeasonWeeks({ subjects, countedSessions: sessions, entries }, firstWeekday);
}

it('is empty with no sessions or logs', () => {
  expect(listWeeks({})).toEqual([]);
});

it('lists every week from the first record to the last, across daylight saving', () => {
  const sessions = [buildSession({ date: '2027-04-05' })];
  const logs = [buildLogAt('2027-03-21', '23:30', { minutes: 20 })];

  expect(listWeeks({ sessions, logs })).toMatchObject([
    { startDate: '2027-03-15', endDate: '2027-03-21', studiedMinutes: 20, plannedMinutes: 0 },
    { startDate: '2027-03-22', subjectRows: [] },
    { startDate: '2027-03-29', subjectRows: [] },
    { startDate: '2027-04-05', studiedMinutes: 0, plannedMinutes: 45 },
  ]);
});

it('splits a week by subject', () => {
  const sessions = [buildSession({ subjectId: 'biology' }), buildSession({ status: 'done' })];

  expect(listWeeks({ sessions })[0].subjectRows).toMatchObject([
    { subject: subjects[0], studiedMinutes: 45, plannedMinutes: 45 },
    { subject: subjects[1], studiedMinutes: 0, plannedMinutes: 45 },
  ]);
});

it('starts a week on firstWeekday', () => {
  expect(listWeeks({ sessions: [buildSession()], firstWeekday: 7 })[0].startDate).toBe(
    '2027-04-11',
  );
});

it.each([
  ['2027-01-01', 0],
  ['2027-04-19', 1],
  ['2027-12-01', 2],
])('finds the week nearest %s at index %i', (date, expectedIndex) => {
  const weeks = listWeeks({ sessions: [buildSession(), buildSession({ date: '2027-04-27' })] });

  expect(findWeekIndex(weeks, date)).toBe(expectedIndex);
});
