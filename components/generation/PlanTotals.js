import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card, CardList } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { StatRow } from '../ui/StatRow';
import { SubjectDot } from '../ui/SubjectDot';

// With a longer name, the bars move beneath the names.
const MAX_INLINE_NAME_LENGTH = 11;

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

function SubjectTotalRow({ subject, minutes, maxMinutes, isStacked }) {
  const { formatDuration } = useFormatter();
  const { getSubjectColor } = useTheme();
  const duration = formatDuration(minutes);
  const barProps = { fraction: minutes / maxMinutes, color: getSubjectColor(subject.colour) };

  return (
    <View accessible aria-label={`${subject.name}, ${duration}`} style={styles.row}>
      <View style={styles.line}>
        <SubjectDot colour={subject.colour} />
        <AppText variant="bodyStrong" style={styles.fill}>
          {subject.name}
        </AppText>
        {!isStacked && <ProgressBar {...barProps} style={styles.inlineBar} />}
        <AppText variant="caption" color="textSecondary" style={styles.duration}>
          {duration}
        </AppText>
      </View>
      {isStacked && <ProgressBar {...barProps} />}
    </View>
  );
}

/** The time of each subject in a `summarizePlan` result. */
export function SubjectTotals({ summary: { subjectTotals } }) {
  const isCompactLayout = useIsCompactLayout();
  const hasLongName = subjectTotals.some(
    ({ subject }) => subject.name.length > MAX_INLINE_NAME_LENGTH,
  );

  return (
    <CardList>
      {subjectTotals.map((total) => (
        <SubjectTotalRow
          key={total.subject.id}
          {...total}
          maxMinutes={subjectTotals[0].minutes}
          isStacked={isCompactLayout || hasLongName}
        />
      ))}
    </CardList>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  inlineBar: { width: '30%' },
  // Wide enough for "18 h 45 min", so that the bars line up.
  duration: { minWidth: 82, textAlign: 'right' },
});
