import { useFormContext, useWatch } from 'react-hook-form';

import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { getInitialCalendarDate } from '../../../services/exams/examForm';
import * as icons from '../../../theme/icons';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { DurationPresets } from '../../ui/form/DurationPresets';
import { FormField, FormTextField } from '../../ui/form/FormField';
import { TimeField } from '../../ui/form/TimeField';
import { ExamOverlapNotice } from './ExamOverlapNotice';

const PRESET_MINUTES = [60, 90, 120, 180];

function ExamDurationPresets() {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const durationText = useWatch({ name: 'durationMin' });

  function selectDuration(minutes) {
    setValue('durationMin', String(minutes), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <DurationPresets
      label={t('exams.editor.duration')}
      presets={PRESET_MINUTES}
      value={Number(durationText)}
      onChange={selectDuration}
    />
  );
}

/** `subjectExams` are in order of entry. */
export function ExamFormFields({ subjectExams }) {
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
      <ExamDurationPresets />
      <ExamOverlapNotice />
      <FormTextField
        name="location"
        label={t('exams.editor.location')}
        placeholder={t('exams.editor.locationPlaceholder')}
        icon={icons.mapPin}
      />
    </>
  );
}
