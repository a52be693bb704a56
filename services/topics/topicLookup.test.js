import { buildAppData, buildExam } from '../../test/builders/records';
import { buildDailySessions, buildOrderedTopics } from '../../test/builders/topics';
import { formatter, t } from '../../test/textContext';
import { createTopicLookup } from './topicLookup';
import { describeTopicProgress, describeTopicReason } from './topicText';

// Saturday, the day of the fifth session.
const TEXT_CONTEXT = { today: '2027-04-17', t, formatter };
const TOPICS = buildOrderedTopics([{ title: 'A', confidence: 'low' }, 'B', 'C']);
const SESSIONS = buildDailySessions(7, {
  0: { status: 'done', topicIds: ['A'], note: 'Page 4' },
  1: { status: 'done', topicIds: ['A'], note: 'Page 9' },
  2: { status: 'done', topicIds: ['B'] },
});
const LOOKUP = createTopicLookup(
  buildAppData({ exams: [buildExam()], topics: TOPICS, sessions: SESSIONS }),
  TEXT_CONTEXT.today,
);

function listFirstTitles(sessions) {
  return sessions.map((session) => LOOKUP.getSessionTopics(session).topics[0].title);
}

it('gives done sessions their stored topics', () => {
  expect(listFirstTitles(SESSIONS.slice(0, 3))).toEqual([...'AAB']);
});

it('gives a missed session the topic that it showed on its day', () => {
  expect(listFirstTitles([SESSIONS[3]])).toEqual(['C']);
});

it('assigns upcoming sessions from the topic of a missed one', () => {
  expect(listFirstTitles(SESSIONS.slice(4))).toEqual([...'CAA']);
});

it('gives a missed session the topics of its final snapshot', () => {
  const topicSnapshot = { topicIds: ['C'], isFinal: true };
  const sessions = buildDailySessions(1, { 0: { topicSnapshot } });
  const lookup = createTopicLookup(buildAppData({ topics: TOPICS, sessions }), TEXT_CONTEXT.today);

  expect(lookup.getSessionTopics(sessions[0]).topics).toEqual([TOPICS[2]]);
});

it('gives a session the latest note of its topic', () => {
  expect(LOOKUP.getSessionTopics(SESSIONS[5]).latestNote).toBe('Page 9');
});

it('gives a session no note of another topic', () => {
  expect(LOOKUP.getSessionTopics(SESSIONS[4]).latestNote).toBeNull();
});

it.each([
  [4, 'New topic'],
  [5, 'Shaky 3 days ago'],
  [6, 'Last review'],
])('gives session %i the reason %j', (index, expected) => {
  expect(describeTopicReason(LOOKUP.getSessionTopics(SESSIONS[index]), TEXT_CONTEXT)).toBe(
    expected,
  );
});

it('gives each topic its done sessions and its next date', () => {
  const texts = TOPICS.map((topic) =>
    describeTopicProgress(LOOKUP.getTopicProgress(topic), TEXT_CONTEXT),
  );

  expect(texts).toEqual(['2 sessions · next tomorrow', '1 session', 'Not studied · next today']);
});
