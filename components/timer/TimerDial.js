import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { getLocalStart } from '../../services/timer/logHistory';
import {
  describeTimerStatus,
  formatElapsedTime,
  getRingFractions,
} from '../../services/timer/timerDisplay';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { TYPOGRAPHY } from '../../theme/tokens';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Badge } from '../ui/Badge';
import { TimerRing } from './TimerRing';
import { useElapsedMs } from './useElapsedMs';

// The ring shrinks on a short screen, so that the controls stay in view.
const RING_SIZE_RANGE = { min: 208, max: 276 };
const RING_TO_WINDOW_HEIGHT_RATIO = 0.33;

// These keep the text inside the ring.
const CLOCK_SCALE_WITH_HOURS = 0.85;
const MAX_CAPTION_FONT_SCALE = 1.3;

function useRingSize() {
  const preferredSize = Math.round(useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO);
  return Math.min(RING_SIZE_RANGE.max, Math.max(RING_SIZE_RANGE.min, preferredSize));
}

function getClockStyle(ringSize, minutes) {
  const lengthScale = minutes < MINUTES_PER_HOUR ? 1 : CLOCK_SCALE_WITH_HOURS;
  const scale = (ringSize / RING_SIZE_RANGE.max) * lengthScale;
  const { fontSize, lineHeight } = TYPOGRAPHY.clock;
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/**
 * The clock, its ring and the status badge: the only part of the screen that a tick re-renders.
 * The clock counts on from `earlierMinutes`. Screen readers get whole minutes, and no announcement.
 */
export function TimerDial({ timer, subject, session, earlierMinutes }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor } = useTheme();
  const ringSize = useRingSize();
  const studiedMs = earlierMinutes * MS_PER_MINUTE + useElapsedMs(timer);

  const isRunning = isTimerRunning(timer);
  const studiedMinutes = Math.floor(studiedMs / MS_PER_MINUTE);
  const caption = session
    ? t('timer.dial.plannedLength', { duration: formatter.formatDuration(session.minutes) })
    : t('timer.dial.startTime', {
        time: formatter.formatTime(getLocalStart(timer.startedAt).startTime),
      });

  return (
    <>
      <View
        accessible
        role="timer"
        aria-label={`${formatter.formatDuration(studiedMinutes)} ${caption}`}
      >
        <TimerRing
          size={ringSize}
          color={getSubjectColor(subject.colour)}
          isPaused={!isRunning}
          {...getRingFractions(session, studiedMs)}
        >
          <AppText
            variant="clock"
            color={isRunning ? 'text' : 'textSecondary'}
            style={getClockStyle(ringSize, studiedMinutes)}
          >
            {formatElapsedTime(studiedMs)}
          </AppText>
          <AppText
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
          >
            {caption}
          </AppText>
        </TimerRing>
      </View>
      <Badge {...describeTimerStatus({ isRunning, session, studiedMinutes, t, formatter })} />
    </>
  );
}
