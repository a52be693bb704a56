import { groupBy } from '../../utils/collections';
import { getMonthStart } from '../../utils/dates';
import { findExamOverlaps } from './examOverlaps';
import { isExamUpcoming, sortExams } from './examSchedule';

function buildSectionItems(title, rows) {
  return [
    { type: 'heading', key: title, title, examCount: rows.length },
    ...rows.map((row) => ({ ...row, type: 'exam', key: row.exam.id })),
  ];
}

/**
 * Returns the items of the list of all exams, in date order: the upcoming ones under a heading for
 * each month, then the finished ones. Only upcoming exams have `overlappingExams`.
 */
export function buildExamListItems(exams, { wallClock, t, formatter }) {
  const sortedExams = sortExams(exams);
  const upcomingExams = sortedExams.filter((exam) => isExamUpcoming(exam, wallClock));
  const overlapsById = findExamOverlaps(upcomingExams);

  const upcomingRows = upcomingExams.map((exam) => ({
    exam,
    isFinished: false,
    overlappingExams: overlapsById.get(exam.id),
  }));
  const finishedRows = sortedExams
    .filter((exam) => !isExamUpcoming(exam, wallClock))
    .map((exam) => ({ exam, isFinished: true, overlappingExams: [] }));

  const rowsByMonth = groupBy(upcomingRows, ({ exam }) => getMonthStart(exam.date));
  const upcomingItems = [...rowsByMonth].flatMap(([monthStart, rows]) =>
    buildSectionItems(formatter.formatMonthAndYear(monthStart), rows),
  );
  if (finishedRows.length === 0) return upcomingItems;
  return [...upcomingItems, ...buildSectionItems(t('exams.list.finished'), finishedRows)];
}
