import { describeTopics } from '../topics/topicText';

/** Returns a session's title on one line: "Biology · Enzymes", or "Biology" without `topics`. */
export function getSessionTitle(subjectText, topics, { t, formatter }) {
  return formatter.formatDetails([subjectText, describeTopics(topics, t)]);
}

/**
 * Returns a session's title in two parts. `heading` is its topics, else its subject. `detail` is
 * the subject when `heading` does not name it, else null.
 */
export function getSessionTitleParts(subjectText, topics, t) {
  return topics.length > 0
    ? { heading: describeTopics(topics, t), detail: subjectText }
    : { heading: subjectText, detail: null };
}

/** Returns the name that tells a session apart from every other: "Maths, Tue 13 Apr, 17:00". */
export function describeSession(session, subject, formatter) {
  return [
    subject.name,
    formatter.formatDate(session.date),
    formatter.formatTime(session.startTime),
  ].join(', ');
}

/**
 * Returns the text for a `summary` from `summarizeSessions`, or null for a day with nothing to study.
 * A skipped session counts as not done, and adds no time.
 */
export function describeDayTotals(summary, { isPast, t, formatter }) {
  if (summary.sessionCount === 0) return null;
  const { doneCount, skippedCount, totalMinutes, remainingMinutes } = summary;
  const sessionCount = summary.sessionCount + skippedCount;
  const totalText = formatter.formatDuration(totalMinutes);
  if (doneCount === 0) return totalText;
  if (doneCount === sessionCount) return t('plan.dayComplete', { duration: totalText });
  if (isPast || remainingMinutes === 0) {
    return t('plan.pastDayProgress', { doneCount, sessionCount });
  }
  const duration = formatter.formatDuration(remainingMinutes);
  return t('plan.dayProgress', { doneCount, sessionCount, duration });
}
