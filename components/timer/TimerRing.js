import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../hooks/useTheme';

const STROKE_WIDTH = 12;
const MARK_RADIUS = 3.5;
const PAUSED_OPACITY = 0.45;
const FULL_TURN_RADIANS = 2 * Math.PI;

/**
 * A ring of `size` points around `children`, filled clockwise from the top to `fraction`. A dot
 * stands at `markFraction` unless that is null.
 */
export function TimerRing({ size, fraction, markFraction = null, color, isPaused, children }) {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = FULL_TURN_RADIANS * radius;
  const ringProps = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: STROKE_WIDTH };
  const isMarkOnSolidArc = !isPaused && fraction >= markFraction;

  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...ringProps} stroke={colors.border} />
        <Circle
          {...ringProps}
          stroke={color}
          strokeOpacity={isPaused ? PAUSED_OPACITY : 1}
          strokeLinecap="round"
          strokeDasharray={[circumference, circumference]}
          strokeDashoffset={circumference * (1 - fraction)}
          transform={`rotate(-90 ${center} ${center})`}
        />
        {markFraction !== null && (
          <Circle
            cx={center + radius * Math.sin(markFraction * FULL_TURN_RADIANS)}
            cy={center - radius * Math.cos(markFraction * FULL_TURN_RADIANS)}
            r={MARK_RADIUS}
            fill={isMarkOnSolidArc ? colors.onFill : colors.text}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
