import {
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
} from '../test/builders/records';
import { buildOrderedSubjects, listNames } from '../test/builders/subjects';
import { createLoadedStore } from '../test/createLoadedStore';

const SUBJECTS = buildOrderedSubjects(['Maths', 'Art']);

async function createStoreWith(data) {
  const { store } = await createLoadedStore({ data: { subjects: SUBJECTS, ...data } });
  return store;
}

describe('saveSubject', () => {
  it('trims the name', async () => {
    const store = await createStoreWith({ subjects: [] });

    store.getState().saveSubject(buildSubject({ name: '  Music ' }));

    expect(listNames(store.getState().subjects)).toEqual(['Music']);
  });
});

describe('deleteSubject', () => {
  const MATHS_RECORDS = {
    exams: [buildExam()],
    sessions: [buildSession()],
    logs: [buildLog()],
    timer: buildTimer(),
  };

  it('removes its exams, sessions, logs and timer', async () => {
    const store = await createStoreWith(MATHS_RECORDS);

    store.getState().deleteSubject('maths');

    expect(store.getState()).toMatchObject({ exams: [], sessions: [], logs: [], timer: null });
  });

  it('keeps the records and timer of another subject', async () => {
    const store = await createStoreWith(MATHS_RECORDS);

    store.getState().deleteSubject('art');

    expect(store.getState()).toMatchObject(MATHS_RECORDS);
  });

  it('renumbers the remaining subjects from 0', async () => {
    const store = await createStoreWith();

    store.getState().deleteSubject('maths');

    expect(store.getState().subjects).toMatchObject([{ name: 'Art', sortIndex: 0 }]);
  });
});

describe('saveExam', () => {
  it('keeps the identity of subjects when the window fits', async () => {
    const store = await createStoreWith();
    const { subjects } = store.getState();

    store.getState().saveExam(buildExam());

    expect(store.getState().subjects).toBe(subjects);
  });
});

describe('deleteExam', () => {
  it('unsets a window end that the remaining exams leave too late', async () => {
    const store = await createStoreWith({
      subjects: [buildSubject({ windowEnd: '2027-05-01' })],
      exams: [buildExam({ date: '2027-04-27' }), buildExam({ id: 'last', date: '2027-05-11' })],
    });

    store.getState().deleteExam('last');

    expect(store.getState().subjects[0].windowEnd).toBeNull();
  });
});
