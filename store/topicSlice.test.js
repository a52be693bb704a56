import { getSubjectTopics } from '../services/topics/topicQueries';
import { TODAY, buildExam, buildSubject } from '../test/builders/records';
import { buildDailySessions, buildOrderedTopics } from '../test/builders/topics';
import { createLoadedStore } from '../test/createLoadedStore';
import { selectTopicLookup } from './selectTopicLookup';

async function createStoreWith(data) {
  const { store } = await createLoadedStore({
    data: {
      subjects: [buildSubject()],
      exams: [buildExam({ id: 'exam' })],
      topics: buildOrderedTopics([...'ABC']),
      sessions: buildDailySessions(3),
      ...data,
    },
  });
  return store;
}

function listShownTitles(store) {
  const state = store.getState();
  const { getSessionTopics } = selectTopicLookup(state, TODAY);
  return state.sessions.flatMap((session) =>
    getSessionTopics(session).topics.map(({ title }) => title),
  );
}

function listOrderedTitles(store) {
  return getSubjectTopics(store.getState().topics, 'maths').map(({ title }) => title);
}

it('adds topics after the existing ones', async () => {
  const store = await createStoreWith();

  store.getState().addTopics({ subjectId: 'maths', examId: null, titles: ['D', 'E'] });

  expect(listOrderedTitles(store)).toEqual([...'ABCDE']);
});

it('moves a topic past the next one of its own exam', async () => {
  const store = await createStoreWith({
    topics: buildOrderedTopics(['A', { title: 'B', examId: 'exam' }, 'C']),
  });

  store.getState().moveTopic('A', 1);

  expect(listOrderedTitles(store)).toEqual([...'CBA']);
});

describe('deleteTopic', () => {
  const sessions = buildDailySessions(1, { 0: { topicIds: ['B'] } });

  it('returns a session that held only that topic to automatic assignment', async () => {
    const store = await createStoreWith({ sessions });

    store.getState().deleteTopic('B');

    expect(store.getState().sessions[0].topicIds).toBeNull();
  });

  it('is undone together with its sessions', async () => {
    const store = await createStoreWith({ sessions });
    store.getState().deleteTopic('B');

    store.getState().undoLastChange();

    expect(listShownTitles(store)).toEqual(['B']);
  });
});
