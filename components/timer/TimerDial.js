import { View, useWindowDimensions } from 'react-native';

import { TYPOGRAPHY } from '../../theme/tokens';
import { clampNumber } from '../../utils/clampNumber';
import { AppText } from '../ui/AppText';
import { TimerRing } from './TimerRing';

// The ring shrinks on a short screen, so that the controls stay in view.
const RING_SIZE_RANGE = { min: 196, max: 276 };
const RING_TO_WINDOW_HEIGHT_RATIO = 0.31;

// These keep the text inside the ring.
const MAX_FULL_SIZE_CLOCK_LENGTH = '59:59'.length;
const LONG_CLOCK_SCALE = 0.85;
const MAX_CAPTION_FONT_SCALE = 1.3;

function useRingSize() {
  const preferredSize = Math.round(useWindowDimensions().height * RING_TO_WINDOW_HEIGHT_RATIO);
  return clampNumber(preferredSize, RING_SIZE_RANGE.min, RING_SIZE_RANGE.max);
}

function getClockStyle(ringSize, clockText) {
  const lengthScale = clockText.length > MAX_FULL_SIZE_CLOCK_LENGTH ? LONG_CLOCK_SCALE : 1;
  const scale = (ringSize / RING_SIZE_RANGE.max) * lengthScale;
  const { fontSize, lineHeight } = TYPOGRAPHY.clock;
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

/**
 * A clock and its caption in a `TimerRing`, whose props it takes. Screen readers get only `label`,
 * and no announcement.
 */
export function TimerDial({ label, clockText, caption, isPaused, ...ringProps }) {
  const ringSize = useRingSize();

  return (
    <View accessible role="timer" aria-label={label}>
      <TimerRing size={ringSize} isPaused={isPaused} {...ringProps}>
        <AppText
          variant="clock"
          color={isPaused ? 'textSecondary' : 'text'}
          style={getClockStyle(ringSize, clockText)}
        >
          {clockText}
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
  );
}
