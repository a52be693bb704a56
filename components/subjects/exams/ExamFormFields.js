import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useNow';
import { getInitialCalendarDate } from '../../../services/exams/examForm';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { FormField, FormTextField } from '../../ui/form/FormField';
import { TimeField } from '../../ui/form/TimeField';
import { DurationPresets } from './DurationPresets';
import { ExamOverlapNotice } from './ExamOverlapNotice';

export function ExamFormFields({ subjectExams, otherExams }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <FormTextField name="title" label={t('exams.editor.title')} />
      <FormField
        name="date"
        render={(fieldProps) => (
          <DateField
            isYearShown
            label={t('exams.editor.date')}
            minDate={today}
            initialDate={getInitialCalendarDate(subjectExams, today)}
            {...fieldProps}
          />
        )}
      />
      <Columns>
        <FormField
          name="startTime"
          render={(fieldProps) => (
            <TimeField isClearable label={t('exams.editor.startTime')} {...fieldProps} />
          )}
        />
        <FormTextField
          name="durationMin"
          label={t('exams.editor.duration')}
          placeholder={t('exams.editor.durationPlaceholder')}
          inputMode="numeric"
        />
      </Columns>
      <DurationPresets />
      <ExamOverlapNotice exams={[...subjectExams, ...otherExams]} />
      <FormTextField
        name="location"
        label={t('exams.editor.location')}
        placeholder={t('exams.editor.locationPlaceholder')}
        icon={MapPin}
      />
    </>
  );
}
