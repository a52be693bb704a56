/**
 * Reduces `sessions` to at most `maxCount` subject ids, in order and in proportion. Each run of
 * sessions yields its most under-represented subject, because taking every nth session would show
 * one subject where several alternate.
 */
export function sampleSubjectIds(sessions, maxCount) {
  const sampleCount = Math.min(sessions.length, maxCount);
  const getRunStart = (index) => Math.floor((index * sessions.length) / sampleCount);
  const unsampledCounts = new Map();
  const getUnsampledCount = (id) => unsampledCounts.get(id) ?? 0;

  return Array.from({ length: sampleCount }, (_, index) => {
    const run = sessions.slice(getRunStart(index), getRunStart(index + 1));
    const subjectIds = run.map((session) => session.subjectId);
    subjectIds.forEach((id) => unsampledCounts.set(id, getUnsampledCount(id) + 1));

    const sampledId = subjectIds.reduce((bestId, id) =>
      getUnsampledCount(id) > getUnsampledCount(bestId) ? id : bestId,
    );
    unsampledCounts.set(sampledId, getUnsampledCount(sampledId) - run.length);
    return sampledId;
  });
}
