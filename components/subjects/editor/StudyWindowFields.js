import { useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useToday } from '../../../hooks/useNow';
import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTranslation } from '../../../hooks/useTranslation';
import { getLastExamDate } from '../../../services/exams/examSchedule';
import { WINDOW_FIELDS } from '../../../services/subjects/studyWindow';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { FormField } from '../../ui/form/FormField';
import { Notice } from '../../ui/Notice';

function WindowDateField({ name, initialDate }) {
  const { t } = useTranslation();
  const { trigger } = useFormContext();

  return (
    <FormField
      name={name}
      render={({ value, onChange, error }) => (
        <DateField
          isClearable
          label={t(`subjects.editor.${name}`)}
          placeholder={t(`subjects.editor.${name}Placeholder`)}
          initialDate={initialDate}
          value={value}
          error={error}
          onChange={(date) => {
            onChange(date);
            // Either date can make the other valid or invalid. The focus scrolls an error into view.
            trigger(WINDOW_FIELDS, { shouldFocus: true });
          }}
        />
      )}
    />
  );
}

export function StudyWindowFields({ subjectId }) {
  const { t } = useTranslation();
  const today = useToday();
  const subjectExams = useSubjectExams(subjectId);
  const windowEnd = useWatch({ name: 'windowEnd' });
  const { defaultValues } = useFormState();
  const hasStoredWindowEnded =
    windowEnd !== null && windowEnd < today && windowEnd === defaultValues.windowEnd;

  return (
    <>
      {hasStoredWindowEnded && <Notice tone="warning" message={t('subjects.editor.windowEnded')} />}
      <Columns>
        <WindowDateField name="windowStart" />
        <WindowDateField name="windowEnd" initialDate={getLastExamDate(subjectExams)} />
      </Columns>
    </>
  );
}
