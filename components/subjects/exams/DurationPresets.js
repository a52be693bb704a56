import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { Chip, ChipGroup } from '../../ui/Chip';

const PRESET_MINUTES = [60, 90, 120, 180];

/** Fills the exam form's duration with one tap. */
export function DurationPresets() {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { setValue } = useFormContext();
  const durationText = useWatch({ name: 'durationMin' });

  function selectDuration(minutes) {
    setValue('durationMin', String(minutes), { shouldDirty: true, shouldValidate: true });
  }

  return (
    <ChipGroup role="radiogroup" aria-label={t('exams.editor.durationPresets')}>
      {PRESET_MINUTES.map((minutes) => (
        <Chip
          key={minutes}
          role="radio"
          label={formatDuration(minutes)}
          isSelected={Number(durationText) === minutes}
          onPress={() => selectDuration(minutes)}
        />
      ))}
    </ChipGroup>
  );
}
