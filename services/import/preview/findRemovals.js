import {
  IDENTITY_FIELD_LISTS,
  canBeSameExam,
  filterOneToOne,
  joinOnFields,
  listIdentityPairs,
} from './examPairs';
import { listUnmatchedExams } from './matchSavedExams';
import { normalizeText } from './textMatching';

const UNDATED_REASON_CODES = ['noDate', 'invalidDate'];

// Without the same UID, a cancellation on another date is for another sitting.
function isSameSitting({ row, savedExam }) {
  const hasSameRef = row.externalRef !== null && row.externalRef === savedExam.externalRef;
  return hasSameRef || row.date === null || row.date === savedExam.date;
}

/** Returns a Map from each of `savedExams` that is cancelled to the row that cancels it. */
function findCancellations(cancelledRows, savedExams) {
  const pairs = IDENTITY_FIELD_LISTS.flatMap((fields) =>
    filterOneToOne(
      joinOnFields(cancelledRows, savedExams, fields).filter(canBeSameExam).filter(isSameSitting),
    ),
  );
  return new Map(pairs.map(({ row, savedExam }) => [savedExam, row]));
}

/** Returns the `savedExams` that the file does not name, even ambiguously or without a date. */
function filterUnlistedExams(savedExams, rows, ignoredRows) {
  const listedExams = new Set(
    listIdentityPairs(rows, savedExams).map(({ savedExam }) => savedExam),
  );
  const ignoredTitleKeys = new Set(
    ignoredRows
      .filter(({ reasonCode }) => UNDATED_REASON_CODES.includes(reasonCode))
      .map(({ title }) => normalizeText(title ?? '')),
  );
  return savedExams.filter(
    (exam) => !listedExams.has(exam) && !ignoredTitleKeys.has(exam.titleKey),
  );
}

/**
 * Returns `{ status, savedExam, source }` for each upcoming saved exam that the learner may want to
 * remove. `status` is the `notice` of its row, or 'missing' for an imported exam that is absent
 * from a file that matches most imported exams. `matches` is from `matchSavedExams` for `rows`.
 */
export function findRemovals({ rows, cancelledRows, ignoredRows, savedExams, matches }) {
  const upcomingExams = savedExams.filter((exam) => !exam.isPast);
  const unmatchedExams = listUnmatchedExams(upcomingExams, matches);
  const cancellations = findCancellations(cancelledRows, unmatchedExams);

  const isImported = (exam) => exam.source === 'imported';
  const remainingExams = unmatchedExams.filter(
    (exam) => isImported(exam) && !cancellations.has(exam),
  );
  const isSameTimetable = remainingExams.length < upcomingExams.filter(isImported).length / 2;
  const ambiguousRows = rows.filter((row) => matches.get(row.id)?.status === 'new');
  const missingExams = isSameTimetable
    ? filterUnlistedExams(remainingExams, ambiguousRows, ignoredRows)
    : [];

  return [
    ...[...cancellations].map(([savedExam, { notice, source }]) => ({
      status: notice,
      savedExam,
      source,
    })),
    ...missingExams.map((savedExam) => ({ status: 'missing', savedExam, source: null })),
  ];
}
