import { buildException, buildSession } from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';

const CONTENT = { note: 'Bring the formula sheet', topicIds: ['algebra'] };

/** Takes the day of the first of `sessions` off, and returns the new sessions that have a note. */
function listNotedSessions(sessions) {
  const availabilityExceptions = [buildException(sessions[0].date)];
  const { newSessions } = generateTestPlan({ sessions, availabilityExceptions });
  return newSessions.filter((session) => session.note);
}

it('moves the note and topics of a replaced session to the next one of its subject', () => {
  const sessions = [buildSession({ date: '2027-04-14', ...CONTENT })];

  expect(listNotedSessions(sessions)).toMatchObject([{ date: '2027-04-15', ...CONTENT }]);
});

it('moves the note and topics to the last session when there is no later one', () => {
  const sessions = [buildSession({ date: '2027-04-26', ...CONTENT })];

  expect(listNotedSessions(sessions)).toMatchObject([{ date: '2027-04-23', ...CONTENT }]);
});

it('does not overwrite the note of an unchanged session', () => {
  const unchangedSession = buildSession({ date: '2027-04-15', note: 'Past paper' });
  const sessions = [buildSession({ date: '2027-04-14', ...CONTENT }), unchangedSession];

  expect(listNotedSessions(sessions)).toMatchObject([unchangedSession, CONTENT]);
});
