import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { BottomSheet } from '../BottomSheet';
import { PickerCalendar } from '../PickerCalendar';
import { PickerField } from './PickerField';

/**
 * Picks a date string on a calendar. With no `value` the calendar opens at `initialDate`.
 * `isClearable` lets `onChange` receive null.
 */
export function DateField({
  label,
  value,
  onChange,
  placeholder,
  error,
  minDate,
  maxDate,
  initialDate,
  isClearable = false,
  isYearShown = false,
}) {
  const { t } = useTranslation();
  const { formatDate, formatDateWithYear } = useFormatter();
  const sheet = useSheet();
  const formatValue = isYearShown ? formatDateWithYear : formatDate;

  function selectDate(date) {
    onChange(date);
    sheet.close();
  }

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? formatValue(value) : null}
        placeholder={placeholder ?? t('common.chooseDate')}
        icon={icons.calendar}
        error={error}
        onPress={sheet.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      <BottomSheet sheet={sheet} title={label}>
        <PickerCalendar
          selectedRange={value ? { startDate: value, endDate: value } : null}
          initialDate={initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={selectDate}
        />
      </BottomSheet>
    </>
  );
}
