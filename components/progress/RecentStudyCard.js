import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow, useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import {
  countRecentSessions,
  describeRecentDay,
  listRecentDays,
} from '../../services/history/recentStudy';
import { selectSeasonRecords } from '../../store/selectSeasonRecords';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { sumMinutes } from '../../utils/records';
import { padTwoDigits } from '../../utils/text';
import { splitMinutes, toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { RecentStudyChart } from './RecentStudyChart';

/** Returns "17 of 19 sessions", or null when none was due. */
function useSessionsText() {
  const { t } = useTranslation();
  const sessions = useAppStore((state) => state.sessions);
  const seasonStart = useAppStore((state) => state.planSettings.seasonStart);
  const wallClock = toWallClock(useNow());
  const { doneCount, dueCount } = countRecentSessions({ sessions, seasonStart }, wallClock);

  return dueCount > 0 ? t('progress.recent.sessions', { doneCount, count: dueCount }) : null;
}

/** The time studied in the last seven days, as a total and as a chart. It opens the season. */
export function RecentStudyCard() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const seasonRecords = useAppStore(selectSeasonRecords);
  const today = useToday();
  const sessionsText = useSessionsText();
  const days = listRecentDays(seasonRecords, today);

  const title = t('progress.recent.title');
  const totalMinutes = sumMinutes(days);
  const duration = formatter.formatDuration(totalMinutes);
  const { hours, minutes } = splitMinutes(totalMinutes);
  const shortDuration =
    hours > 0 && minutes > 0
      ? t('progress.recent.hoursAndMinutes', { hours, minutes: padTwoDigits(minutes) })
      : duration;
  const totalsText = [title, duration, sessionsText].filter(Boolean).join(', ');
  const dayTexts = days.map((day) => describeRecentDay(day, { t, formatter }));

  return (
    <Card
      label={[totalsText, ...dayTexts].join('. ')}
      accessibilityHint={t('progress.recent.hint')}
      onPress={() => router.navigate('/progress')}
      style={styles.card}
    >
      <View style={styles.totals}>
        <View style={styles.titleRow}>
          <AppText variant="overline" color="textSecondary">
            {title}
          </AppText>
          <Icon icon={icons.chevronRight} color="textSecondary" size={16} />
        </View>
        <AppText variant="numeral" style={styles.duration}>
          {shortDuration}
        </AppText>
        {sessionsText && (
          <AppText variant="caption" color="textSecondary">
            {sessionsText}
          </AppText>
        )}
      </View>
      <RecentStudyChart days={days} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  totals: { flexGrow: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  duration: { fontSize: 44, lineHeight: 48 },
});
