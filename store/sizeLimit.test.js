import { MAX_NOTE_LENGTH, MAX_SESSION_COUNT } from '../services/limits';
import { TODAY, buildSession, buildSubject } from '../test/builders/records';
import { VERSION_1_DATA, createVersion1Storage } from '../test/builders/version1';
import { createLoadedStore } from '../test/createLoadedStore';
import { addDaysToDate } from '../utils/dates';
import { createId } from '../utils/records';

const SESSIONS_PER_DAY = 16;

describe('with the most sessions of format version 1', () => {
  // Once ticked, a skipped session is the largest record without topics or a note.
  async function loadSkippedSessions() {
    const subject = { ...VERSION_1_DATA.subjects[0], id: createId(), sortIndex: 2 };
    const sessions = Array.from({ length: MAX_SESSION_COUNT }, (_, index) => ({
      ...VERSION_1_DATA.sessions[0],
      id: createId(),
      subjectId: subject.id,
      date: addDaysToDate(TODAY, -Math.ceil(index / SESSIONS_PER_DAY)),
      minutes: 120,
      status: 'skipped',
    }));
    const subjects = [...VERSION_1_DATA.subjects, subject];
    const storage = createVersion1Storage({ ...VERSION_1_DATA, subjects, sessions });
    return (await createLoadedStore({ storage })).store.getState;
  }

  function tickEverySession({ sessions, markMissedSessions }) {
    const sessionIds = sessions.map(({ id }) => id);
    markMissedSessions(sessionIds, 'done');
  }

  it('ticks every session', async () => {
    const getState = await loadSkippedSessions();

    tickEverySession(getState());

    expect(getState().sessions.every(({ status }) => status === 'done')).toBe(true);
  });

  it('regenerates once every session is ticked', async () => {
    const getState = await loadSkippedSessions();
    tickEverySession(getState());

    expect(getState().replan({}).limit.code).toBe('sessionCount');
  });
});

it('deletes a session from a collection that stays above the size limit', async () => {
  const note = '📚'.repeat(MAX_NOTE_LENGTH);
  const sessions = Array.from({ length: 2050 }, () => buildSession({ note }));
  const { store } = await createLoadedStore({ data: { subjects: [buildSubject()], sessions } });

  store.getState().deleteSession(sessions[0].id);

  expect(store.getState().sessions).toHaveLength(sessions.length - 1);
});
