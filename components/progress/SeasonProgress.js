import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { findWeekIndex } from '../../services/history/listSeasonWeeks';
import { selectSeasonRecords } from '../../store/selectSeasonRecords';
import { sumMinutes } from '../../utils/records';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { StatRow } from '../ui/StatRow';
import { SeasonChart } from './SeasonChart';
import { SubjectProgressList } from './SubjectProgressList';
import { SelectedWeekHeader } from './SelectedWeekHeader';

function SeasonTotals() {
  const { t } = useTranslation();
  const { formatRoundedDuration } = useFormatter();
  const today = useToday();
  const { countedSessions, entries } = useAppStore(selectSeasonRecords);

  const stats = Object.entries({
    studied: entries,
    plannedSoFar: countedSessions.filter(({ date }) => date <= today),
    plannedInAll: countedSessions,
  }).map(([name, records]) => ({
    value: formatRoundedDuration(sumMinutes(records)),
    label: t(`progress.season.${name}`),
  }));

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}

/** The season's totals, its chart, and the selected one of `weeks` by subject. */
export function SeasonProgress({ weeks }) {
  const { t } = useTranslation();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const selectedIndex = findWeekIndex(weeks, selectedDate);
  const { subjectRows } = weeks[selectedIndex];
  const selectWeek = (index) => setSelectedDate(weeks[index].startDate);

  return (
    <SubjectProgressList rows={subjectRows}>
      <SeasonTotals />
      <SeasonChart weeks={weeks} selectedIndex={selectedIndex} onSelect={selectWeek} />
      <SelectedWeekHeader weeks={weeks} selectedIndex={selectedIndex} onSelect={selectWeek} />
      {subjectRows.length === 0 && (
        <Notice tone="neutral" message={t('progress.season.emptyWeek')} />
      )}
    </SubjectProgressList>
  );
}
