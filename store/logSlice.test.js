import { TODAY, buildSession, buildSubject } from '../test/builders/records';
import { buildLogAt } from '../test/builders/timer';
import { createLoadedStore } from '../test/createLoadedStore';

const SESSION = buildSession({ startTime: '09:00', minutes: 30 });
const LOG = buildLogAt(TODAY, '09:00', { sessionId: SESSION.id, minutes: 30 });
const DATA = { subjects: [buildSubject()], sessions: [SESSION] };

it('says when a saved log completes its session', async () => {
  const { store } = await createLoadedStore({ data: DATA });

  store.getState().saveLog(LOG);

  expect(store.getState().toast.message).toBe('Study time saved. That session is done.');
});

it('says when a deleted log reopens its session', async () => {
  const { store } = await createLoadedStore({ data: DATA });
  store.getState().saveLog(LOG);

  store.getState().deleteLog(LOG);

  expect(store.getState().toast.message).toBe(
    'Study time deleted. Its session no longer counts as done.',
  );
});
