import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { describeWindowReset, fitWindowToExams } from '../../../services/subjects/studyWindow';
import { findById, upsertRecord } from '../../../utils/records';
import { useSubjectExams } from '../editor/useSubjectExams';

/**
 * Saves and deletes exams of the subject being edited: in the store when the subject exists, and
 * in its form's `draftExams` when it is new.
 */
export function useExamActions() {
  const { t } = useTranslation();
  const { getValues, reset } = useFormContext();
  const { defaultValues } = useFormState();
  const { subjectExams } = useSubjectExams();
  const saveStoredExam = useAppStore((state) => state.saveExam);
  const deleteStoredExam = useAppStore((state) => state.deleteExam);
  const showToast = useAppStore((state) => state.showToast);
  const isSubjectStored = !defaultValues.isNew;

  function reportChange(result, nextExams) {
    const note =
      describeWindowReset(getValues(), nextExams, t) ??
      describeWindowReset(defaultValues, nextExams, t);
    showToast(note ? t('exams.editor.resultWithNote', { result, note }) : result);
  }

  function updateSubjectForm(nextExams) {
    const values = { ...getValues(), draftExams: isSubjectStored ? [] : nextExams };
    // The defaults follow the stored subject, so that only the learner's edits count as changes.
    reset(fitWindowToExams(defaultValues, nextExams));
    reset(fitWindowToExams(values, nextExams), { keepDefaultValues: true });
  }

  function saveExam(exam) {
    const nextExams = upsertRecord(subjectExams, exam);
    const resultKey = findById(subjectExams, exam.id) ? 'exams.editor.saved' : 'exams.editor.added';
    if (isSubjectStored) saveStoredExam(exam);
    reportChange(t(resultKey, { title: exam.title }), nextExams);
    updateSubjectForm(nextExams);
  }

  function deleteExam(exam) {
    const nextExams = subjectExams.filter(({ id }) => id !== exam.id);
    if (isSubjectStored) deleteStoredExam(exam.id);
    reportChange(t('exams.deletion.done', { title: exam.title }), nextExams);
    updateSubjectForm(nextExams);
  }

  return { saveExam, deleteExam };
}
