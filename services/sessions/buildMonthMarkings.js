import { groupBy } from '../../utils/collections';
import { containsDate, getMonthRange } from '../../utils/dateRanges';
import { indexById, sortByStart } from '../../utils/records';

/**
 * Returns `{ sessionCount, subjectColours, examSubjects }` by date, for each day with a session or
 * an exam in the month of `visibleDate`. Skipped sessions leave no mark.
 */
export function buildMonthMarkings({ visibleDate, subjects, sessions, exams }) {
  const monthRange = getMonthRange(visibleDate);
  const subjectsById = indexById(subjects);

  function groupMonthByDate(records) {
    const monthRecords = records.filter(({ date }) => containsDate(monthRange, date));
    return groupBy(sortByStart(monthRecords), (record) => record.date);
  }

  function listDistinctSubjects(records = []) {
    return [...new Set(records.map((record) => subjectsById.get(record.subjectId)))];
  }

  const sessionsByDate = groupMonthByDate(sessions.filter(({ status }) => status !== 'skipped'));
  const examsByDate = groupMonthByDate(exams);

  return Object.fromEntries(
    [...sessionsByDate.keys(), ...examsByDate.keys()].map((date) => [
      date,
      {
        sessionCount: sessionsByDate.get(date)?.length ?? 0,
        subjectColours: listDistinctSubjects(sessionsByDate.get(date)).map(({ colour }) => colour),
        examSubjects: listDistinctSubjects(examsByDate.get(date)),
      },
    ]),
  );
}
