import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import { SUBJECT_COLORS } from '../../theme/colors';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from '../ui/Icon';
import { SubjectDot } from '../ui/SubjectDot';

const THUMBNAIL_HEIGHT = 54;
const CELL_GAP = 3;

const LIST_COLORS = SUBJECT_COLORS.slice(0, 4).map(({ light }) => light);
const [BLUE, GREEN, PINK, ORANGE] = LIST_COLORS;
const CALENDAR_COLORS = [
  [BLUE, null, ORANGE, null, GREEN],
  [PINK, GREEN, null, BLUE, null],
  [null, BLUE, PINK, null, ORANGE],
];

export function CalendarThumbnail() {
  const styles = useStyles();
  const { getSubjectColor } = useTheme();

  return (
    <View aria-hidden style={styles.calendar}>
      {CALENDAR_COLORS.map((weekColors, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {weekColors.map((colour, dayIndex) => (
            <View
              key={dayIndex}
              style={[styles.cell, colour && { backgroundColor: getSubjectColor(colour) }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

export function ListThumbnail() {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.list}>
      {LIST_COLORS.map((colour) => (
        <View key={colour} style={styles.listRow}>
          <SubjectDot colour={colour} />
          <View style={styles.textLine} />
        </View>
      ))}
    </View>
  );
}

export function ExamsThumbnail() {
  const styles = useStyles();
  const { getSubjectColor } = useTheme();

  return (
    <View aria-hidden style={styles.list}>
      {[BLUE, GREEN, PINK].map((colour) => (
        <View key={colour} style={styles.listRow}>
          <Icon icon={icons.flag} color={getSubjectColor(colour)} size={13} />
          <View style={styles.textLine} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  calendar: { height: THUMBNAIL_HEIGHT, gap: CELL_GAP },
  week: { flex: 1, flexDirection: 'row', gap: CELL_GAP },
  cell: { flex: 1, borderRadius: SPACING.xs, backgroundColor: colors.surfaceMuted },
  list: { height: THUMBNAIL_HEIGHT, justifyContent: 'space-around' },
  listRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  textLine: { flex: 1, height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
}));
