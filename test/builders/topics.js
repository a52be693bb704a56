import { addDaysToDate } from '../../utils/dates';
import { TODAY, buildExam, buildSession, buildTopic } from './records';

/** Builds topics in list order. Each entry is a title, which is also the id, or overrides. */
export function buildOrderedTopics(entries) {
  return entries.map((entry, sortIndex) => {
    const overrides = typeof entry === 'string' ? { title: entry } : entry;
    return buildTopic({ id: overrides.title, sortIndex, ...overrides });
  });
}

/** Builds "Topic 1" to "Topic `count`". */
export function buildNumberedTopics(count, overrides) {
  return Array.from({ length: count }, (_, sortIndex) =>
    buildTopic({ title: `Topic ${sortIndex + 1}`, sortIndex, ...overrides }),
  );
}

/** Builds one session a day from TODAY, with the ids "day0", "day1" and so on. */
export function buildDailySessions(count, overridesByIndex = {}) {
  return Array.from({ length: count }, (_, index) =>
    buildSession({
      id: `day${index}`,
      date: addDaysToDate(TODAY, index),
      ...overridesByIndex[index],
    }),
  );
}

/** Builds an exam `dayCount` days after TODAY. */
export function buildExamIn(dayCount, overrides) {
  return buildExam({ date: addDaysToDate(TODAY, dayCount), ...overrides });
}
