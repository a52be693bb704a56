import hashText from '@emotion/hash';

import { groupBy } from '../../../utils/collections';
import { indexById, sortByStart } from '../../../utils/records';
import { truncateText } from '../../../utils/truncateText';
import {
  EXAM_MINUTES_RANGE,
  MAX_EXAM_TITLE_LENGTH,
  MAX_LOCATION_LENGTH,
  MAX_SUBJECT_NAME_LENGTH,
} from '../../limits';
import { matchSavedExams } from './matchSavedExams';
import { createSubjectNameResolver, normalizeText } from './textMatching';

const MAX_EXTERNAL_REF_LENGTH = 255;

const MAX_PERSONAL_ROW_COUNT = 40;
const MIN_LESSON_DATE_COUNT = 4;

// Long UIDs of one calendar often differ only at the end, so a hash keeps them distinct.
function limitExternalRef(externalRef) {
  if (externalRef.length <= MAX_EXTERNAL_REF_LENGTH) return externalRef;
  const hash = hashText(externalRef);
  return truncateText(externalRef, MAX_EXTERNAL_REF_LENGTH - hash.length) + hash;
}

function isValidDuration(durationMin) {
  return durationMin >= EXAM_MINUTES_RANGE.min && durationMin <= EXAM_MINUTES_RANGE.max;
}

/** Returns `parsedExam` with every value within the limits of the stored format. */
export function applyExamLimits(parsedExam) {
  const { title, subjectName, durationMin, location, externalRef } = parsedExam;
  return {
    ...parsedExam,
    title: truncateText(title, MAX_EXAM_TITLE_LENGTH),
    subjectName: subjectName ? truncateText(subjectName, MAX_SUBJECT_NAME_LENGTH) : null,
    durationMin: isValidDuration(durationMin) ? durationMin : null,
    location: location ? truncateText(location, MAX_LOCATION_LENGTH) : null,
    externalRef: externalRef ? limitExternalRef(externalRef) : null,
  };
}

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
