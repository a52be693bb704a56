import { pickKeys } from '../../../utils/collections';
import { createId } from '../../../utils/records';
import { removeExams } from '../../exams/removeExams';
import { createSubject } from '../../subjects/createSubject';
import { resetLateWindowDates } from '../../subjects/studyWindow';
import { insertByPriority } from '../../subjects/subjectOrder';
import { listChangedFields } from './changedFields';
import { listNewSubjectNames } from './rowSelection';

const IMPORTED_FIELDS = [
  'title',
  'code',
  'date',
  'startTime',
  'durationMin',
  'location',
  'externalRef',
  'importKey',
];

function addSubjects({ subjects: savedSubjects, appSettings }, names, now) {
  const { lastSessionMinutes } = appSettings;
  return names.reduce(
    (subjects, name) =>
      insertByPriority(subjects, createSubject({ name, subjects, lastSessionMinutes, now })),
    savedSubjects,
  );
}

function createExam(row, subjects) {
  return {
    id: createId(),
    subjectId: subjects.find(({ name }) => name === row.subjectName).id,
    ...pickKeys(row, IMPORTED_FIELDS),
    source: 'imported',
  };
}

function updateExams(exams, rows) {
  const rowsByExamId = new Map(rows.map((row) => [row.savedExam.id, row]));
  return exams.map((exam) => {
    const row = rowsByExamId.get(exam.id);
    if (!row) return exam;
    return {
      ...exam,
      ...pickKeys(row, listChangedFields(row, row.savedExam)),
      code: row.code ?? exam.code,
      externalRef: row.externalRef ?? exam.externalRef,
      importKey: row.importKey,
    };
  });
}

/**
 * Applies the `action` of each of `rows` to `savedData`. Returns the next `subjects`, `exams` and
 * `topics`, and the `outcome` for `describeOutcome`.
 */
export function applyImport(rows, savedData, now) {
  const addedRows = rows.filter((row) => row.action === 'add');
  const updatedRows = rows.filter((row) => row.action === 'update');
  const removedExamIds = rows
    .filter((row) => row.action === 'remove')
    .map((row) => row.savedExam.id);
  const { exams: remainingExams, topics } = removeExams(savedData, removedExamIds);
  const newSubjectNames = listNewSubjectNames(addedRows, savedData.subjects);
  const allSubjects = addSubjects(savedData, newSubjectNames, now);
  const exams = [
    ...updateExams(remainingExams, updatedRows),
    ...addedRows.map((row) => createExam(row, allSubjects)),
  ];
  const { subjects, resetSubjects } = resetLateWindowDates(allSubjects, exams);

  return {
    subjects,
    exams,
    topics,
    outcome: {
      addedExamCount: addedRows.length,
      addedSubjectCount: newSubjectNames.length,
      updatedExamCount: updatedRows.length,
      removedExamCount: removedExamIds.length,
      resetSubjects,
    },
  };
}
