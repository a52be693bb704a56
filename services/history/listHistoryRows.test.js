import { TODAY, buildSession } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { listStudyEntries } from '../progress/studiedMinutes';
import { listHistoryRows } from './listHistoryRows';

function listRows(data, maxDayCount) {
  return listHistoryRows(listStudyEntries(data), maxDayCount);
}

it('lists each day’s total and then its logs, newest first', () => {
  const yesterdayLog = buildLogAt('2027-04-12', '17:00', { minutes: 45 });
  const earlierLog = buildLogAt(TODAY, '00:10', { minutes: 10 });
  const laterLog = buildLogAt(TODAY, '09:00', { minutes: 20 });

  const rows = listRows({ sessions: [], logs: [earlierLog, yesterdayLog, laterLog] });

  expect(rows).toMatchObject([
    { type: 'heading', date: TODAY, minutes: 30 },
    { entry: { log: laterLog }, isFirst: true, isLast: false },
    { entry: { log: earlierLog }, isFirst: false, isLast: true },
    { type: 'heading', date: '2027-04-12', minutes: 45 },
    { entry: { log: yesterdayLog }, isFirst: true, isLast: true },
  ]);
});

it('lists a ticked session with the minutes that its logs do not cover', () => {
  const session = buildSession({ startTime: '10:00', minutes: 45, status: 'done' });
  const log = buildLogAt(TODAY, '09:00', { sessionId: session.id, minutes: 10 });

  expect(listRows({ sessions: [session], logs: [log] })).toMatchObject([
    { type: 'heading', minutes: 45 },
    { entry: { session, minutes: 35 } },
    { entry: { log, minutes: 10 } },
  ]);
});

it('omits a ticked session that its logs cover', () => {
  const session = buildSession({ minutes: 45, status: 'done' });
  const log = buildLogAt(TODAY, '09:00', { sessionId: session.id, minutes: 45 });

  expect(listRows({ sessions: [session], logs: [log] })).toMatchObject([
    { type: 'heading' },
    { entry: { log } },
  ]);
});

it('lists only the latest maxDayCount days', () => {
  const logs = [buildLogAt(TODAY, '09:00'), buildLogAt('2027-04-12', '09:00')];

  expect(listRows({ sessions: [], logs }, 1).map(({ key }) => key)).toEqual([TODAY, logs[0].id]);
});
