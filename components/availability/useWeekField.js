import { useCallback } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { describeWeeklyTotal } from '../../services/availability/availabilityText';

/** Returns the `week` of the enclosing form, and `changeWeek`, which announces the new total. */
export function useWeekField() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader } = useServices();
  const { value: week, onChange } = useController({ name: 'week' }).field;

  const changeWeek = useCallback(
    (nextWeek) => {
      onChange(nextWeek);
      screenReader.announce(describeWeeklyTotal(nextWeek, { t, formatter }));
    },
    [onChange, screenReader, t, formatter],
  );

  return { week, changeWeek };
}
