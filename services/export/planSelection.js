import { groupBy } from '../../utils/collections';
import { containsDate } from '../../utils/dateRanges';
import { sortUniqueDates } from '../../utils/dates';
import { indexById, sortByStart } from '../../utils/records';

/** Returns a day of a selection. `entries` holds both kinds of record in time order. */
export function createDay(date, exams = [], sessions = []) {
  const entries = exams.length > 0 ? sortByStart([...exams, ...sessions]) : sessions;
  return { date, exams, sessions, entries };
}

/**
 * Returns the selection that every export takes: `{ range, days }`. Days with nothing on them are
 * omitted. Records are in time order and carry their `type` and `subject`, and sessions their
 * `topics` from `topicLookup`.
 */
export function selectPlanRange({ subjects, exams, sessions }, range, topicLookup) {
  const subjectsById = indexById(subjects);
  const toExamEntry = (exam) => ({
    ...exam,
    type: 'exam',
    subject: subjectsById.get(exam.subjectId),
  });
  const toSessionEntry = (session) => ({
    ...session,
    type: 'session',
    subject: subjectsById.get(session.subjectId),
    topics: topicLookup.getSessionTopics(session).topics,
  });

  function groupByDate(records, toEntry) {
    const selectedRecords = records.filter((record) => containsDate(range, record.date));
    return groupBy(sortByStart(selectedRecords).map(toEntry), (entry) => entry.date);
  }

  const examsByDate = groupByDate(exams, toExamEntry);
  const sessionsByDate = groupByDate(sessions, toSessionEntry);
  const dates = sortUniqueDates([...examsByDate.keys(), ...sessionsByDate.keys()]);

  return {
    range,
    days: dates.map((date) => createDay(date, examsByDate.get(date), sessionsByDate.get(date))),
  };
}

/** Returns the subjects that have an exam or a session on `days`, in priority order. */
export function listSubjects(days) {
  const records = days.flatMap((day) => day.entries);
  const subjects = [...new Set(records.map((record) => record.subject))];
  return subjects.sort((first, second) => first.sortIndex - second.sortIndex);
}
