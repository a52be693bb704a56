import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useNow } from '../../../hooks/useNow';
import { findNextExam } from '../../../services/exams/examSchedule';
import { describeExamCountdown } from '../../../services/exams/examText';
import { SPACING } from '../../../theme/tokens';
import { countDaysBetween } from '../../../utils/dates';
import { toWallClock } from '../../../utils/times';
import { AppText } from '../../ui/AppText';
import { Card, CardList } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { IconTile } from '../../ui/IconTile';
import { ListRow } from '../../ui/ListRow';

function openAllExams() {
  router.navigate('/exams');
}

function DayCount({ count }) {
  const { t } = useTranslation();

  if (count === 0) {
    return (
      <AppText variant="numeral" color="accent">
        {t('format.today')}
      </AppText>
    );
  }

  return (
    <View style={styles.dayCount}>
      <AppText variant="numeral" color="accent" style={styles.numeral}>
        {count}
      </AppText>
      <AppText variant="overline" color="textSecondary">
        {t('exams.countdown.days', { count })}
      </AppText>
    </View>
  );
}

function ExamsFinishedCard() {
  const { t } = useTranslation();

  return (
    <CardList>
      <ListRow
        hasChevron
        leading={<IconTile icon={CircleCheck} tone="success" size={40} />}
        title={t('exams.countdown.finished')}
        subtitle={t('exams.countdown.seeAll')}
        onPress={openAllExams}
      />
    </CardList>
  );
}

/** Counts down to the next exam and opens the list of all exams. With no exams it is absent. */
export function NextExamCard() {
  const { t } = useTranslation();
  const { formatDate, formatDetails, formatTime } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const wallClock = toWallClock(useNow());
  const exams = useAppStore((state) => state.exams);
  const exam = findNextExam(exams, wallClock);

  if (exams.length === 0) return null;
  if (!exam) return <ExamsFinishedCard />;

  const countdown = describeExamCountdown(exam, wallClock.date, t);
  const details = formatDetails([
    formatDate(exam.date),
    exam.startTime && formatTime(exam.startTime),
    exam.location,
  ]);

  return (
    <Card
      label={t('exams.countdown.label', { countdown, details })}
      accessibilityHint={t('exams.countdown.seeAll')}
      onPress={openAllExams}
      style={styles.card}
    >
      <DayCount count={countDaysBetween(wallClock.date, exam.date)} />
      <View style={styles.text}>
        <AppText variant="overline" color="textSecondary">
          {t('exams.countdown.title')}
        </AppText>
        <AppText variant="heading">{exam.title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {details}
        </AppText>
      </View>
      {!isCompactLayout && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  dayCount: { alignItems: 'center' },
  numeral: { fontSize: 52, lineHeight: 52 },
  text: { flex: 1, gap: 1 },
});
