import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { getLocalStart } from '../../services/progress/logTimes';
import {
  describeTimerStatus,
  formatElapsedTime,
  formatRemainingMinutes,
  getRingFractions,
} from '../../services/timer/timerDisplay';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { MS_PER_MINUTE } from '../../utils/times';
import { Badge } from '../ui/Badge';
import { PhaseStrip } from './PhaseStrip';
import { TimerDial } from './TimerDial';
import { TimerHeading } from './TimerHeading';

/** The subject, the time studied and the session's status. `reading` comes from `useTimerReading`. */
export function StudyPhase({ timer, subject, reading }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor } = useTheme();
  const { session, phase, studiedMs } = reading;

  const isRunning = isTimerRunning(timer);
  const color = getSubjectColor(subject.colour);
  const studiedMinutes = Math.floor(studiedMs / MS_PER_MINUTE);
  const remainingMs = session ? session.minutes * MS_PER_MINUTE - studiedMs : 0;
  const isLastPhase = remainingMs > 0 && remainingMs <= phase.remainingMs;
  const phaseCaption = t(isLastPhase ? 'timer.timeLeft' : 'timer.break.startsIn', {
    duration: formatRemainingMinutes(isLastPhase ? remainingMs : phase.remainingMs, formatter),
  });
  const caption = session
    ? t('timer.dial.plannedLength', { duration: formatter.formatDuration(session.minutes) })
    : t('timer.dial.startTime', {
        time: formatter.formatTime(getLocalStart(timer.startedAt).startTime),
      });

  return (
    <>
      <TimerHeading subject={subject} />
      <TimerDial
        label={`${formatter.formatDuration(studiedMinutes)} ${caption}`}
        clockText={formatElapsedTime(studiedMs)}
        caption={caption}
        color={color}
        isPaused={!isRunning}
        {...getRingFractions(session, studiedMs)}
      />
      {timer.rhythm && (
        <PhaseStrip rhythm={timer.rhythm} reading={reading} color={color} caption={phaseCaption} />
      )}
      <Badge {...describeTimerStatus({ isRunning, session, studiedMinutes, t, formatter })} />
    </>
  );
}
