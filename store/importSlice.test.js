import fc from 'fast-check';

import { setRowActions } from '../services/import/preview/rowSelection';
import { buildPreviewRows } from '../test/builders/import';
import { buildExam, buildSubject } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';
import { formatter } from '../test/textContext';

async function importFileExams(fileExams, { action = 'add', data } = {}) {
  const { store } = await createLoadedStore({ data });
  const rows = buildPreviewRows(fileExams, store.getState());
  const listener = jest.fn();
  store.subscribe(listener);
  store.getState().importExams(setRowActions(rows, [...rows.keys()], action), { formatter });
  return { ...store.getState(), store, listener };
}

function updateSavedExam(fileExam, savedExam, subject = buildSubject()) {
  const data = { subjects: [subject], exams: [savedExam] };
  return importFileExams([fileExam], { action: 'update', data });
}

it('puts both papers of a new subject in one subject', async () => {
  const { subjects, exams } = await importFileExams([{}, { subjectName: 'Mathematics' }]);

  expect(subjects).toHaveLength(1);
  expect(exams.map((exam) => exam.subjectId)).toEqual([subjects[0].id, subjects[0].id]);
});

it('inserts a new subject above those of low priority', async () => {
  const data = { subjects: [buildSubject({ name: 'Art', priority: 'low' })] };

  const { subjects } = await importFileExams([{}], { data });

  expect(subjects.map((subject) => subject.name)).toEqual(['Maths', 'Art']);
});

it('gives a new subject the session length that was chosen last', async () => {
  const data = { appSettings: { lastSessionMinutes: 30 } };

  const { subjects } = await importFileExams([{}], { data });

  expect(subjects[0].sessionMinutes).toBe(30);
});

it('completes onboarding in the same store update', async () => {
  const data = { appSettings: { onboardingCompleted: false } };

  const { exams, listener } = await importFileExams([{}], { data });

  const [firstState] = listener.mock.calls[0];
  expect(firstState).toMatchObject({ exams, appSettings: { onboardingCompleted: true } });
});

it('can be undone', async () => {
  const { store, undoLastChange } = await importFileExams([{}]);

  undoLastChange();

  expect(store.getState()).toMatchObject({ subjects: [], exams: [] });
});

it('keeps the values of an updated exam that the file lacks', async () => {
  const savedExam = buildExam({ startTime: '09:00', location: 'Hall' });

  const { exams } = await updateSavedExam({ date: '2027-04-29', externalRef: 'b1' }, savedExam);

  expect(exams).toEqual([
    { ...savedExam, date: '2027-04-29', externalRef: 'b1', importKey: 'id:b1' },
  ]);
});

it('unsets a study window end that an updated exam leaves too late', async () => {
  const subject = buildSubject({ windowEnd: '2027-04-26' });

  const { subjects } = await updateSavedExam({ date: '2027-04-20' }, buildExam(), subject);

  expect(subjects[0].windowEnd).toBeNull();
});

it('reports a study window that an updated exam shortens', async () => {
  const subject = buildSubject({ windowEnd: '2027-04-26' });

  const { toast } = await updateSavedExam({ date: '2027-04-20' }, buildExam(), subject);

  expect(toast.message).toMatch(/^1\sexam updated\. The study window for Maths/);
});

it('saves only records that pass the stored format, for any text and duration', async () => {
  const text = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 300, size: 'max' });
  const fileExam = fc.record({
    title: text,
    subjectName: text,
    code: text,
    location: text,
    durationMin: fc.integer({ min: -60, max: 3000 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(fileExam, { maxLength: 5 }), async (fileExams) => {
      await expect(importFileExams(fileExams)).resolves.toMatchObject({
        oversizedCollectionName: null,
      });
    }),
    { seed: 1, numRuns: 50 },
  );
});
