import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCountdown, formatRemainingMinutes } from '../../services/timer/timerDisplay';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { SPACING } from '../../theme/tokens';
import { MS_PER_MINUTE } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { SubjectDot } from '../ui/SubjectDot';
import { PhaseStrip } from './PhaseStrip';
import { TimerDial } from './TimerDial';

/** The countdown of a break. `reading` comes from `useTimerReading`. */
export function BreakPhase({ timer, subject, reading }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor } = useTheme();
  const { session, phase, studiedMs } = reading;

  const color = getSubjectColor(subject.colour);
  const studied = formatter.formatDuration(Math.floor(studiedMs / MS_PER_MINUTE));
  const studiedText = session
    ? t('timer.break.studiedOfPlanned', {
        studied,
        planned: formatter.formatDuration(session.minutes),
      })
    : t('progress.studiedOnly', { studied });

  return (
    <>
      <View style={styles.heading}>
        <View style={styles.subject}>
          <SubjectDot colour={subject.colour} />
          <AppText variant="overline" color="textSecondary" isCentered style={styles.name}>
            {subject.name}
          </AppText>
        </View>
        <AppText role="heading" variant="title" isCentered>
          {t('timer.break.title')}
        </AppText>
      </View>
      <TimerDial
        label={t('timer.break.timeLeft', {
          duration: formatRemainingMinutes(phase.remainingMs, formatter),
        })}
        clockText={formatCountdown(phase.remainingMs)}
        caption={t('timer.break.label')}
        color={color}
        isPaused={!isTimerRunning(timer)}
        fraction={phase.elapsedMs / (phase.elapsedMs + phase.remainingMs)}
      />
      <PhaseStrip rhythm={timer.rhythm} reading={reading} color={color} caption={studiedText} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignSelf: 'stretch', gap: 2 },
  subject: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  name: { flexShrink: 1 },
});
