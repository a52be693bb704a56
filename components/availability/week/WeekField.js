import { useController, useFormContext } from 'react-hook-form';

import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeWeeklyTotal } from '../../../services/availability/availabilityText';
import { applyStroke } from '../../../services/availability/gridCells';
import { WeekEditor } from './WeekEditor';

/** A `WeekEditor` for the `week` field of the enclosing form. Each change announces the total. */
export function WeekField({ presets }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader } = useServices();
  const { getValues } = useFormContext();
  const { value: week, onChange } = useController({ name: 'week' }).field;

  function changeWeek(nextWeek) {
    onChange(nextWeek);
    screenReader.announce(describeWeeklyTotal(nextWeek, { t, formatter }));
  }

  // Reads the form, not `week`, because a second tap can arrive before the first has rendered.
  const commitStroke = (stroke) => changeWeek(applyStroke(getValues('week'), stroke));

  return <WeekEditor week={week} presets={presets} onChange={changeWeek} onStroke={commitStroke} />;
}
