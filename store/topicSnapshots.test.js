import fc from 'fast-check';

import { assignTopics } from '../services/topics/assignTopics';
import { TODAY, buildSession, buildSubject } from '../test/builders/records';
import { buildDailySessions, buildExamIn, buildOrderedTopics } from '../test/builders/topics';
import { createLoadedStore } from '../test/createLoadedStore';
import { addDaysToDate } from '../utils/dates';
import { findById, upsertRecord } from '../utils/records';

const EVENING = new Date(2027, 3, 13, 21);
const TWO_DAYS_LATER = new Date(2027, 3, 15, 12);

/** Today has the sessions "first" (14:00) and "day0" (17:00); each later day has one. */
function buildSessions(dayCount) {
  return [buildSession({ id: 'first', startTime: '14:00' }), ...buildDailySessions(dayCount)];
}

async function createStoreWith(data) {
  const { store } = await createLoadedStore({
    data: {
      subjects: [buildSubject()],
      exams: [buildExamIn(30)],
      topics: buildOrderedTopics([...'ABC']),
      sessions: buildSessions(3),
      ...data,
    },
  });
  return store;
}

/** Returns the joined titles of the topics that a session has stored or is assigned. */
function getTitles(store, sessionId) {
  const state = store.getState();
  const topicIds =
    assignTopics({ ...state, now: new Date() }).get(sessionId) ??
    findById(state.sessions, sessionId).topicIds;
  return (topicIds ?? []).map((id) => findById(state.topics, id).title).join('');
}

const listTodayTitles = (store) => [getTitles(store, 'first'), getTitles(store, 'day0')];

function addTopics(store, titles) {
  store.getState().addTopics({ subjectId: 'maths', examId: null, titles });
}

function updateSession(store, sessionId, changes) {
  const { sessions, commitChanges } = store.getState();
  const session = { ...findById(sessions, sessionId), ...changes };
  commitChanges({ sessions: upsertRecord(sessions, session) });
}

describe('today’s sessions', () => {
  it('keep their topics through any ratings, reorders, timers and ticks', async () => {
    const topicId = fc.constantFrom(...'ABC');
    const sessionId = fc.constantFrom('first', 'day0', 'day1');
    const confidence = fc.constantFrom('low', 'medium', 'high', null);
    const action = fc.oneof(
      fc.tuple(fc.constant('updateTopic'), topicId, fc.record({ confidence })),
      fc.tuple(fc.constant('moveTopic'), topicId, fc.constantFrom(-1, 1)),
      fc.tuple(fc.constant('setSessionDone'), sessionId, fc.boolean()),
      fc.tuple(
        fc.constant('startTimer'),
        fc.record({ subjectId: fc.constant('maths'), sessionId }),
      ),
    );
    const property = fc.asyncProperty(
      fc.subarray([...'ABC']),
      fc.array(action, { minLength: 1 }),
      async (studiedIds, actions) => {
        const doneSession = buildSession({
          date: '2027-04-01',
          status: 'done',
          topicIds: studiedIds,
        });
        const store = await createStoreWith({ sessions: [doneSession, ...buildSessions(3)] });
        const expected = listTodayTitles(store);

        for (const [name, ...parameters] of actions) store.getState()[name](...parameters);

        expect(listTodayTitles(store)).toEqual(expected);
      },
    );

    await fc.assert(property, { seed: 20270413, numRuns: 60 });
  });

  it('keep their topics when more are added, which follow tomorrow', async () => {
    const store = await createStoreWith({ topics: buildOrderedTopics(['A']) });

    addTopics(store, ['B']);

    expect([...listTodayTitles(store), getTitles(store, 'day1')]).toEqual([...'AAB']);
  });

  it('take the first topics of their subject', async () => {
    const store = await createStoreWith({ topics: [] });

    addTopics(store, [...'AB']);

    expect(listTodayTitles(store)).toEqual([...'AB']);
  });

  it('also share the added topics that no later session can cover', async () => {
    const store = await createStoreWith({ exams: [buildExamIn(1)] });

    addTopics(store, [...'DE']);

    expect(listTodayTitles(store)).toEqual(['ABD', 'CE']);
  });

  it('also take a topic that is carried on', async () => {
    const store = await createStoreWith();
    store.getState().setSessionDone('first', true);

    store.getState().updateTopic('A', { isInProgress: true });

    expect(listTodayTitles(store)).toEqual(['A', 'BA']);
  });

  it('replace a deleted topic', async () => {
    const store = await createStoreWith();

    store.getState().deleteTopic('A');

    expect(listTodayTitles(store)).toEqual([...'CB']);
  });

  it('replace a topic that is moved to a past exam', async () => {
    const store = await createStoreWith({
      exams: [buildExamIn(-1, { id: 'past' }), buildExamIn(30)],
    });

    store.getState().updateTopic('A', { examId: 'past' });

    expect(listTodayTitles(store)).toEqual([...'CB']);
  });

  it('are assigned again on another date', async () => {
    const store = await createStoreWith();
    store.getState().updateTopic('C', { confidence: 'low' });

    updateSession(store, 'first', { date: addDaysToDate(TODAY, 9) });

    expect(getTitles(store, 'first')).toBe('C');
  });
});

describe.each([
  ['that evening', EVENING],
  ['two days later', TWO_DAYS_LATER],
])('a session ticked %s', (_, now) => {
  it('stores what it showed, although the list was reordered since', async () => {
    const store = await createStoreWith();
    jest.setSystemTime(now);
    store.getState().moveTopic('A', 1);

    store.getState().setSessionDone('first', true);

    expect(getTitles(store, 'first')).toBe('A');
  });

  it('stores what it showed, although a later session has taken that topic', async () => {
    const store = await createStoreWith();
    jest.setSystemTime(now);
    updateSession(store, 'day2', { topicIds: ['A'] });

    store.getState().setSessionDone('first', true);

    expect(getTitles(store, 'first')).toBe('A');
  });

  it('stores no topic that was deleted since', async () => {
    const store = await createStoreWith();
    jest.setSystemTime(now);
    store.getState().deleteTopic('A');

    store.getState().setSessionDone('first', true);

    expect(getTitles(store, 'first')).toBe('');
  });

  it('stores no topic that was added since', async () => {
    const store = await createStoreWith({ topics: [] });
    jest.setSystemTime(now);
    addTopics(store, ['A']);

    store.getState().setSessionDone('first', true);

    expect(getTitles(store, 'first')).toBe('');
  });
});

it('stores what each missed session showed when several are marked done together', async () => {
  const store = await createStoreWith({ sessions: buildSessions(4) });
  const missedIds = ['first', 'day0', 'day1'];
  jest.setSystemTime(TWO_DAYS_LATER);

  store.getState().markMissedSessions(missedIds, 'done');

  expect(missedIds.map((id) => getTitles(store, id))).toEqual([...'ABA']);
});

it('gives topics to an ended session without any that is moved to later today', async () => {
  const store = await createStoreWith({ topics: [] });
  jest.setSystemTime(EVENING);
  addTopics(store, ['A']);

  updateSession(store, 'first', { startTime: '21:30' });

  expect(getTitles(store, 'first')).toBe('A');
});
