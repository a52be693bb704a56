import { toDateString } from '../../utils/dates';
import { isInSeason } from './seasons';

function getSubjectIds(records) {
  return new Set(records.map((record) => record.subjectId));
}

/**
 * Returns the collections of `data` without what precedes `seasonStart`. A topic goes with its
 * exam. A subject goes when it had exams and has no exam, session, log or timer left.
 */
export function dropEarlierSeasons(data, seasonStart) {
  const filterByDate = (records, getDate) =>
    records.filter((record) => isInSeason(getDate(record), seasonStart));
  const exams = filterByDate(data.exams, ({ date }) => date);
  const sessions = filterByDate(data.sessions, ({ date }) => date);
  const logs = filterByDate(data.logs, ({ startedAt }) => toDateString(new Date(startedAt)));

  const examinedIds = getSubjectIds(data.exams);
  const activeIds = getSubjectIds([...exams, ...sessions, ...logs]).add(data.timer?.subjectId);
  const isSubjectKept = (id) => activeIds.has(id) || !examinedIds.has(id);
  const examIds = new Set(exams.map((exam) => exam.id));

  return {
    subjects: data.subjects.filter(({ id }) => isSubjectKept(id)),
    exams,
    topics: data.topics.filter(({ subjectId, examId }) =>
      examId ? examIds.has(examId) : isSubjectKept(subjectId),
    ),
    sessions,
    logs,
    availabilityExceptions: filterByDate(data.availabilityExceptions, ({ date }) => date),
    availabilityOverrides: filterByDate(data.availabilityOverrides, ({ endDate }) => endDate),
  };
}

/** Returns the number of records that `dropEarlierSeasons` removes from each collection. */
export function countEarlierRecords(data, seasonStart) {
  return Object.fromEntries(
    Object.entries(dropEarlierSeasons(data, seasonStart)).map(([name, records]) => [
      name,
      data[name].length - records.length,
    ]),
  );
}
