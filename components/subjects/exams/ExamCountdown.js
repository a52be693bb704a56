import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import {
  describeExamCountdown,
  getExamName,
  getVisibleExamCode,
} from '../../../services/exams/examText';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { countDaysBetween } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

function DayCount({ count, color }) {
  const { t } = useTranslation();

  if (count === 0) {
    return (
      <AppText variant="numeral" style={{ color }}>
        {t('format.today')}
      </AppText>
    );
  }

  return (
    <View style={styles.dayCount}>
      <AppText variant="numeral" style={[styles.numeral, { color }]}>
        {count}
      </AppText>
      <AppText variant="overline" color="textSecondary">
        {t('exams.countdown.days', { count })}
      </AppText>
    </View>
  );
}

/**
 * The days until `exam`, in the hex `color`, as one button for a `CardList`. `overline` and
 * `footnote` are optional lines above and beneath the exam's own. It takes Touchable's props.
 */
export function ExamCountdown({ exam, subject, color, overline, footnote, ...touchableProps }) {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatTime } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const today = useToday();
  const details = formatDetails([
    formatDate(exam.date),
    exam.startTime && formatTime(exam.startTime),
    exam.location,
    getVisibleExamCode(exam),
  ]);
  const label = t('exams.countdown.label', {
    countdown: describeExamCountdown(exam, today, t, subject),
    details: formatDetails([details, footnote]),
  });

  return (
    <Touchable label={label} style={styles.row} {...touchableProps}>
      <DayCount count={countDaysBetween(today, exam.date)} color={color} />
      <View style={styles.text}>
        {overline && (
          <AppText variant="overline" color="textSecondary">
            {overline}
          </AppText>
        )}
        <AppText variant="heading">{getExamName(exam, subject)}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
        {footnote && (
          <AppText variant="caption" color="textSecondary">
            {footnote}
          </AppText>
        )}
      </View>
      {!isCompactLayout && <Icon icon={icons.chevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card, padding: SPACING.lg },
  dayCount: { alignItems: 'center' },
  numeral: { fontSize: 52, lineHeight: 52 },
  text: { flex: 1, gap: 1 },
});
