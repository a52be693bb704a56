import { TODAY, buildExam, buildSession, buildSubject, buildTopic } from '../test/builders/records';
import { buildLogAt } from '../test/builders/timer';
import { createLoadedStore } from '../test/createLoadedStore';
import { formatter } from '../test/textContext';
import { sumMinutes } from '../utils/records';
import { selectSeasonRecords } from './selectSeasonRecords';

const subjects = [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })];
const session = buildSession({ startTime: '09:00', minutes: 45 });

function buildSessionLog(minutes, overrides) {
  return buildLogAt(TODAY, '09:00', { id: 'log', sessionId: session.id, minutes, ...overrides });
}

/** Returns the store's actions, and helpers for its one session. */
async function loadStore(data) {
  const { store } = await createLoadedStore({ data: { subjects, sessions: [session], ...data } });
  const getSession = () => store.getState().sessions[0];
  return {
    ...store.getState(),
    getState: store.getState,
    getSession,
    editSession: (changes) =>
      store.getState().saveSession({ ...getSession(), ...changes }, formatter),
    getStudiedMinutes: () => sumMinutes(selectSeasonRecords(store.getState()).entries),
  };
}

describe('a session ticked by hand', () => {
  async function loadTickedSession(data) {
    const app = await loadStore(data);
    app.setSessionDone(session.id, true);
    return app;
  }

  it('stays done when its log moves to another subject', async () => {
    const { saveLog, getSession } = await loadTickedSession();
    saveLog(buildSessionLog(45));

    saveLog(buildSessionLog(45, { subjectId: 'biology', sessionId: null }));

    expect(getSession()).toMatchObject({ status: 'done', completionSource: 'manual' });
  });

  it('keeps its full credit after a short log', async () => {
    const { saveLog, getStudiedMinutes } = await loadTickedSession();

    saveLog(buildSessionLog(10));

    expect(getStudiedMinutes()).toBe(45);
  });

  it('counts once with extra study of its subject at the same time', async () => {
    const { getStudiedMinutes } = await loadTickedSession({
      logs: [buildSessionLog(40, { sessionId: null })],
    });

    expect(getStudiedMinutes()).toBe(45);
  });

  it('counts in addition to extra study at another time', async () => {
    const { getStudiedMinutes } = await loadTickedSession({
      logs: [buildLogAt(TODAY, '09:45', { minutes: 40 })],
    });

    expect(getStudiedMinutes()).toBe(85);
  });

  it.each(['planned', 'skipped'])('is %s again when it is unticked', async (status) => {
    const { setSessionDone, getSession } = await loadTickedSession({
      sessions: [{ ...session, status }],
    });

    setSessionDone(session.id, false);

    expect(getSession()).toEqual({ ...session, status });
  });

  it('takes the editor’s Planned although it had been skipped', async () => {
    const { editSession, getSession } = await loadTickedSession({
      sessions: [{ ...session, status: 'skipped' }],
    });

    editSession({ status: 'planned' });

    expect(getSession()).toEqual(session);
  });
});

describe('a session completed by its log', () => {
  async function loadLoggedSession() {
    const app = await loadStore();
    app.saveLog(buildSessionLog(36));
    return app;
  }

  it('has the completionSource "logs"', async () => {
    const { getSession } = await loadLoggedSession();

    expect(getSession()).toMatchObject({ status: 'done', completionSource: 'logs' });
  });

  it.each([
    ['the log is shortened', ({ saveLog }) => saveLog(buildSessionLog(35))],
    ['the log is unlinked', ({ saveLog }) => saveLog(buildSessionLog(36, { sessionId: null }))],
    ['the log is deleted', ({ deleteLog }) => deleteLog(buildSessionLog(36))],
    ['it is lengthened', ({ editSession }) => editSession({ minutes: 60 })],
    ['it is unticked', ({ setSessionDone }) => setSessionDone(session.id, false)],
  ])('reopens when %s', async (_, applyChange) => {
    const app = await loadLoggedSession();

    applyChange(app);

    expect(app.getSession()).toMatchObject({ status: 'planned', completionSource: null });
  });

  it('moves its log to its new subject', async () => {
    const { editSession, getState } = await loadLoggedSession();

    editSession({ subjectId: 'biology' });

    expect(selectSeasonRecords(getState()).entries).toMatchObject([
      { subjectId: 'biology', minutes: 36 },
    ]);
  });

  it('leaves its log as extra study when it is deleted', async () => {
    const { deleteSession, getState } = await loadLoggedSession();

    deleteSession(session.id);

    expect(getState().logs).toEqual([buildSessionLog(36, { sessionId: null })]);
  });
});

describe('a session with 30 of 45 minutes logged', () => {
  const logs = [buildSessionLog(30)];

  it('is done once it is shortened to 30', async () => {
    const { editSession, getSession } = await loadStore({ logs });

    editSession({ minutes: 30 });

    expect(getSession().status).toBe('done');
  });

  it('leaves the log with its subject when it is given another', async () => {
    const { editSession, getState } = await loadStore({ logs });

    editSession({ subjectId: 'biology' });

    expect(getState().logs).toEqual([buildSessionLog(30, { sessionId: null })]);
  });
});

it('moves the completion with a log that moves to another session', async () => {
  const otherSession = buildSession({ startTime: '08:00' });
  const { saveLog, getState } = await loadStore({ sessions: [session, otherSession] });
  saveLog(buildSessionLog(45));

  saveLog(buildSessionLog(45, { sessionId: otherSession.id }));

  expect(getState().sessions).toMatchObject([{ status: 'planned' }, { status: 'done' }]);
});

it('keeps a session skipped when its log is saved with no more time', async () => {
  const { saveLog, getSession } = await loadStore({
    sessions: [{ ...session, status: 'skipped' }],
    logs: [buildSessionLog(45)],
  });

  saveLog(buildSessionLog(40));

  expect(getSession().status).toBe('skipped');
});

it('suggests Skipped in the toast of a deleted session', async () => {
  const { deleteSession, getState } = await loadStore({
    sessions: [{ ...session, startTime: '17:00' }],
  });

  deleteSession(session.id);

  expect(getState().toast.message).toContain(
    'Regenerating may refill this time; Skipped keeps it free',
  );
});

describe('a session with topics', () => {
  const data = { exams: [buildExam()], topics: [buildTopic({ id: 'algebra' })] };

  it.each([
    ['ticked', ({ setSessionDone }) => setSessionDone(session.id, true)],
    ['marked done in its editor', ({ editSession }) => editSession({ status: 'done' })],
    [
      'marked done while missed',
      ({ markMissedSessions }) => markMissedSessions([session.id], 'done'),
    ],
    ['logged', ({ saveLog }) => saveLog(buildSessionLog(10))],
    ['timed', ({ startTimer }) => startTimer({ subjectId: 'maths', sessionId: session.id })],
  ])('stores them when it is %s', async (_, applyChange) => {
    const app = await loadStore(data);

    applyChange(app);

    expect(app.getSession().topicIds).toEqual(['algebra']);
  });

  it.each([
    ['unticked', ({ setSessionDone }) => setSessionDone(session.id, false)],
    ['given another subject', ({ editSession }) => editSession({ subjectId: 'biology' })],
  ])('releases them when it is %s', async (_, applyChange) => {
    const app = await loadStore(data);
    app.setSessionDone(session.id, true);

    applyChange(app);

    expect(app.getSession().topicIds).toBeNull();
  });

  it('offers "How did it go?" from the toast of a tick', async () => {
    const { setSessionDone, getState } = await loadStore(data);
    setSessionDone(session.id, true);

    getState().toast.action.onPress();

    expect(getState().sessionReviewRequest).toMatchObject({ topics: data.topics });
  });
});
