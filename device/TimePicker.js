import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { createSheetComponent } from '../components/ui/createSheetComponent';
import { useFormatter } from '../hooks/useFormatter';
import { useServices } from '../hooks/useServices';
import { useSheetStackEntry } from '../hooks/useSheetStack';
import { useTheme } from '../hooks/useTheme';
import { useTranslation } from '../hooks/useTranslation';
import { toInstant, toTimeString, toWallClock } from '../utils/times';

// The pickers work on Dates. No clock change falls on this day, so every time of day exists.
const REFERENCE_DATE = '2024-01-15';

function toPickerValue(time) {
  return toInstant(REFERENCE_DATE, time);
}

function fromPickerValue(pickerValue) {
  return toTimeString(toWallClock(pickerValue).minuteOfDay);
}

function IosTimePicker({ sheet, title, value, onSelect }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const [pickerValue, setPickerValue] = useState(() => toPickerValue(value));

  function confirmTime() {
    onSelect(fromPickerValue(pickerValue));
    sheet.close();
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={title}
      footer={<Button label={t('common.done')} onPress={confirmTime} />}
    >
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={theme.name}
        value={pickerValue}
        onValueChange={(_event, nextValue) => setPickerValue(nextValue)}
        style={styles.spinner}
      />
    </BottomSheet>
  );
}

function AndroidTimePicker({ sheet, value, onSelect }) {
  const { locale } = useFormatter();
  const { system } = useServices();

  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: locale.uses24HourClock,
      value: toPickerValue(value),
      onValueChange(_event, pickerValue) {
        onSelect(fromPickerValue(pickerValue));
        sheet.finishClosing();
      },
      onDismiss: sheet.finishClosing,
      onError(error) {
        system.logError(error);
        sheet.finishClosing();
      },
    }),
  );

  useEffect(() => {
    openDialog();
  }, []);

  useSheetStackEntry(() => DateTimePickerAndroid.dismiss('time'));

  return null;
}

/** The phone's own time picker. It opens with `sheet`; times are `HH:mm`. */
export const TimePicker = createSheetComponent(
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker,
);

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
