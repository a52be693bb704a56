import { groupBy } from '../../utils/collections';
import { isExamUpcoming } from '../exams/examSchedule';
import { listExamLabels } from '../exams/examText';

function buildSectionItems(key, title, topics = []) {
  if (topics.length === 0) return [];
  const rows = topics.map((topic, index) => ({
    type: 'topic',
    key: topic.id,
    topic,
    isFirst: index === 0,
    isLast: index === topics.length - 1,
  }));
  return [{ type: 'heading', key, title }, ...rows];
}

/**
 * Returns the items of a subject's topic list: the topics for all exams, then those of each
 * upcoming exam, then those of each finished one. `subjectTopics` and `subjectExams` are in order.
 */
export function buildTopicListItems({
  subject,
  subjectTopics,
  subjectExams,
  wallClock,
  t,
  formatter,
}) {
  const topicsByExamId = groupBy(subjectTopics, (topic) => topic.examId);
  const labels = listExamLabels(subjectExams, subject, formatter);
  const upcomingItems = buildSectionItems('all', t('topics.allExams'), topicsByExamId.get(null));
  const finishedItems = [];

  subjectExams.forEach((exam, index) => {
    const isUpcoming = isExamUpcoming(exam, wallClock);
    const title = formatter.formatDetails([labels[index], !isUpcoming && t('exams.list.finished')]);
    const items = buildSectionItems(exam.id, title, topicsByExamId.get(exam.id));
    (isUpcoming ? upcomingItems : finishedItems).push(...items);
  });
  const items = [...upcomingItems, ...finishedItems];
  const needsHeadings = subjectExams.length > 1 || subjectTopics.some((topic) => topic.examId);
  return needsHeadings ? items : items.filter((item) => item.type === 'topic');
}
