import { useFormContext, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSheet } from '../../../hooks/useSheet';
import { upsertRecord } from '../../../utils/records';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { EditorHeader } from '../../ui/form/EditorHeader';
import { FormScreen } from '../../ui/form/FormScreen';
import { useLimitCheck } from '../useLimitCheck';
import { DeleteSubjectSheet } from './DeleteSubjectSheet';
import { SubjectFormFields } from './SubjectFormFields';
import { useSubjectExams } from './useSubjectExams';

export function SubjectEditor() {
  const { t } = useTranslation();
  const { handleSubmit } = useFormContext();
  const { isDirty, defaultValues } = useFormState();
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  const { subjectExams, otherExams } = useSubjectExams();
  const subjects = useAppStore((state) => state.subjects);
  const saveSubject = useAppStore((state) => state.saveSubject);
  const deleteSubject = useAppStore((state) => state.deleteSubject);
  const showToast = useAppStore((state) => state.showToast);
  const checkLimits = useLimitCheck();
  const deleteSheet = useSheet();

  function saveAndLeave({ isNew, draftExams, ...subject }) {
    const subjectCount = upsertRecord(subjects, subject).length;
    if (!checkLimits({ subjectCount, examCount: subjectExams.length + otherExams.length })) return;

    commitAndLeave(() => {
      saveSubject(subject, draftExams);
      showToast(t('subjects.editor.saved', { name: subject.name.trim() }));
    });
  }

  function deleteAndLeave() {
    commitAndLeave(() => {
      deleteSubject(defaultValues.id);
      showToast(t('subjects.deletion.done', { name: defaultValues.name }));
    });
  }

  const header = (
    <EditorHeader
      title={t(defaultValues.isNew ? 'subjects.editor.newTitle' : 'subjects.editor.editTitle')}
      deleteLabel={t('subjects.deletion.action')}
      onDelete={defaultValues.isNew ? null : deleteSheet.open}
    />
  );

  return (
    <>
      <FormScreen
        header={header}
        footer={<Button label={t('subjects.editor.save')} onPress={handleSubmit(saveAndLeave)} />}
      >
        <SubjectFormFields isNew={defaultValues.isNew} />
      </FormScreen>
      <DiscardSheet sheet={discardSheet} />
      <DeleteSubjectSheet sheet={deleteSheet} subject={defaultValues} onConfirm={deleteAndLeave} />
    </>
  );
}
