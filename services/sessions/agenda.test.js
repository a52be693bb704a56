import { TODAY, buildExam, buildException, buildSession } from '../../test/builders/records';
import { buildAgendaItems, listEarlierDates, listUpcomingDates, summarizeSessions } from './agenda';

const RECORDS = ['2027-04-20', '2027-04-01', '2027-04-14', '2027-04-12', '2027-04-14'].map((date) =>
  buildSession({ date }),
);

it('sorts an exam among the sessions by its start time', () => {
  const morningSession = buildSession({ startTime: '08:00' });
  const eveningSession = buildSession({ startTime: '17:00' });
  const exam = buildExam({ date: TODAY, startTime: '13:30' });

  const [, ...rows] = buildAgendaItems({
    dates: [TODAY],
    sessions: [eveningSession, morningSession],
    exams: [exam],
  });

  expect(rows.map((row) => row.record)).toEqual([morningSession, exam, eveningSession]);
});

it('gives a day without sessions a free-day row', () => {
  const items = buildAgendaItems({ dates: [TODAY], sessions: [], exams: [] });

  expect(items.map((item) => item.type)).toEqual(['header', 'freeDay']);
});

it('sorts busy time among the sessions by its start time', () => {
  const exceptions = [buildException(TODAY, { startTime: '09:00', endTime: '16:00' })];

  const items = buildAgendaItems({ dates: [TODAY], sessions: [buildSession()], exceptions });

  expect(items.map((item) => item.type)).toEqual(['header', 'busy', 'session']);
});

it('marks a day off that still has a session', () => {
  const exceptions = [buildException(TODAY)];

  const items = buildAgendaItems({ dates: [TODAY], sessions: [buildSession()], exceptions });

  expect(items.at(-1)).toMatchObject({ type: 'freeDay', isDayOff: true });
});

it('includes the days off of the coming week in the upcoming dates', () => {
  const exceptions = [buildException('2027-04-20'), buildException('2027-04-21')];

  expect(listUpcomingDates([], TODAY, exceptions)).toEqual([TODAY, '2027-04-20']);
});

it('leaves skipped sessions out of the totals of a day', () => {
  const summary = summarizeSessions([
    buildSession({ minutes: 30, status: 'done' }),
    buildSession({ minutes: 45, status: 'planned' }),
    buildSession({ minutes: 60, status: 'skipped' }),
  ]);

  expect(summary).toEqual({
    sessionCount: 2,
    doneCount: 1,
    skippedCount: 1,
    totalMinutes: 75,
    remainingMinutes: 45,
  });
});

it('starts the upcoming dates at today even when it has no record', () => {
  expect(listUpcomingDates(RECORDS, TODAY)).toEqual([TODAY, '2027-04-14', '2027-04-20']);
});

it('lists the earlier dates most recent first', () => {
  expect(listEarlierDates(RECORDS, TODAY)).toEqual(['2027-04-12', '2027-04-01']);
});
