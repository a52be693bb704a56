import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { SubjectDot } from '../ui/SubjectDot';

/** A row of `listSubjectProgress`: studied against planned time, with logged time in a stronger tone. */
export function SubjectProgressRow({ progress, isFirst, isLast }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { getSubjectColor } = useTheme();
  const { subject, plannedMinutes, studiedMinutes, loggedMinutes } = progress;
  const tickedMinutes = studiedMinutes - loggedMinutes;

  // The scale grows with time studied beyond the plan, so that both parts of the bar stay visible.
  const scaleMinutes = Math.max(plannedMinutes, studiedMinutes, 1);
  const durations = {
    planned: formatDuration(plannedMinutes),
    studied: formatDuration(studiedMinutes),
    logged: formatDuration(loggedMinutes),
    ticked: formatDuration(tickedMinutes),
  };
  const studiedText = t(
    plannedMinutes > 0 ? 'progress.studiedOfPlanned' : 'progress.studiedOnly',
    durations,
  );
  const loggedText = tickedMinutes > 0 ? t('progress.loggedAndTicked', durations) : null;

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
