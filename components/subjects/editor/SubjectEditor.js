import { FormProvider, useFormState } from 'react-hook-form';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { applySubjectFormValues } from '../../../services/subjects/subjectForm';
import { findById, upsertRecord } from '../../../utils/records';
import { navigateToTab } from '../../navigation/navigateToTab';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { EditorHeader } from '../../ui/form/EditorHeader';
import { FormScreen } from '../../ui/form/FormScreen';
import { openExamEditor } from '../subjectRoutes';
import { useLimitCheck } from '../useLimitCheck';
import { DeleteSubjectSheet } from './DeleteSubjectSheet';
import { SubjectFormFields } from './SubjectFormFields';
import { useSubjectForm } from './useSubjectForm';

/** Edits `subject`. One that `isNew` is stored by Save subject, or with its first exam. */
export function SubjectEditor({ subject, isNew = false }) {
  const { t } = useTranslation();
  const form = useSubjectForm(subject);
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  const subjects = useAppStore((state) => state.subjects);
  const examCount = useAppStore((state) => state.exams.length);
  const saveSubject = useAppStore((state) => state.saveSubject);
  const setUnsavedSubject = useAppStore((state) => state.setUnsavedSubject);
  const deleteSubject = useAppStore((state) => state.deleteSubject);
  const showToast = useAppStore((state) => state.showToast);
  const checkLimits = useLimitCheck();
  const deleteSheet = useSheet();

  function createSubmitHandler(onValidSubject) {
    return form.handleSubmit((values) => {
      const subjectCount = upsertRecord(subjects, subject).length;
      if (checkLimits({ subjectCount })) onValidSubject(applySubjectFormValues(subject, values));
    });
  }

  const saveAndLeave = createSubmitHandler((validSubject) => {
    commitAndLeave(() => {
      saveSubject(validSubject);
      showToast(t('subjects.editor.saved', { name: validSubject.name }));
    });
  });

  const addFirstExam = createSubmitHandler((validSubject) => {
    setUnsavedSubject(validSubject);
    openExamEditor(subject.id);
  });

  function addExam() {
    if (!checkLimits({ examCount: examCount + 1 })) return;
    if (findById(subjects, subject.id)) openExamEditor(subject.id);
    else addFirstExam();
  }

  function commitDeletion() {
    deleteSubject(subject.id);
    showToast(t('subjects.deletion.done', { name: subject.name }));
  }

  const header = (
    <EditorHeader
      title={t(isNew ? 'subjects.editor.newTitle' : 'subjects.editor.editTitle')}
      deleteLabel={t('subjects.deletion.action')}
      onDelete={isNew ? null : deleteSheet.open}
    />
  );

  return (
    <FormProvider {...form}>
      <FormScreen
        header={header}
        footer={<Button label={t('subjects.editor.save')} onPress={saveAndLeave} />}
      >
        <SubjectFormFields subjectId={subject.id} isNew={isNew} onAddExam={addExam} />
      </FormScreen>
      <DiscardSheet sheet={discardSheet} />
      <DeleteSubjectSheet
        sheet={deleteSheet}
        subject={subject}
        onConfirm={() => commitAndLeave(commitDeletion, () => navigateToTab('/subjects'))}
      />
    </FormProvider>
  );
}
