import { pickKeys } from '../../../utils/collections';
import { createId } from '../../../utils/records';
import { createSubject } from '../../subjects/createSubject';
import { resetLateWindowDates } from '../../subjects/studyWindow';
import { insertByPriority } from '../../subjects/subjectOrder';
import { listChangedFields } from './matchSavedExams';
import { listNewSubjectNames } from './rowSelection';

const IMPORTED_FIELDS = ['title', 'date', 'startTime', 'durationMin', 'location', 'externalRef'];

function addSubjects(savedSubjects, names, now) {
  return names.reduce(
    (subjects, name) => insertByPriority(subjects, createSubject({ name, subjects, now })),
    savedSubjects,
  );
}

function createExam(row, subjects) {
  return {
    id: createId(),
    subjectId: subjects.find(({ name }) => name === row.subjectName).id,
    ...pickKeys(row, IMPORTED_FIELDS),
    source: 'imported',
    code: null,
    importKey: null,
  };
}

function updateExams(exams, rows) {
  const rowsByExamId = new Map(rows.map((row) => [row.savedExam.id, row]));
  return exams.map((exam) => {
    const row = rowsByExamId.get(exam.id);
    if (!row) return exam;
    const externalRef = row.externalRef ?? exam.externalRef;
    return { ...exam, ...pickKeys(row, listChangedFields(row, exam)), externalRef };
  });
}

/**
 * Applies the `action` of each of `rows`. Returns the next `subjects` and `exams`, and `outcome`:
 * `{ addedExamCount, addedSubjectCount, updatedExamCount, resetSubjects }`.
 */
export function applyImport({ rows, subjects: savedSubjects, exams: savedExams, now }) {
  const addedRows = rows.filter((row) => row.action === 'add');
  const updatedRows = rows.filter((row) => row.action === 'update');
  const newSubjectNames = listNewSubjectNames(addedRows, savedSubjects);
  const allSubjects = addSubjects(savedSubjects, newSubjectNames, now);
  const exams = [
    ...updateExams(savedExams, updatedRows),
    ...addedRows.map((row) => createExam(row, allSubjects)),
  ];
  const { subjects, resetSubjects } = resetLateWindowDates(allSubjects, exams);

  return {
    subjects,
    exams,
    outcome: {
      addedExamCount: addedRows.length,
      addedSubjectCount: newSubjectNames.length,
      updatedExamCount: updatedRows.length,
      resetSubjects,
    },
  };
}
