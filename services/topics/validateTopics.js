import { countCharacters } from '../../utils/text';
import { toComparableText } from '../../utils/toComparableText';
import { truncateText } from '../../utils/truncateText';
import { MAX_SUBJECT_TOPIC_COUNT, MAX_TOPIC_COUNT, MAX_TOPIC_TITLE_LENGTH } from '../limits';
import { parseTopicList } from './parseTopicList';
import { getSubjectTopics } from './topicQueries';

const QUOTED_TITLE_LENGTH = 40;

const isTooLong = (title) => countCharacters(title) > MAX_TOPIC_TITLE_LENGTH;

function findListError(titles, { topics, subjectTopics, t }) {
  if (titles.length === 0) return t('topics.errors.listEmpty');
  const longTitle = titles.find(isTooLong);
  if (longTitle) {
    const title = truncateText(longTitle, QUOTED_TITLE_LENGTH);
    return t('topics.errors.lineTooLong', { title, max: MAX_TOPIC_TITLE_LENGTH });
  }
  const subjectExcess = subjectTopics.length + titles.length - MAX_SUBJECT_TOPIC_COUNT;
  if (subjectExcess > 0) {
    return t('topics.errors.subjectLimit', { max: MAX_SUBJECT_TOPIC_COUNT, count: subjectExcess });
  }
  const totalExcess = topics.length + titles.length - MAX_TOPIC_COUNT;
  if (totalExcess > 0) {
    return t('topics.errors.totalLimit', { max: MAX_TOPIC_COUNT, count: totalExcess });
  }
  return null;
}

/**
 * Reads `text` as new topics for the subject `subjectId`, given all stored `topics`. Returns the
 * `titles` to add, and the learner's `repeatMessage` and `error`, each of which may be null.
 */
export function checkTopicList(text, { topics, subjectId, t }) {
  const subjectTopics = getSubjectTopics(topics, subjectId);
  const knownKeys = new Set(subjectTopics.map((topic) => toComparableText(topic.title)));
  const titles = [];
  const repeatedTitles = [];
  for (const title of parseTopicList(text)) {
    const key = toComparableText(title);
    (knownKeys.has(key) ? repeatedTitles : titles).push(title);
    knownKeys.add(key);
  }

  const repeatMessage =
    repeatedTitles.length === 0
      ? null
      : t('topics.add.repeats', {
          title: truncateText(repeatedTitles[0], QUOTED_TITLE_LENGTH),
          count: repeatedTitles.length - 1,
        });
  return { titles, repeatMessage, error: findListError(titles, { topics, subjectTopics, t }) };
}

/** Returns the learner's error for the title of the renamed `topic`, or null. */
export function validateTopicTitle({ id, subjectId, title }, { topics, t }) {
  if (title === '') return t('topics.errors.titleRequired');
  if (isTooLong(title)) return t('topics.errors.titleTooLong', { max: MAX_TOPIC_TITLE_LENGTH });

  const key = toComparableText(title);
  const isTaken = getSubjectTopics(topics, subjectId).some(
    (other) => other.id !== id && toComparableText(other.title) === key,
  );
  return isTaken ? t('topics.errors.titleTaken') : null;
}
