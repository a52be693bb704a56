import { groupBy } from '../../../utils/collections';

const NOON = '12:00';

/** Returns 'am' or 'pm'. */
export function getPeriod(time) {
  return time < NOON ? 'am' : 'pm';
}

/**
 * Returns the learner's earlier answer for a reissued file: the most frequent `{ am, pm }` start
 * times of the saved `exams` for which `rows` give only a period. Either key may be absent.
 */
export function findSavedPeriodStartTimes(rows, exams) {
  const importKeys = new Set(rows.filter((row) => row.period).map((row) => row.importKey));
  const timedExams = exams.filter((exam) => exam.startTime && importKeys.has(exam.importKey));
  const groups = [...groupBy(timedExams, (exam) => exam.startTime).values()];
  groups.sort((first, second) => second.length - first.length);

  const startTimes = {};
  for (const [{ startTime }] of groups) startTimes[getPeriod(startTime)] ??= startTime;
  return startTimes;
}
