// A question has the name of the `readTimetable` option that answers it.

const QUESTIONS_BY_ERROR_CODE = { unknownColumns: 'columnRoles', ambiguousDateOrder: 'dateOrder' };

/**
 * Returns the question that the learner must answer before a preview, or null. `result` is that of
 * `tryReadTimetable` for `answers`.
 */
export function findOpenQuestion({ timetable, error }, answers, today) {
  if (error) return QUESTIONS_BY_ERROR_CODE[error.code] ?? null;
  if (timetable.needsColumnCheck && !answers.columnRoles) return 'columnRoles';
  const hasPeriod = timetable.exams.some((exam) => exam.period && exam.date >= today);
  return hasPeriod && !answers.periodStartTimes ? 'periodStartTimes' : null;
}

/** Returns the tables of a `tryReadTimetable` result, whose columns the learner can assign. */
export function listTables({ timetable, error }) {
  return timetable?.tables ?? error.details?.tables ?? [];
}

/** Returns the role of `column` of `table`: the learner's choice, else the parser's. */
export function getColumnRole(columnRoles, table, column) {
  const chosenRole = columnRoles[table.id]?.[column.index];
  return chosenRole === undefined ? column.role : chosenRole;
}

/** Returns `columnRoles` with every role of `table` fixed as it is shown, apart from `changes`. */
export function confirmTableRoles(columnRoles, table, changes) {
  const roles = table.columns.map((column) => [
    column.index,
    getColumnRole(columnRoles, table, column),
  ]);
  return { ...columnRoles, [table.id]: { ...Object.fromEntries(roles), ...changes } };
}
