import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { Card } from '../ui/Card';
import { StatRow } from '../ui/StatRow';

/** The headline figures of a `summarizePlan` result. */
export function PlanTotals({ summary: { sessionCount, totalMinutes, dayCount } }) {
  const { t } = useTranslation();
  const { formatRoundedDuration } = useFormatter();
  const stats = [
    { value: sessionCount, label: t('generation.summary.sessions', { count: sessionCount }) },
    {
      value: formatRoundedDuration(totalMinutes),
      label: t('generation.summary.studyTime'),
    },
    { value: dayCount, label: t('generation.summary.studyDays', { count: dayCount }) },
  ];

  return (
    <Card>
      <StatRow stats={stats} />
    </Card>
  );
}
