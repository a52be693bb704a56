import {
  TODAY,
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildTopic,
} from '../test/builders/records';
import { selectTopicLookup } from './selectTopicLookup';

const TOPICS = ['Algebra', 'Vectors'].map((title, sortIndex) => buildTopic({ title, sortIndex }));
const [FIRST_SESSION, SECOND_SESSION] = ['2027-04-14', '2027-04-15'].map((date) =>
  buildSession({ date }),
);
const DATA = buildAppData({ topics: TOPICS, sessions: [FIRST_SESSION, SECOND_SESSION] });

function getSecondSessionTopics(changes, today = TODAY) {
  return selectTopicLookup({ ...DATA, ...changes }, today).getSessionTopics(SECOND_SESSION);
}

it('returns the same object after a change to another subject', () => {
  const sessionTopics = getSecondSessionTopics();
  const sessions = [...DATA.sessions, buildSession({ subjectId: 'biology' })];

  expect(getSecondSessionTopics({ sessions })).toBe(sessionTopics);
});

it.each([
  ['topics', { topics: [TOPICS[0]] }, TODAY, [TOPICS[0]]],
  ['sessions', { sessions: [SECOND_SESSION] }, TODAY, [TOPICS[0]]],
  ['exams', { exams: [buildExam({ date: SECOND_SESSION.date })] }, TODAY, []],
  ['today', {}, SECOND_SESSION.date, [TOPICS[0]]],
])('assigns a subject again after a change of %s', (_name, changes, today, expectedTopics) => {
  getSecondSessionTopics();

  expect(getSecondSessionTopics(changes, today).topics).toEqual(expectedTopics);
});

it('assigns a subject again once one of its sessions has a log', () => {
  const changes = {
    topics: [{ ...TOPICS[0], isInProgress: true }, TOPICS[1]],
    sessions: [{ ...FIRST_SESSION, topicIds: [TOPICS[0].id] }, SECOND_SESSION],
  };
  getSecondSessionTopics(changes);
  const logs = [buildLog({ sessionId: FIRST_SESSION.id })];

  expect(getSecondSessionTopics({ ...changes, logs }).reason).toBe('carryOn');
});
