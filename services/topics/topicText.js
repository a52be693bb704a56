import { DAYS_PER_WEEK, countDaysBetween, getWeekday } from '../../utils/dates';
import { countByConfidence, getConfidenceKey } from './confidence';

const MAX_NAMED_TOPIC_COUNT = 2;

/** Returns "Shaky", "OK", "Confident" or "Not rated". */
export function describeConfidence(confidence, t) {
  return t(`topics.confidence.${getConfidenceKey(confidence)}`);
}

/** Returns "Enzymes", "Enzymes, Hormones" or "Enzymes, Hormones and 3 more"; null for none. */
export function describeTopics(topics, t) {
  if (topics.length === 0) return null;
  const namedTopics = topics.slice(0, MAX_NAMED_TOPIC_COUNT);
  const titles = namedTopics.map((topic) => topic.title).join(', ');
  const count = topics.length - namedTopics.length;
  return count === 0 ? titles : t('topics.titlesAndMore', { titles, count });
}

/** Returns why a session has its topics, for a result of `getSessionTopics`; null for none. */
export function describeTopicReason({ topics, reason, lastStudiedDate }, { today, t }) {
  if (topics.length === 0) return null;
  if (reason === 'carryOn' || reason === 'finalReview') return t(`topics.reason.${reason}`);
  if (lastStudiedDate === null) return t('topics.reason.new', { count: topics.length });

  // A session can be ticked before its day.
  const count = Math.max(0, countDaysBetween(lastStudiedDate, today));
  const { confidence } = topics[0];
  return confidence
    ? t('topics.reason.rated', { confidence: describeConfidence(confidence, t), count })
    : t('topics.reason.studied', { count });
}

function describeNextDate(nextDate, { today, t, formatter }) {
  const count = countDaysBetween(today, nextDate);
  const date =
    count < DAYS_PER_WEEK
      ? formatter.formatWeekday(getWeekday(nextDate), 'short')
      : formatter.formatDayAndMonth(nextDate);
  return t('topics.progress.next', { count, date });
}

/** Returns "3 sessions · next on Sat" for a result of `getTopicProgress`. */
export function describeTopicProgress({ doneCount, nextDate }, context) {
  const { t, formatter } = context;
  return formatter.formatDetails([
    doneCount > 0
      ? t('common.sessionCount', { count: doneCount })
      : t('topics.progress.notStudied'),
    nextDate && describeNextDate(nextDate, context),
  ]);
}

/** Returns "2 of 7 topics shaky", else "5 topics not rated", else "No shaky topics". */
export function summarizeConfidence(topics, t) {
  const { low: shakyCount, unrated: unratedCount } = countByConfidence(topics);
  if (shakyCount > 0) return t('topics.summary.shaky', { shakyCount, count: topics.length });
  return unratedCount > 0
    ? t('topics.summary.unrated', { count: unratedCount })
    : t('topics.summary.noShaky');
}
