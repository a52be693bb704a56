import { sumBy } from '../../utils/collections';
import { getExamName } from '../exams/examText';
import { summarizeSessions } from '../sessions/agenda';

export const TOPIC_SEPARATOR = ' · ';

/** Returns "20 sessions · 1 skipped · 2 exams"; a count of 0 is omitted. */
export function describeCounts(days, { t, formatter }) {
  const sessions = days.flatMap((day) => day.sessions);
  const { sessionCount, skippedCount } = summarizeSessions(sessions);
  const examCount = sumBy(days, (day) => day.exams.length);

  return formatter.formatDetails([
    sessionCount > 0 && t('common.sessionCount', { count: sessionCount }),
    skippedCount > 0 && t('export.skippedCount', { count: skippedCount }),
    examCount > 0 && t('common.examCount', { count: examCount }),
  ]);
}

/** Returns "12 Apr – 18 Apr · 20 sessions · 2 exams". */
export function describeSelection({ range, days }, { t, formatter }) {
  return formatter.formatDetails([
    formatter.formatDateRange(range.startDate, range.endDate),
    describeCounts(days, { t, formatter }),
  ]);
}

/** Returns the total length of the `sessions` that are not skipped, or null when it is 0. */
export function describeStudyTime(sessions, formatter) {
  const { totalMinutes } = summarizeSessions(sessions);
  return totalMinutes > 0 ? formatter.formatDuration(totalMinutes) : null;
}

/** Returns a name of `exam` that starts with its subject, for text that may be truncated. */
export function describeExamSubjectFirst(exam) {
  const { subject } = exam;
  const name = getExamName(exam, subject);
  return name.toLowerCase().startsWith(subject.name.toLowerCase())
    ? name
    : `${subject.name}: ${name}`;
}

/** Returns the titles of all `topics`, which `describeTopics` would abbreviate; '' for none. */
export function describeAllTopics(topics) {
  return topics.map((topic) => topic.title).join(TOPIC_SEPARATOR);
}
