import { useController } from 'react-hook-form';

import { useTranslation } from '../../hooks/useTranslation';
import { DAILY_MINUTES_RANGE } from '../../services/limits';
import { Stepper } from '../ui/form/Stepper';

const STEP_MINUTES = 15;
const PRESET_MINUTES = [120, 180, 240, 360];

/** Edits the `maxDailyMin` field of the enclosing form. */
export function DailyMaximumStepper() {
  const { t } = useTranslation();
  const { field } = useController({ name: 'maxDailyMin' });

  return (
    <Stepper
      label={t('availability.settings.maxDaily')}
      hint={t('availability.settings.maxDailyHint')}
      value={field.value}
      range={DAILY_MINUTES_RANGE}
      step={STEP_MINUTES}
      presets={PRESET_MINUTES}
      onChange={field.onChange}
    />
  );
}
