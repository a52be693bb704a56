import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useNow';
import { toExamFormValues } from '../../../services/exams/examForm';
import { validateExamForm } from '../../../services/exams/validateExamForm';
import { createResolver } from '../../ui/form/createResolver';

export function useExamForm(exam) {
  const { t } = useTranslation();
  const today = useToday();

  return useForm({
    defaultValues: toExamFormValues(exam),
    resolver: createResolver((values) =>
      validateExamForm(values, { savedDate: exam.date, today, t }),
    ),
  });
}
