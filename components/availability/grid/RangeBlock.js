import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { CELL_INSET, getMinuteOffset } from './gridGeometry';

/** The adjacent available cells of `range`, drawn as one rounded block. */
export function RangeBlock({ range, gridRange }) {
  const styles = useStyles();
  const top = getMinuteOffset(range.startMinute, gridRange) + CELL_INSET;
  const bottom = getMinuteOffset(range.endMinute, gridRange) - CELL_INSET;

  return <View style={[styles.block, { top, height: Math.max(0, bottom - top) }]} />;
}

const useStyles = createStylesHook((colors) => ({
  block: {
    position: 'absolute',
    left: CELL_INSET,
    right: CELL_INSET,
    borderRadius: 7,
    backgroundColor: colors.accent,
    // Covers the less rounded corners of the empty cells beneath.
    outlineStyle: 'solid',
    outlineWidth: CELL_INSET,
    outlineColor: colors.surface,
  },
}));
