/** Returns `{ exams, topics }` without the exams `examIds`. Their topics stay, for all exams. */
export function removeExams({ exams, topics }, examIds) {
  const removedIds = new Set(examIds);
  const losesExam = (topic) => removedIds.has(topic.examId);

  return {
    exams: exams.filter((exam) => !removedIds.has(exam.id)),
    topics: topics.some(losesExam)
      ? topics.map((topic) => (losesExam(topic) ? { ...topic, examId: null } : topic))
      : topics,
  };
}
