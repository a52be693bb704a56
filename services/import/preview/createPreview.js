import { groupBy } from '../../../utils/collections';
import { indexById, sortByStart } from '../../../utils/records';
import { toWallClock } from '../../../utils/times';
import { isExamUpcoming } from '../../exams/examSchedule';
import { filterCandidateRows } from './examPairs';
import { findRemovals } from './findRemovals';
import { matchSavedExams } from './matchSavedExams';
import { findSavedPeriodStartTimes } from './periodStartTimes';
import { listSharedWarnings } from './rowWarnings';
import {
  createSubjectNameResolver,
  getCodeKey,
  getSearchText,
  normalizeText,
} from './textMatching';

const MAX_PERSONAL_ROW_COUNT = 40;
const MIN_LESSON_DATE_COUNT = 4;

function resolveSubjects(rows, resolveSubjectName) {
  return rows.map((row) => {
    const subjectName = resolveSubjectName(row.subjectName, row.subjectKey);
    return subjectName === row.subjectName ? row : { ...row, subjectName };
  });
}

function addMatchFields(exams, { subjects, fileRows, wallClock }) {
  const subjectsById = indexById(subjects);
  const periodStartTimes = Object.values(findSavedPeriodStartTimes(fileRows, exams));
  return sortByStart(exams).map((exam) => ({
    ...exam,
    titleKey: normalizeText(exam.title),
    codeKey: getCodeKey(exam.code),
    subjectName: subjectsById.get(exam.subjectId).name,
    isPast: !isExamUpcoming(exam, wallClock),
    hasPeriodStartTime: periodStartTimes.includes(exam.startTime),
  }));
}

/** Returns a Map from each subject of the file that is saved under one other name to that name. */
function findRenamedSubjects(rows, matches, subjects) {
  const getSavedName = (row) => matches.get(row.id)?.subjectName;
  const rowsByName = groupBy(rows.filter(getSavedName), (row) => row.subjectName);
  rowsByName.delete(null);
  subjects.forEach(({ name }) => rowsByName.delete(name));
  return new Map(
    [...rowsByName]
      .filter(([, group]) => new Set(group.map(getSavedName)).size === 1)
      .map(([name, group]) => [name, getSavedName(group[0])]),
  );
}

function applyMatches(rows, matches, subjects) {
  const savedNames = findRenamedSubjects(rows, matches, subjects);
  return rows.map((row) => {
    if (matches.has(row.id)) return { ...row, ...matches.get(row.id) };
    const subjectName = savedNames.get(row.subjectName);
    return subjectName ? { ...row, subjectName } : row;
  });
}

function createRemovalRow(removal) {
  const { savedExam } = removal;
  return { ...savedExam, ...removal, action: null, searchText: getSearchText(savedExam) };
}

// "Paper 1" in four different subjects is four titles.
function hasRecurringTitle(rows) {
  const rowGroups = groupBy(rows, (row) => `${row.titleKey}\n${row.subjectName}`);
  return [...rowGroups.values()].some(
    (group) => new Set(group.map((row) => row.date)).size >= MIN_LESSON_DATE_COUNT,
  );
}

/**
 * Prepares `timetable`, a result of `prepareTimetable`, for review against the saved `subjects` and
 * `exams`.
 *
 * Each of `rows` has an `id`, a `status` and a `savedExam`. The file's upcoming exams,
 * within the stored limits, are 'new', 'duplicate' or 'changed'. Saved exams that could be removed
 * are those of `findRemovals`. A `subjectName` is spelt as the matching saved subject is.
 * `isBulkFile` is true when the file seems to hold lessons or other people's exams.
 */
export function createPreview({ timetable, subjects, exams, now }) {
  const wallClock = toWallClock(now);
  const resolveSubjectName = createSubjectNameResolver(subjects);
  const fileRows = sortByStart(resolveSubjects(timetable.exams, resolveSubjectName));
  const savedExams = addMatchFields(exams, { subjects, fileRows, wallClock });
  const candidateRows = filterCandidateRows(fileRows, savedExams);
  const matches = matchSavedExams(candidateRows, savedExams);
  const removals = findRemovals({
    rows: candidateRows,
    cancelledRows: resolveSubjects(timetable.cancelledExams, resolveSubjectName),
    ignoredRows: timetable.ignoredRows,
    savedExams,
    matches,
  });
  const upcomingRows = applyMatches(fileRows, matches, subjects).filter((row) => !row.isPast);

  return {
    rows: upcomingRows.concat(removals.map(createRemovalRow)),
    pastRows: fileRows.filter((row) => row.isPast),
    duplicateCount: upcomingRows.filter(({ status }) => status === 'duplicate').length,
    sharedWarnings: listSharedWarnings(upcomingRows),
    isBulkFile: upcomingRows.length > MAX_PERSONAL_ROW_COUNT || hasRecurringTitle(fileRows),
    savedSubjects: subjects,
    savedExamCount: exams.length,
  };
}
