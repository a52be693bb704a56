/**
 * Returns the exams, sessions, logs and timer whose subject is in `subjects`. A collection that
 * loses no record keeps its identity, so it is not written again.
 */
export function dropOrphanedRecords({ subjects, exams, sessions, logs, timer }) {
  const subjectIds = new Set(subjects.map((subject) => subject.id));
  const hasSubject = (record) => subjectIds.has(record.subjectId);
  const filterRecords = (records) =>
    records.every(hasSubject) ? records : records.filter(hasSubject);

  return {
    exams: filterRecords(exams),
    sessions: filterRecords(sessions),
    logs: filterRecords(logs),
    timer: timer && hasSubject(timer) ? timer : null,
  };
}
