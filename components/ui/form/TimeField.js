import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { DAY_END_TIME, DAY_START_TIME } from '../../../utils/times';
import { PickerField } from './PickerField';

const DEFAULT_TIME = '09:00';

/**
 * Picks an `HH:mm` time with the phone's own picker, which opens at DEFAULT_TIME when there is no
 * `value`. `isClearable` lets `onChange` receive null. With `isEndTime`, midnight is 24:00.
 */
export function TimeField({
  label,
  value,
  onChange,
  error,
  isClearable = false,
  isEndTime = false,
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { TimePicker } = useServices();
  const sheet = useSheet();
  const pickerTime = value === DAY_END_TIME ? DAY_START_TIME : (value ?? DEFAULT_TIME);
  const selectTime = (time) => onChange(isEndTime && time === DAY_START_TIME ? DAY_END_TIME : time);

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? formatTime(value) : null}
        placeholder={t('common.chooseTime')}
        icon={icons.clock}
        error={error}
        onPress={sheet.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <TimePicker sheet={sheet} title={label} value={pickerTime} onSelect={selectTime} />
    </>
  );
}
