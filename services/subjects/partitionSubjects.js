import { createGroupLookup } from '../../utils/collections';
import { areExamsFinished } from '../exams/examSchedule';

/** Returns `{ activeSubjects, finishedSubjects }`. A subject is finished once its last exam ends. */
export function partitionSubjects({ subjects, exams }, wallClock) {
  const getExams = createGroupLookup(exams, (exam) => exam.subjectId);
  const isFinished = ({ id }) => areExamsFinished(getExams(id), wallClock);

  return {
    activeSubjects: subjects.filter((subject) => !isFinished(subject)),
    finishedSubjects: subjects.filter(isFinished),
  };
}
