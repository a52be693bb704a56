import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { BreakPhase } from './BreakPhase';
import { StudyPhase } from './StudyPhase';
import { TimerControls } from './TimerControls';
import { useTimerReading } from './useTimerReading';

/** The current phase and the controls: the only part of the screen that each second re-renders. */
export function TimerPanel({ timer, subject, onStop }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const reading = useTimerReading(timer);
  const { isBreak } = reading.phase;
  const Phase = isBreak ? BreakPhase : StudyPhase;

  return (
    <View style={[styles.panel, isCompactLayout && styles.compactPanel]}>
      <Phase timer={timer} subject={subject} reading={reading} />
      <TimerControls isRunning={isTimerRunning(timer)} isBreak={isBreak} onStop={onStop} />
      {reading.earlierMinutes > 0 && (
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('timer.dial.earlierTime', { duration: formatDuration(reading.earlierMinutes) })}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.gutter },
  compactPanel: { gap: SPACING.sm },
});
