// A question is `{ name }`, the name of the `readTimetable` option that answers it. The one named
// 'columnRoles' also has the `table` to show first, and 'dateOrder' has an `example`.

/** Returns the tables of a `tryReadTimetable` result, whose columns the learner can assign. */
export function listTables({ timetable, error }) {
  return timetable?.tables ?? error.details?.tables ?? [];
}

function createColumnsQuestion(tables) {
  const uncertainTables = tables.filter(({ isRead, isGuessed }) => !isRead || isGuessed);
  const [largestTable] = uncertainTables.sort((first, second) => second.rowCount - first.rowCount);
  return { name: 'columnRoles', table: largestTable ?? tables[0] };
}

/**
 * Returns the question that the learner must answer before a preview, or null. `result` is that of
 * `tryReadTimetable` for `answers`.
 */
export function findOpenQuestion(result, answers, today) {
  const { timetable, error } = result;
  if (error?.code === 'ambiguousDateOrder') return { name: 'dateOrder', example: error.details };
  if (error?.code === 'unknownColumns' || (timetable?.needsColumnCheck && !answers.columnRoles)) {
    return createColumnsQuestion(listTables(result));
  }
  const hasPeriod = timetable?.exams.some((exam) => exam.period && exam.date >= today);
  return hasPeriod && !answers.periodStartTimes ? { name: 'periodStartTimes' } : null;
}

/** Returns the first of `exams` that may come from `table`: on its sheet, and not before its page. */
export function findFirstExam(exams, { page, sheet }) {
  return exams.find(
    ({ source }) => source.sheet === sheet && (page === null || source.page >= page),
  );
}

/** Returns the role of `column` of `table`: the one in `answers`, else the parser's. */
export function getColumnRole(answers, table, column) {
  const chosenRole = answers.columnRoles?.[table.id]?.[column.index];
  return chosenRole === undefined ? column.role : chosenRole;
}

/** Returns `answers` with every role of `table` fixed: as in `changes`, by index, or as it is. */
export function confirmTableRoles(answers, table, changes) {
  const entries = table.columns.map((column) => [
    column.index,
    getColumnRole(answers, table, column),
  ]);
  const roles = { ...Object.fromEntries(entries), ...changes };
  return { ...answers, columnRoles: { ...answers.columnRoles, [table.id]: roles } };
}
