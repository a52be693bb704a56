import CalendarIcon from 'lucide-react-native/icons/calendar';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { DatePickerSheet } from './DatePickerSheet';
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

  return (
    <>
      <PickerField
        label={label}
        valueText={value ? formatValue(value) : null}
        placeholder={placeholder ?? t('common.chooseDate')}
        icon={CalendarIcon}
        error={error}
        onPress={sheet.open}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {sheet.isMounted && (
        <DatePickerSheet
          sheet={sheet}
          title={label}
          value={value}
          initialDate={initialDate}
          minDate={minDate}
          maxDate={maxDate}
          onSelect={onChange}
        />
      )}
    </>
  );
}
