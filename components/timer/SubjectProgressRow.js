import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SubjectDot } from '../ui/SubjectDot';

/** A subject's logged time against planned time. `progress` comes from `listSubjectProgress`. */
export function SubjectProgressRow({ progress, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { getSubjectColor } = useTheme();
  const { subject, plannedMinutes, loggedMinutes, unloggedDoneMinutes } = progress;

  // The scale grows with time studied beyond the plan, so that both parts of the bar stay visible.
  const scaleMinutes = Math.max(plannedMinutes, loggedMinutes + unloggedDoneMinutes, 1);
  const logged = formatDuration(loggedMinutes);
  const loggedText =
    plannedMinutes > 0
      ? t('timer.progress.loggedOfPlanned', { logged, planned: formatDuration(plannedMinutes) })
      : t('timer.progress.loggedOnly', { logged });
  const unloggedDoneText =
    unloggedDoneMinutes > 0
      ? t('timer.progress.unloggedDone', { duration: formatDuration(unloggedDoneMinutes) })
      : null;

  return (
    <CardSegment
      accessible
      aria-label={[subject.name, loggedText, unloggedDoneText].filter(Boolean).join(', ')}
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
          {loggedText}
        </AppText>
      </View>
      <ProgressBar
        fraction={loggedMinutes / scaleMinutes}
        secondaryFraction={unloggedDoneMinutes / scaleMinutes}
        color={getSubjectColor(subject.colour)}
      />
      {unloggedDoneText && (
        <AppText variant="caption" color="textSecondary">
          {unloggedDoneText}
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
