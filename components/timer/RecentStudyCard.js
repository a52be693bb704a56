import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useToday } from '../../hooks/useNow';
import { countRecentSessions, listRecentDays } from '../../services/timer/recentStudy';
import { SPACING } from '../../theme/tokens';
import { sumMinutes } from '../../utils/records';
import { padTwoDigits } from '../../utils/text';
import { splitMinutes, toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { RecentStudyChart } from './RecentStudyChart';

function RecentTotals({ totalMinutes }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const sessions = useAppStore((state) => state.sessions);
  const { doneCount, dueCount } = countRecentSessions(sessions, toWallClock(useNow()));

  const title = t('timer.recent.title');
  const duration = formatDuration(totalMinutes);
  const { hours, minutes } = splitMinutes(totalMinutes);
  const shortDuration =
    hours > 0 && minutes > 0
      ? t('timer.recent.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) })
      : duration;
  const sessionsText =
    dueCount > 0 ? t('timer.recent.sessions', { doneCount, count: dueCount }) : null;

  return (
    <View
      accessible
      aria-label={[title, duration, sessionsText].filter(Boolean).join(', ')}
      style={styles.totals}
    >
      <AppText variant="overline" color="textSecondary">
        {title}
      </AppText>
      <AppText variant="numeral" style={styles.duration}>
        {shortDuration}
      </AppText>
      {sessionsText && (
        <AppText variant="caption" color="textSecondary">
          {sessionsText}
        </AppText>
      )}
    </View>
  );
}

/** The time logged in the last seven days, as a total and as a chart. */
export function RecentStudyCard() {
  const subjects = useAppStore((state) => state.subjects);
  const logs = useAppStore((state) => state.logs);
  const today = useToday();
  const days = listRecentDays({ subjects, logs, today });

  return (
    <Card style={styles.card}>
      <RecentTotals totalMinutes={sumMinutes(days)} />
      <RecentStudyChart days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  totals: { flexGrow: 1 },
  duration: { fontSize: 44, lineHeight: 48 },
});
