/** Returns the topics of one subject in list order. */
export function getSubjectTopics(topics, subjectId) {
  return topics
    .filter((topic) => topic.subjectId === subjectId)
    .sort((first, second) => first.sortIndex - second.sortIndex);
}

/** Returns true when `topic` belongs to `exam`, or to all the exams of its subject. */
export function isTopicForExam(topic, exam) {
  return topic.subjectId === exam.subjectId && (!topic.examId || topic.examId === exam.id);
}

/** Returns the `topics` that `exam` tests. */
export function getExamTopics(topics, exam) {
  return topics.filter((topic) => isTopicForExam(topic, exam));
}
