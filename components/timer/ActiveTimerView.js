import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { listSubjectProgress } from '../../services/progress/listSubjectProgress';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { getSuggestedMinutes } from '../../services/timer/timerStop';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Screen } from '../ui/Screen';
import { ForgottenTimerSheet } from './ForgottenTimerSheet';
import { HistoryFullNotice } from './history/HistoryFullNotice';
import { ProgressHeader } from './ProgressHeader';
import { SubjectProgressRow } from './SubjectProgressRow';
import { TimerControls } from './TimerControls';
import { TimerDial } from './TimerDial';
import { TimerHeading } from './TimerHeading';
import { useTimedSession } from './useTimedSession';
import { useTimerStop } from './useTimerStop';

/** The Timer tab while `timer` runs or is paused. `onStopped` receives the summary of a stop. */
export function ActiveTimerView({ timer, subject, onStopped }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const { session, earlierMinutes } = useTimedSession(timer);
  const { requestStop, forgottenSheet } = useTimerStop({ subject, onStopped });
  const [progress] = listSubjectProgress({ subjects: [subject], sessions, logs });

  return (
    <Screen isTab>
      <HistoryFullNotice hasLink />
      <View style={[styles.timer, isCompactLayout && styles.compactTimer]}>
        <TimerHeading subject={subject} />
        <TimerDial
          timer={timer}
          subject={subject}
          session={session}
          earlierMinutes={earlierMinutes}
        />
        <TimerControls isRunning={isTimerRunning(timer)} onStop={requestStop} />
        {earlierMinutes > 0 && (
          <AppText variant="caption" color="textSecondary" isCentered>
            {t('timer.dial.earlierTime', { duration: formatDuration(earlierMinutes) })}
          </AppText>
        )}
      </View>
      <View style={styles.progress}>
        <ProgressHeader />
        <SubjectProgressRow progress={progress} isFirst isLast />
      </View>
      <ForgottenTimerSheet
        sheet={forgottenSheet}
        suggestedMinutes={getSuggestedMinutes({ subject, session, logs })}
        onConfirm={requestStop}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  timer: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl },
  compactTimer: { gap: SPACING.lg },
  progress: { gap: SPACING.sm },
});
