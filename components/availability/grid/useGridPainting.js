import { useState } from 'react';

import { isJsonEqual } from '../../../utils/isJsonEqual';
import { getCellAtPoint } from './gridGeometry';
import { useStrokeGesture } from './useStrokeGesture';

/**
 * Turns gestures on the cells into strokes, each `{ startCell, endCell }`. `activeStroke` is the
 * one under the finger, or null; `onStroke` receives it when the finger lifts.
 */
export function useGridPainting({ gridWidth, gridRange }, onStroke) {
  const [activeStroke, setActiveStroke] = useState(null);

  const toStroke = (startPoint, endPoint) => ({
    startCell: getCellAtPoint(startPoint, gridWidth, gridRange),
    endCell: getCellAtPoint(endPoint, gridWidth, gridRange),
  });

  const handlers = {
    onMove(startPoint, endPoint) {
      const stroke = toStroke(startPoint, endPoint);
      // A move within one cell renders nothing.
      setActiveStroke((current) => (isJsonEqual(current, stroke) ? current : stroke));
    },
    onComplete(startPoint, endPoint) {
      setActiveStroke(null);
      onStroke(toStroke(startPoint, endPoint));
    },
    onCancel() {
      setActiveStroke(null);
    },
  };

  return { activeStroke, gesture: useStrokeGesture(handlers) };
}
