import { TODAY, buildSession, buildSubject } from '../test/builders/records';
import { buildLogAt } from '../test/builders/timer';
import { createLoadedStore } from '../test/createLoadedStore';
import { sumMinutes } from '../utils/records';
import { selectStudyEntries } from './selectSeasonRecords';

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

describe('a log that runs on into the next session', () => {
  const nextSession = buildSession({ startTime: '09:40', minutes: 30 });
  const data = { ...DATA, sessions: [SESSION, nextSession] };
  const longLog = { ...LOG, minutes: 70 };

  it('completes both sessions', async () => {
    const { store } = await createLoadedStore({ data });

    store.getState().saveLog(longLog);

    expect(store.getState().toast.message).toBe('Study time saved. 2 sessions are done.');
  });

  it('is not counted again by a tick on that session', async () => {
    const { store } = await createLoadedStore({ data });
    store.getState().setSessionDone(nextSession.id, true);

    store.getState().saveLog(longLog);

    expect(sumMinutes(selectStudyEntries(store.getState()))).toBe(70);
  });

  it('replaces its shorter version', async () => {
    const { store } = await createLoadedStore({ data });
    store.getState().saveLog(LOG);

    store.getState().saveLog(longLog);

    expect(store.getState().logs).toMatchObject([LOG, { sessionId: nextSession.id, minutes: 40 }]);
  });
});
