import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../../../hooks/useTheme';
import { WEEKDAYS } from '../../../utils/dates';
import { CELL_INSET, ROW_HEIGHT } from './gridGeometry';

const CORNER_RADIUS = 3;
// The two cells of an hour stand closer together than two hours do.
const HALF_HOUR_INSET = 0.5;

// Each rectangle is CORNER_RADIUS smaller on every side; a stroke with round joins completes it.
function buildCellPath(columnIndex, rowIndex, columnWidth) {
  const topInset = rowIndex % 2 === 0 ? CELL_INSET : HALF_HOUR_INSET;
  const left = columnIndex * columnWidth + CELL_INSET + CORNER_RADIUS;
  const top = rowIndex * ROW_HEIGHT + topInset + CORNER_RADIUS;
  const width = columnWidth - 2 * (CELL_INSET + CORNER_RADIUS);
  const height = ROW_HEIGHT - CELL_INSET - HALF_HOUR_INSET - 2 * CORNER_RADIUS;
  return `M${left} ${top}h${width}v${height}h${-width}z`;
}

function buildGridPath(gridWidth, gridHeight) {
  const columnWidth = gridWidth / WEEKDAYS.length;
  return WEEKDAYS.flatMap((_weekday, columnIndex) =>
    Array.from({ length: gridHeight / ROW_HEIGHT }, (_, rowIndex) =>
      buildCellPath(columnIndex, rowIndex, columnWidth),
    ),
  ).join('');
}

/** The background of the grid: all its cells as one path, so that they cost one view. */
export function EmptyCells({ gridWidth, gridHeight }) {
  const { colors } = useTheme();

  return (
    <Svg width={gridWidth} height={gridHeight} style={StyleSheet.absoluteFill}>
      <Path
        d={buildGridPath(gridWidth, gridHeight)}
        fill={colors.surfaceMuted}
        stroke={colors.surfaceMuted}
        strokeWidth={2 * CORNER_RADIUS}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
