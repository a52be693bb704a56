import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { BREAK_MINUTES_RANGE } from '../../services/limits';
import { SPACING } from '../../theme/tokens';
import { getEarlierDate } from '../../utils/dates';
import { Card } from '../ui/Card';
import { DateField } from '../ui/form/DateField';
import { Stepper } from '../ui/form/Stepper';
import { DailyMaximumStepper } from './DailyMaximumStepper';

const BREAK_STEP_MINUTES = 5;
const BREAK_PRESET_MINUTES = [5, 10, 20];

/** Edits the daily maximum, the break and the plan's start in the enclosing form. */
export function PlanSettingsCard() {
  const { t } = useTranslation();
  const today = useToday();
  const savedPlanStart = useAppStore((state) => state.planSettings.planStart);
  const { field: breakField } = useController({ name: 'breakMin' });
  const { field: planStartField } = useController({ name: 'planStart' });

  return (
    <Card style={styles.card}>
      <DailyMaximumStepper />
      <Stepper
        label={t('availability.settings.break')}
        hint={t('availability.settings.breakHint')}
        value={breakField.value}
        range={BREAK_MINUTES_RANGE}
        step={BREAK_STEP_MINUTES}
        presets={BREAK_PRESET_MINUTES}
        onChange={breakField.onChange}
      />
      <DateField
        label={t('availability.settings.planStart')}
        value={planStartField.value}
        minDate={getEarlierDate(savedPlanStart, today)}
        onChange={planStartField.onChange}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.card },
});
