import {
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../test/builders/records';
import { buildOrderedSubjects } from '../test/builders/subjects';
import { createLoadedStore } from '../test/createLoadedStore';

const SUBJECTS = buildOrderedSubjects(['Maths', 'Art']);

async function createStoreWith(data) {
  const { store } = await createLoadedStore({ data: { subjects: SUBJECTS, ...data } });
  return store;
}

describe('saveSubject', () => {
  it('stores a changed session length as lastSessionMinutes', async () => {
    const store = await createStoreWith();

    store.getState().saveSubject({ ...SUBJECTS[0], sessionMinutes: 90 });

    expect(store.getState().appSettings.lastSessionMinutes).toBe(90);
  });

  it('keeps lastSessionMinutes when the session length is unchanged', async () => {
    const store = await createStoreWith({ appSettings: { lastSessionMinutes: 90 } });

    store.getState().saveSubject({ ...SUBJECTS[1], name: 'Design' });

    expect(store.getState().appSettings.lastSessionMinutes).toBe(90);
  });

  it('clears the choice of plan style when the subject gains a target', async () => {
    const store = await createStoreWith({ planSettings: { strategy: 'examFocus' } });

    store.getState().saveSubject({ ...SUBJECTS[0], targetMinutes: 600 });

    expect(store.getState().planSettings.strategy).toBeNull();
  });
});

describe('deleteSubject', () => {
  const MATHS_RECORDS = {
    exams: [buildExam()],
    topics: [buildTopic()],
    sessions: [buildSession()],
    logs: [buildLog()],
    timer: buildTimer(),
  };

  it('removes its exams, topics, sessions, logs and timer', async () => {
    const store = await createStoreWith(MATHS_RECORDS);

    store.getState().deleteSubject('maths');

    expect(store.getState()).toMatchObject({
      exams: [],
      topics: [],
      sessions: [],
      logs: [],
      timer: null,
    });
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

  it('unsets a window end that the moved exam leaves too late', async () => {
    const exam = buildExam({ date: '2027-04-27' });
    const store = await createStoreWith({
      subjects: [buildSubject({ windowEnd: '2027-04-25' })],
      exams: [exam],
    });

    store.getState().saveExam({ ...exam, date: '2027-04-20' });

    expect(store.getState().subjects[0].windowEnd).toBeNull();
  });
});

describe('deleteExam', () => {
  it('keeps its topics, for all exams', async () => {
    const topic = buildTopic({ examId: 'exam' });
    const store = await createStoreWith({ exams: [buildExam({ id: 'exam' })], topics: [topic] });

    store.getState().deleteExam('exam');

    expect(store.getState().topics).toEqual([{ ...topic, examId: null }]);
  });

  it('unsets a window end that the remaining exams leave too late', async () => {
    const store = await createStoreWith({
      subjects: [buildSubject({ windowEnd: '2027-05-01' })],
      exams: [buildExam({ date: '2027-04-27' }), buildExam({ id: 'last', date: '2027-05-11' })],
    });

    store.getState().deleteExam('last');

    expect(store.getState().subjects[0].windowEnd).toBeNull();
  });
});

it('reports a deleted exam that has the name of its subject as an exam', async () => {
  const exam = buildExam({ subjectId: SUBJECTS[1].id, title: 'Art' });
  const store = await createStoreWith({ exams: [exam] });

  store.getState().deleteExam(exam.id);

  expect(store.getState().toast.message).toBe('Art exam deleted');
});
