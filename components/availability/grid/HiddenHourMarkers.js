import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { RADIUS } from '../../../theme/tokens';
import { WEEKDAYS } from '../../../utils/dates';
import { Icon } from '../../ui/Icon';
import { CELL_INSET, HOUR_LABEL_WIDTH } from './gridGeometry';

const MARKER_HEIGHT = 12;
const ICONS_BY_DIRECTION = { earlier: icons.chevronUp, later: icons.chevronDown };

/**
 * An arrow in the column of each of `weekdays`, whose times are scrolled out of view in
 * `direction`, 'earlier' or 'later'. The row keeps its height when empty, so the grid never moves.
 */
export function HiddenHourMarkers({ direction, weekdays }) {
  const { t } = useTranslation();
  const { formatList, formatWeekday } = useFormatter();
  const styles = useStyles();
  if (weekdays.length === 0) return <View style={styles.row} />;

  const days = formatList(weekdays.map((weekday) => formatWeekday(weekday)));

  return (
    <View
      accessible
      role="img"
      aria-label={t(`availability.grid.${direction}`, { days })}
      style={styles.row}
    >
      {WEEKDAYS.map((weekday) => {
        const isMarked = weekdays.includes(weekday);
        return (
          <View key={weekday} style={[styles.column, isMarked && styles.marker]}>
            {isMarked && (
              <Icon icon={ICONS_BY_DIRECTION[direction]} color="onAccent" size={MARKER_HEIGHT} />
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    height: MARKER_HEIGHT,
    flexDirection: 'row',
    marginVertical: 3,
    paddingLeft: HOUR_LABEL_WIDTH,
  },
  column: { flex: 1, alignItems: 'center', marginHorizontal: CELL_INSET },
  marker: { borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}));
