import { groupBy } from '../../../utils/collections';
import { indexById, sortByStart } from '../../../utils/records';
import { applyExamLimits } from './applyExamLimits';
import { matchSavedExams } from './matchSavedExams';
import { normalizeText } from './normalizeText';
import { createSubjectNameResolver } from './subjectNames';

const MAX_PERSONAL_ROW_COUNT = 40;
const MIN_LESSON_DATE_COUNT = 4;

function createRows(parsedExams, subjects) {
  const resolveSubjectName = createSubjectNameResolver(subjects);
  return parsedExams.map(applyExamLimits).map((exam, index) => ({
    ...exam,
    id: index,
    titleKey: normalizeText(exam.title),
    subjectName: resolveSubjectName(exam.subjectName),
    status: 'new',
    savedExam: null,
  }));
}

function addMatchFields(exams, subjects) {
  const subjectsById = indexById(subjects);
  return exams.map((exam) => ({
    ...exam,
    titleKey: normalizeText(exam.title),
    subjectName: subjectsById.get(exam.subjectId).name,
  }));
}

// "Paper 1" in four different subjects is four titles.
function hasRecurringTitle(rows) {
  const rowGroups = groupBy(rows, (row) => `${row.titleKey}\n${row.subjectName}`);
  return [...rowGroups.values()].some(
    (group) => new Set(group.map((row) => row.date)).size >= MIN_LESSON_DATE_COUNT,
  );
}

/**
 * Prepares `parsedExams` for review against the saved `subjects` and `exams`.
 *
 * A row is a parsed exam within the stored limits, plus `id`, `status` ('new', 'duplicate' or
 * 'changed') and `savedExam`. Its `subjectName` is spelt as the matching saved subject is.
 * `isBulkFile` is true when the file seems to hold lessons or other people's exams.
 */
export function createPreview({ parsedExams, subjects, exams, today }) {
  const allRows = sortByStart(createRows(parsedExams, subjects));
  const rows = allRows.filter((row) => row.date >= today);
  const matches = matchSavedExams({ rows, savedExams: addMatchFields(exams, subjects), today });

  return {
    rows: rows.map((row) => (matches.has(row.id) ? { ...row, ...matches.get(row.id) } : row)),
    pastRows: allRows.filter((row) => row.date < today),
    isBulkFile: rows.length > MAX_PERSONAL_ROW_COUNT || hasRecurringTitle(allRows),
    duplicateCount: [...matches.values()].filter(({ status }) => status === 'duplicate').length,
    savedSubjects: subjects,
    savedExamCount: exams.length,
  };
}
