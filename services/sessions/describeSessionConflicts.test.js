import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildException,
  buildSession,
} from '../../test/builders/records';
import { buildOrderedSubjects } from '../../test/builders/subjects';
import { formatter, t } from '../../test/textContext';
import { toWallClock } from '../../utils/times';
import { describeSessionConflicts } from './describeSessionConflicts';
import { findSessionConflicts } from './findSessionConflicts';

const SUBJECTS = buildOrderedSubjects(['Maths', 'Biology']);

function describeConflicts(session, collections) {
  const conflicts = findSessionConflicts(session, buildAppData(collections), toWallClock(NOW));
  return describeSessionConflicts(conflicts, { date: TODAY, subjects: SUBJECTS, t, formatter });
}

it.each([
  ['Tue 13 Apr is a day off', { availabilityExceptions: [buildException(TODAY)] }],
  [
    'Overlaps Biology, 17:45–18:30',
    { sessions: [buildSession({ subjectId: 'biology', startTime: '17:45' })] },
  ],
  [
    'Overlaps the exam Maths Paper 1 at 17:45',
    { exams: [buildExam({ date: TODAY, startTime: '17:45' })] },
  ],
  [
    'Brings the day to 3 h 5 min, over your 3 h maximum',
    { sessions: [buildSession({ startTime: '19:00', minutes: 135 })] },
  ],
])('says "%s" of a session at 17:00–17:50', (expectedMessage, collections) => {
  const session = buildSession({ startTime: '17:00', minutes: 50 });

  expect(describeConflicts(session, collections)).toEqual([expectedMessage]);
});

it('warns of a time that has passed', () => {
  expect(describeConflicts(buildSession({ startTime: '09:00' }))).toEqual([
    expect.stringMatching(/^This time has passed/),
  ]);
});
