import { useWatch } from 'react-hook-form';

import { useAppStore } from '../../../hooks/useAppStore';

/**
 * Returns `subjectExams`, the exams of the subject being edited in order of entry, and
 * `otherExams`, those of every other subject.
 */
export function useSubjectExams() {
  const [subjectId, isNew, draftExams] = useWatch({ name: ['id', 'isNew', 'draftExams'] });
  const exams = useAppStore((state) => state.exams);

  return {
    subjectExams: isNew ? draftExams : exams.filter((exam) => exam.subjectId === subjectId),
    otherExams: exams.filter((exam) => exam.subjectId !== subjectId),
  };
}
