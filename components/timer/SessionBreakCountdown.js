import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { getLocalStart } from '../../services/progress/logTimes';
import { formatCountdown, formatRemainingMinutes } from '../../services/timer/timerDisplay';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';
import { useSecondClock } from './useSecondClock';

/** Counts down the break between Stop and the next session. */
export function SessionBreakCountdown({ sessionBreak }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { colors } = useTheme();
  const startedAt = new Date(sessionBreak.startedAt);
  const endsAt = new Date(sessionBreak.endsAt);
  const now = useSecondClock(endsAt.getTime());

  const remainingMs = Math.max(0, endsAt - now);
  const isOver = remainingMs === 0;
  const time = formatter.formatTime(getLocalStart(endsAt).startTime);
  const duration = formatRemainingMinutes(remainingMs, formatter);

  return (
    <View
      accessible
      role="timer"
      aria-label={isOver ? t('timer.break.over') : t('timer.break.timeLeft', { duration })}
      style={styles.container}
    >
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="heading">
            {t(isOver ? 'timer.break.over' : 'timer.break.title')}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isOver ? t('timer.break.ready') : t('timer.break.until', { time })}
          </AppText>
        </View>
        {!isOver && (
          <AppText variant="numeral" style={styles.countdown}>
            {formatCountdown(remainingMs)}
          </AppText>
        )}
      </View>
      <ProgressBar
        fraction={isOver ? 1 : 1 - remainingMs / (endsAt - startedAt)}
        color={colors.accent}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.card, paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  countdown: { fontSize: 44, lineHeight: 48 },
});
