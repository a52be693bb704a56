import { useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { DEFAULT_PERIOD_START_TIMES } from '../../../services/import/periods';
import { findSavedPeriodStartTimes } from '../../../services/import/preview/periodStartTimes';
import * as icons from '../../../theme/icons';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { EmptyState } from '../../ui/EmptyState';
import { FieldError } from '../../ui/form/Field';
import { TimeField } from '../../ui/form/TimeField';
import { ImportFrame } from '../ImportFrame';

/** Asks for the `{ am, pm }` start times of those `rows` that give only a half of the day. */
export function PeriodQuestion({ rows, previousAnswer, onAnswer, onBack }) {
  const { t } = useTranslation();
  const exams = useAppStore((state) => state.exams);
  const [times, setTimes] = useState(() => ({
    ...DEFAULT_PERIOD_START_TIMES,
    ...findSavedPeriodStartTimes(rows, exams),
    ...previousAnswer,
  }));
  const isInOrder = times.am < times.pm;
  useAnnouncement(t('import.periods.title'));

  return (
    <ImportFrame
      onBack={onBack}
      footer={
        <Button
          label={t('import.periods.submit')}
          disabled={!isInOrder}
          onPress={() => onAnswer(times)}
        />
      }
    >
      <EmptyState
        icon={icons.clock}
        title={t('import.periods.title')}
        message={t('import.periods.message')}
      />
      <Columns>
        {Object.entries(times).map(([period, time]) => (
          <TimeField
            key={period}
            label={t(`import.periods.labels.${period}`)}
            value={time}
            onChange={(nextTime) => setTimes({ ...times, [period]: nextTime })}
          />
        ))}
      </Columns>
      {!isInOrder && <FieldError message={t('import.periods.orderError')} />}
    </ImportFrame>
  );
}
