import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { FormField } from '../../ui/form/FormField';
import { SubjectField } from '../../ui/form/SubjectField';
import { TimeField } from '../../ui/form/TimeField';
import { DurationField } from '../DurationField';

const DURATION_PRESETS = [15, 30, 45, 60].map((minutes) => ({ minutes }));

/** The fields of the form whose values come from `toLogFormValues`. */
export function LogFields() {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <FormField name="subjectId" render={(fieldProps) => <SubjectField {...fieldProps} />} />
      <Columns>
        <FormField
          name="date"
          dependentNames={['startTime', 'duration']}
          render={(fieldProps) => (
            <DateField label={t('history.form.date')} maxDate={today} {...fieldProps} />
          )}
        />
        <FormField
          name="startTime"
          dependentNames={['duration']}
          render={(fieldProps) => <TimeField label={t('history.form.startTime')} {...fieldProps} />}
        />
      </Columns>
      <DurationField presets={DURATION_PRESETS} />
    </>
  );
}
