import { FormProvider, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { parseExamFormValues } from '../../../services/exams/examForm';
import { upsertRecord } from '../../../utils/records';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { EditorHeader } from '../../ui/form/EditorHeader';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextButton } from '../../ui/TextButton';
import { useLimitCheck } from '../useLimitCheck';
import { DeleteExamSheet } from './DeleteExamSheet';
import { ExamFormFields } from './ExamFormFields';
import { SubjectCaption } from './SubjectCaption';
import { useExamForm } from './useExamForm';

/** Edits `exam` of `subject`. `onAddAnother` gets the saved exam. */
export function ExamEditor({ exam, subject, isNew, onAddAnother }) {
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const exams = useAppStore((state) => state.exams);
  const saveExam = useAppStore((state) => state.saveExam);
  const deleteExam = useAppStore((state) => state.deleteExam);
  const form = useExamForm(exam);
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  const checkLimits = useLimitCheck();
  const deleteSheet = useSheet();

  function createSubmitHandler(onValidExam) {
    return form.handleSubmit((values) => {
      const examCount = upsertRecord(exams, exam).length;
      if (checkLimits({ examCount })) onValidExam(parseExamFormValues(values));
    });
  }

  const saveAndLeave = createSubmitHandler((validExam) => {
    commitAndLeave(() => saveExam(validExam));
  });

  const saveAndAddAnother = createSubmitHandler((validExam) => {
    saveExam(validExam);
    onAddAnother(validExam);
  });

  const header = (
    <EditorHeader
      title={t(isNew ? 'exams.editor.newTitle' : 'exams.editor.editTitle')}
      deleteLabel={t('exams.deletion.action')}
      onDelete={isNew ? null : deleteSheet.open}
    />
  );

  const footer = (
    <>
      <Button label={t('exams.editor.save')} onPress={saveAndLeave} />
      {isNew && (
        <TextButton
          label={t('exams.editor.saveAndAdd')}
          onPress={saveAndAddAnother}
          style={styles.addAnotherButton}
        />
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <FormScreen header={header} footer={footer}>
        <SubjectCaption colour={subject.colour} text={formatDetails([subject.name, exam.code])} />
        <ExamFormFields subjectExams={exams.filter(({ subjectId }) => subjectId === subject.id)} />
      </FormScreen>
      <DiscardSheet sheet={discardSheet} />
      <DeleteExamSheet
        sheet={deleteSheet}
        exam={exam}
        subject={subject}
        onConfirm={() => commitAndLeave(() => deleteExam(exam.id))}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  addAnotherButton: { justifyContent: 'center' },
});
