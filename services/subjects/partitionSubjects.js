import { groupBy } from '../../utils/collections';
import { isExamUpcoming } from '../exams/examSchedule';

/** Returns `{ activeSubjects, finishedSubjects }`. A subject is finished once its last exam ends. */
export function partitionSubjects({ subjects, exams }, wallClock) {
  const examsBySubjectId = groupBy(exams, (exam) => exam.subjectId);
  const isFinished = ({ id }) =>
    examsBySubjectId.get(id)?.every((exam) => !isExamUpcoming(exam, wallClock));

  return {
    activeSubjects: subjects.filter((subject) => !isFinished(subject)),
    finishedSubjects: subjects.filter(isFinished),
  };
}
