import {
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildTimer,
  buildTopic,
} from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { describeSubjectDeletion } from './describeSubjectDeletion';

function describeMathsDeletion(data) {
  return describeSubjectDeletion({ ...buildAppData(data), subjectId: 'maths', t, formatter });
}

it('names the exams, sessions and logged time', () => {
  const message = describeMathsDeletion({
    exams: [buildExam(), buildExam()],
    sessions: [buildSession()],
    logs: [buildLog({ minutes: 45 }), buildLog({ minutes: 30 })],
  });

  expect(message).toBe(
    'Its 2 exams, 1 session and 1 h 15 min of logged study will be removed too.',
  );
});

it('omits what the subject does not have', () => {
  expect(describeMathsDeletion({ exams: [buildExam()] })).toBe('Its 1 exam will be removed too.');
});

it('names the running timer', () => {
  expect(describeMathsDeletion({ timer: buildTimer() })).toContain(
    'Its running timer will be discarded.',
  );
});

it('ignores the records and timer of another subject', () => {
  const message = describeMathsDeletion({
    exams: [buildExam({ subjectId: 'art' })],
    timer: buildTimer({ subjectId: 'art' }),
  });

  expect(message).toBe('It has no exams, sessions or logged study.');
});

it('names the topics', () => {
  expect(describeMathsDeletion({ topics: [buildTopic(), buildTopic()] })).toBe(
    'Its 2 topics will be removed too.',
  );
});
