import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { toExamFormValues } from '../../../services/exams/examForm';
import { validateExamForm } from '../../../services/exams/validateExamForm';
import { useValidatedForm } from '../../ui/form/useValidatedForm';

export function useExamForm(exam) {
  const { t } = useTranslation();
  const today = useToday();

  return useValidatedForm({
    defaultValues: toExamFormValues(exam),
    validate: (values) => validateExamForm(values, { savedDate: exam.date, today, t }),
  });
}
