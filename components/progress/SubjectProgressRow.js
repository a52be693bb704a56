import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { describeLoggedTime, describeStudiedTime } from '../../services/progress/progressText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SubjectDot } from '../ui/SubjectDot';

/** A row of `sumProgressBySubject`: studied against planned time. Logged time has a stronger tone. */
export function SubjectProgressRow({ progress, isFirst, isLast }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor } = useTheme();
  const { subject, plannedMinutes, studiedMinutes, loggedMinutes } = progress;
  const tickedMinutes = studiedMinutes - loggedMinutes;

  // The scale grows with time studied beyond the plan, so that both parts of the bar stay visible.
  const scaleMinutes = Math.max(plannedMinutes, studiedMinutes, 1);
  const studiedText = describeStudiedTime(progress, { t, formatter });
  const loggedText = describeLoggedTime(progress, { t, formatter });

  return (
    <CardSegment
      accessible
      aria-label={[subject.name, studiedText, loggedText].filter(Boolean).join(', ')}
      isFirst={isFirst}
      isLast={isLast}
      style={styles.row}
    >
      <View style={styles.header}>
        <View style={styles.subject}>
          <SubjectDot colour={subject.colour} />
          <AppText variant="bodyStrong" style={styles.name}>
            {subject.name}
          </AppText>
        </View>
        <AppText variant="caption" color="textSecondary">
          {studiedText}
        </AppText>
      </View>
      <ProgressBar
        fraction={loggedMinutes / scaleMinutes}
        secondaryFraction={tickedMinutes / scaleMinutes}
        color={getSubjectColor(subject.colour)}
      />
      {loggedText && (
        <AppText variant="caption" color="textSecondary">
          {loggedText}
        </AppText>
      )}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.card, paddingVertical: SPACING.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  subject: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexShrink: 1 },
});
