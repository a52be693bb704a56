import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { Chip } from '../../components/ui/Chip';
import { createSheetComponent } from '../../components/ui/createSheetComponent';
import { Field } from '../../components/ui/form/Field';
import { useFormatter } from '../../hooks/useFormatter';
import { padTwoDigits } from '../../utils/text';

const HOUR_OPTIONS = Array.from({ length: 24 }, (_, hour) => padTwoDigits(hour));
const MINUTE_OPTIONS = Array.from({ length: 12 }, (_, index) => padTwoDigits(index * 5));

function DigitGrid({ label, options, value, onChange }) {
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {options.map((option) => (
          <View key={option} style={styles.cell}>
            <Chip
              role="radio"
              label={option}
              accessibilityLabel={`${label} ${option}`}
              isSelected={option === value}
              onPress={() => onChange(option)}
              style={styles.chip}
            />
          </View>
        ))}
      </View>
    </Field>
  );
}

function GridTimePickerContent({ sheet, title, value, onSelect }) {
  const { formatTime } = useFormatter();
  const [hour, setHour] = useState(value.slice(0, 2));
  const [minute, setMinute] = useState(value.slice(3));
  const time = `${hour}:${minute}`;

  function confirmTime() {
    onSelect(time);
    sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} title={title} footer={<Button label="Done" onPress={confirmTime} />}>
      <AppText variant="clock" color="accent" isCentered>
        {formatTime(time)}
      </AppText>
      <DigitGrid label="Hour" options={HOUR_OPTIONS} value={hour} onChange={setHour} />
      <DigitGrid label="Minute" options={MINUTE_OPTIONS} value={minute} onChange={setMinute} />
    </BottomSheet>
  );
}

/** Stands in for the phone's time picker, in a browser and in tests. */
export const GridTimePicker = createSheetComponent(GridTimePickerContent);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '16.66%', padding: 3 },
  chip: { minWidth: 0, paddingHorizontal: 0 },
});
