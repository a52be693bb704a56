import { TODAY, buildSession } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { listOverlaps } from './logConflicts';

const log = buildLogAt(TODAY, '00:15', { sessionId: 'linked', minutes: 30 });

function listOverlappingSubjectIds({ sessions = [], logs = [] }) {
  return listOverlaps(log, { sessions, logs }).map(({ subjectId }) => subjectId);
}

it('finds a log of another subject that runs on from the day before', () => {
  const logs = [buildLogAt('2027-04-12', '23:30', { subjectId: 'biology', minutes: 46 })];

  expect(listOverlappingSubjectIds({ logs })).toEqual(['biology']);
});

it('finds a ticked session', () => {
  const sessions = [buildSession({ startTime: '00:30', status: 'done' })];

  expect(listOverlappingSubjectIds({ sessions })).toEqual(['maths']);
});

it('ignores the ticked session that the log counts toward', () => {
  const sessions = [buildSession({ id: 'linked', startTime: '00:30', status: 'done' })];

  expect(listOverlappingSubjectIds({ sessions })).toEqual([]);
});

it('ignores a ticked session that the log runs on into', () => {
  const sessions = [
    buildSession({ id: 'linked', startTime: '00:15', minutes: 15 }),
    buildSession({ startTime: '00:30', status: 'done' }),
  ];

  expect(listOverlappingSubjectIds({ sessions })).toEqual([]);
});

it('ignores a log that only touches it', () => {
  expect(listOverlappingSubjectIds({ logs: [buildLogAt(TODAY, '00:45')] })).toEqual([]);
});

it('ignores the saved version of the log', () => {
  expect(listOverlappingSubjectIds({ logs: [{ ...log, minutes: 40 }] })).toEqual([]);
});
