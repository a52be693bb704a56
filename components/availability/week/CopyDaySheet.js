import { useState } from 'react';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeRange } from '../../../services/availability/availabilityText';
import { WEEKDAYS } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { CardList } from '../../ui/Card';
import { CheckboxRow } from '../../ui/CheckboxRow';
import { createSheetComponent } from '../../ui/createSheetComponent';

function CopyDaySheetContent({ sheet, onChangeDays }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [targetWeekdays, setTargetWeekdays] = useState([]);
  const { weekday: sourceWeekday, ranges } = sheet.payload;

  function toggleWeekday(weekday) {
    setTargetWeekdays((current) =>
      current.includes(weekday)
        ? current.filter((other) => other !== weekday)
        : [...current, weekday],
    );
  }

  function copyRanges() {
    onChangeDays(targetWeekdays, ranges);
    sheet.close();
  }

  return (
    <BottomSheet
      sheet={sheet}
      title={t('availability.copy.title')}
      footer={
        <Button
          label={t('availability.copy.confirm', { count: targetWeekdays.length })}
          disabled={targetWeekdays.length === 0}
          onPress={copyRanges}
        />
      }
    >
      <AppText color="textSecondary">
        {t('availability.copy.message', {
          day: formatter.formatWeekday(sourceWeekday),
          times: formatter.formatList(ranges.map((range) => describeRange(range, formatter))),
        })}
      </AppText>
      <CardList>
        {WEEKDAYS.filter((weekday) => weekday !== sourceWeekday).map((weekday) => (
          <CheckboxRow
            key={weekday}
            isChecked={targetWeekdays.includes(weekday)}
            title={formatter.formatWeekday(weekday)}
            onChange={() => toggleWeekday(weekday)}
          />
        ))}
      </CardList>
    </BottomSheet>
  );
}

/** Copies one day's ranges over other days. Open `sheet` with `{ weekday, ranges }`. */
export const CopyDaySheet = createSheetComponent(CopyDaySheetContent);
