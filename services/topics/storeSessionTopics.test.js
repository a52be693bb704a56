import { NOW, buildAppData, buildExam, buildLog } from '../../test/builders/records';
import { buildDailySessions, buildOrderedTopics } from '../../test/builders/topics';
import { storeSessionTopics } from './storeSessionTopics';

const TWO_DAYS_LATER = new Date(2027, 3, 15, 12);
const TOPICS_IN_PROGRESS = buildOrderedTopics([{ title: 'A', isInProgress: true }, 'B']);

function buildPlan(overridesByIndex, collections) {
  return buildAppData({
    exams: [buildExam()],
    topics: buildOrderedTopics([...'ABC']),
    sessions: buildDailySessions(5, overridesByIndex),
    ...collections,
  });
}

const listStoredIds = ({ sessions }) => sessions.map((session) => session.topicIds);

it('stores the topics of the requested session only', () => {
  const result = storeSessionTopics(buildPlan(), ['day1'], NOW);

  expect(listStoredIds(result)).toEqual([null, ['B'], null, null, null]);
});

it('stores on a past session the topic that a missed one had passed to it', () => {
  const result = storeSessionTopics(buildPlan(), ['day1'], TWO_DAYS_LATER);

  expect(listStoredIds(result)[1]).toEqual(['A']);
});

it('ends the carrying on of a stored topic', () => {
  const plan = buildPlan({}, { topics: TOPICS_IN_PROGRESS });

  expect(storeSessionTopics(plan, ['day0'], NOW).topics[0].isInProgress).toBe(false);
});

it('keeps the carrying on that was asked for after the same session', () => {
  const logs = [buildLog({ sessionId: 'day0' })];
  const plan = buildPlan({ 0: { topicIds: ['A'] } }, { topics: TOPICS_IN_PROGRESS, logs });

  expect(storeSessionTopics(plan, ['day0'], NOW).topics[0].isInProgress).toBe(true);
});

it('keeps the identity of the sessions of a subject without topics', () => {
  const plan = buildPlan({}, { topics: [] });

  expect(storeSessionTopics(plan, ['day0'], NOW).sessions).toBe(plan.sessions);
});
