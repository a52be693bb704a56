import { TODAY } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { listOverlappingLogs } from './logConflicts';

const log = buildLogAt(TODAY, '00:15', { minutes: 30 });

it('finds a log of another subject that runs on from the day before', () => {
  const otherLog = buildLogAt('2027-04-12', '23:30', { subjectId: 'biology', minutes: 46 });

  expect(listOverlappingLogs(log, [otherLog])).toEqual([otherLog]);
});

it('ignores a log that only touches it', () => {
  expect(listOverlappingLogs(log, [buildLogAt(TODAY, '00:45')])).toEqual([]);
});

it('ignores the saved version of the log', () => {
  expect(listOverlappingLogs({ ...log, minutes: 40 }, [log])).toEqual([]);
});
