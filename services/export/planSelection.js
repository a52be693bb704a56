import { groupBy } from '../../utils/collections';
import { containsDate } from '../../utils/dateRanges';
import { sortUniqueDates } from '../../utils/dates';
import { indexById, sortByStart } from '../../utils/records';

/**
 * Returns the selection that every export takes: `{ range, days: [{ date, exams, sessions }] }`.
 * Days with nothing on them are omitted. Records are in time order and carry their `subject`.
 */
export function selectPlanRange({ subjects, exams, sessions }, range) {
  const subjectsById = indexById(subjects);

  function groupByDate(records) {
    const selectedRecords = records
      .filter((record) => containsDate(range, record.date))
      .map((record) => ({ ...record, subject: subjectsById.get(record.subjectId) }));
    return groupBy(sortByStart(selectedRecords), (record) => record.date);
  }

  const examsByDate = groupByDate(exams);
  const sessionsByDate = groupByDate(sessions);
  const dates = sortUniqueDates([...examsByDate.keys(), ...sessionsByDate.keys()]);

  return {
    range,
    days: dates.map((date) => ({
      date,
      exams: examsByDate.get(date) ?? [],
      sessions: sessionsByDate.get(date) ?? [],
    })),
  };
}

/** Returns the subjects that have an exam or a session on `days`, in priority order. */
export function listSubjects(days) {
  const records = days.flatMap((day) => [...day.exams, ...day.sessions]);
  const subjects = [...new Set(records.map((record) => record.subject))];
  return subjects.sort((first, second) => first.sortIndex - second.sortIndex);
}
