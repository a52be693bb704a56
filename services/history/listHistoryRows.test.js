import { TODAY } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { listHistoryRows } from './logHistory';

it('lists each day’s total and then its logs, newest first', () => {
  const yesterdayLog = buildLogAt('2027-04-12', '17:00', { minutes: 45 });
  const earlierLog = buildLogAt(TODAY, '00:10', { minutes: 10 });
  const laterLog = buildLogAt(TODAY, '09:00', { minutes: 20 });

  expect(listHistoryRows([earlierLog, yesterdayLog, laterLog])).toMatchObject([
    { type: 'heading', date: TODAY, minutes: 30 },
    { log: laterLog, isFirst: true, isLast: false },
    { log: earlierLog, isFirst: false, isLast: true },
    { type: 'heading', date: '2027-04-12', minutes: 45 },
    { log: yesterdayLog, isFirst: true, isLast: true },
  ]);
});
