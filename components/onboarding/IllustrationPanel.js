import { useState } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';

const CANVAS_WIDTH = 350;

function getFitStyle(panelSize, canvasSize) {
  if (!panelSize || !canvasSize?.height) return { opacity: 0 };
  const scale = Math.min(panelSize.width / canvasSize.width, panelSize.height / canvasSize.height);
  return { transform: [{ scale }] };
}

/** Lays a decorative illustration out at a fixed width, then scales it to fit the panel. */
export function IllustrationPanel({ children }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const [panelSize, setPanelSize] = useState(null);
  const [canvasSize, setCanvasSize] = useState(null);
  // The canvas widens with the text, so that no label wraps.
  const width = CANVAS_WIDTH * Math.max(1, fontScale);

  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setPanelSize(nativeEvent.layout)}
      style={styles.panel}
    >
      <View
        onLayout={({ nativeEvent }) => setCanvasSize(nativeEvent.layout)}
        style={[styles.canvas, { width }, getFitStyle(panelSize, canvasSize)]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  panel: {
    flexGrow: 1,
    minHeight: 120,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.md,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.accentMuted,
  },
  canvas: { position: 'absolute', gap: SPACING.md, padding: SPACING.lg },
}));
