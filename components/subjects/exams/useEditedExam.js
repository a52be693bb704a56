import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { createExamDraft, createNextExamDraft } from '../../../services/exams/examForm';
import { findById } from '../../../utils/records';
import { useSubjectExams } from '../editor/useSubjectExams';

/**
 * Returns the `exam` that the editor starts from: a draft without an `examId`, and undefined for an
 * unknown one. It is read once, so the editor stays on screen while it closes after a deletion.
 */
export function useEditedExam(examId) {
  const { t } = useTranslation();
  const { getValues: getSubject } = useFormContext();
  const { subjectExams } = useSubjectExams();
  const [exam, setExam] = useState(() =>
    examId ? findById(subjectExams, examId) : createExamDraft(getSubject(), t),
  );

  return {
    exam,
    startNextExam: (savedExam) => setExam(createNextExamDraft(getSubject(), savedExam, t)),
  };
}
