import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useSheet } from '../../../hooks/useSheet';
import { parseExamFormValues } from '../../../services/exams/examForm';
import { upsertRecord } from '../../../utils/records';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { EditorHeader } from '../../ui/form/EditorHeader';
import { FormScreen } from '../../ui/form/FormScreen';
import { TextButton } from '../../ui/TextButton';
import { useSubjectExams } from '../editor/useSubjectExams';
import { useLimitCheck } from '../useLimitCheck';
import { DeleteExamSheet } from './DeleteExamSheet';
import { ExamFormFields } from './ExamFormFields';
import { SubjectCaption } from './SubjectCaption';
import { useExamActions } from './useExamActions';
import { useExamForm } from './useExamForm';

/** Edits `exam` in a form of its own, nested in the subject's. `onAddAnother` gets the saved exam. */
export function ExamEditor({ exam, isNew, onAddAnother }) {
  const { t } = useTranslation();
  const [subjectName, colour] = useWatch({ name: ['name', 'colour'] });
  const { subjectExams, otherExams } = useSubjectExams();
  const { saveExam, deleteExam } = useExamActions();
  const form = useExamForm(exam);
  const { isDirty } = useFormState({ control: form.control });
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  const checkLimits = useLimitCheck();
  const deleteSheet = useSheet();

  function createSubmitHandler(onValidExam) {
    return form.handleSubmit((values) => {
      const examCount = upsertRecord(subjectExams, exam).length + otherExams.length;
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
        <SubjectCaption
          colour={colour}
          text={subjectName.trim() || t('subjects.editor.newTitle')}
        />
        <ExamFormFields subjectExams={subjectExams} otherExams={otherExams} />
      </FormScreen>
      <DiscardSheet sheet={discardSheet} />
      <DeleteExamSheet
        sheet={deleteSheet}
        exam={exam}
        onConfirm={() => commitAndLeave(() => deleteExam(exam))}
      />
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  addAnotherButton: { justifyContent: 'center' },
});
