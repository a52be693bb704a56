import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '../../../hooks/useFormatter';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { getDurationMinutes, isOvernight, moveStartTime } from '../../../utils/timeRanges';
import { AppText } from '../AppText';
import { Columns } from '../Columns';
import { Field } from './Field';
import { FormField } from './FormField';
import { TimeField } from './TimeField';

/** Edits `startTime` and `endTime` in the enclosing form. An earlier end is on the next day. */
export function TimeRangeFields() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { setValue } = useFormContext();
  const [startTime, endTime] = useWatch({ name: ['startTime', 'endTime'] });
  const times = { startTime, endTime };
  const overnightNote = isOvernight(times)
    ? t('availability.times.overnight', { duration: formatDuration(getDurationMinutes(times)) })
    : null;
  useAnnouncement(overnightNote);

  const renderStartField = ({ onChange, ...fieldProps }) => (
    <TimeField
      label={t('availability.times.from')}
      onChange={(time) => {
        setValue('endTime', moveStartTime(times, time).endTime, { shouldDirty: true });
        onChange(time);
      }}
      {...fieldProps}
    />
  );

  return (
    <Field>
      <Columns>
        <FormField name="startTime" dependentNames={['endTime']} render={renderStartField} />
        <FormField
          name="endTime"
          render={(fieldProps) => (
            <TimeField label={t('availability.times.to')} isEndTime {...fieldProps} />
          )}
        />
      </Columns>
      {overnightNote && (
        <AppText variant="caption" color="textSecondary">
          {overnightNote}
        </AppText>
      )}
    </Field>
  );
}
