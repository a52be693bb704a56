import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSubjectTotal } from '../../services/planner/describeSubjectTotal';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { CardList } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SubjectDot } from '../ui/SubjectDot';

function SubjectTotalRow({ total, scaleMinutes, hasStudy }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor } = useTheme();
  const { subject, studiedMinutes, upcomingMinutes } = total;
  const { figures, change, label } = describeSubjectTotal(total, { t, formatter });
  const barMinutes = Math.max(
    subject.targetMinutes ?? scaleMinutes,
    studiedMinutes + upcomingMinutes,
    1,
  );

  return (
    <View accessible aria-label={label} style={styles.row}>
      <View style={styles.line}>
        <View style={styles.name}>
          <SubjectDot colour={subject.colour} />
          <AppText variant="bodyStrong" style={styles.shrink}>
            {subject.name}
          </AppText>
        </View>
        {change && <Badge tone="accent" label={change} />}
        <AppText variant="caption" color="textSecondary" style={styles.figures}>
          {figures}
        </AppText>
      </View>
      <ProgressBar
        color={getSubjectColor(subject.colour)}
        fraction={(hasStudy ? studiedMinutes : upcomingMinutes) / barMinutes}
        secondaryFraction={hasStudy ? upcomingMinutes / barMinutes : 0}
      />
    </View>
  );
}

/**
 * The `subjectTotals` of `summarizePlan`, with their gains and losses when `hasChanges`. Until
 * something has been studied, the bars compare the subjects; then each shows its own progress.
 */
export function SubjectTotals({ subjectTotals, hasChanges }) {
  const { t } = useTranslation();
  const hasStudy = subjectTotals.some((total) => total.studiedMinutes > 0);
  const maxMinutes = Math.max(...subjectTotals.map((total) => total.upcomingMinutes));

  if (subjectTotals.length === 0) return null;

  return (
    <>
      <CardList>
        {subjectTotals.map((total) => (
          <SubjectTotalRow
            key={total.subject.id}
            total={hasChanges ? total : { ...total, changeMinutes: 0 }}
            scaleMinutes={hasStudy ? 0 : maxMinutes}
            hasStudy={hasStudy}
          />
        ))}
      </CardList>
      {hasStudy && (
        <AppText aria-hidden variant="caption" color="textSecondary" isCentered>
          {t('generation.totals.legend')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  name: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  shrink: { flexShrink: 1 },
  figures: { flexGrow: 1, textAlign: 'right' },
});
