const DEPENDENT_COLLECTION_NAMES = ['exams', 'topics', 'sessions', 'logs'];

/** Returns each `subjectId` that a record or the timer in `data` has and `data.subjects` lacks. */
export function listMissingSubjectIds(data) {
  const subjectIds = new Set(data.timer ? [data.timer.subjectId] : []);
  for (const name of DEPENDENT_COLLECTION_NAMES) {
    for (const record of data[name]) subjectIds.add(record.subjectId);
  }
  for (const subject of data.subjects) subjectIds.delete(subject.id);
  return [...subjectIds];
}

/**
 * Returns the records and the timer whose subject is in `data.subjects`. A collection that loses
 * no record keeps its identity, so it is not written again.
 */
export function dropOrphanedRecords(data) {
  const subjectIds = new Set(data.subjects.map((subject) => subject.id));
  const hasSubject = (record) => subjectIds.has(record.subjectId);
  const filterRecords = (records) =>
    records.every(hasSubject) ? records : records.filter(hasSubject);

  return {
    ...Object.fromEntries(
      DEPENDENT_COLLECTION_NAMES.map((name) => [name, filterRecords(data[name])]),
    ),
    timer: data.timer && hasSubject(data.timer) ? data.timer : null,
  };
}
