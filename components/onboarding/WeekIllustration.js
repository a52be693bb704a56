import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useSubjectInitials } from '../../hooks/useSubjectInitials';
import { useTheme } from '../../hooks/useTheme';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { WEEKDAYS } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

// For each weekday, the index in `subjects` of each block, or null for free time.
const SUBJECT_INDEXES = [
  [0, 1, 2],
  [1, 0, null],
  [2, 0, 1],
  [0, 1, 1],
  [1, null, 2],
  [0, 2, null],
  [null, 0, null],
];
const EXAM_POSITION = { weekday: 5, rowIndex: 0 };

function SubjectCell({ subject, isExam }) {
  const styles = useStyles();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const initials = useSubjectInitials(subject);
  const color = getSubjectColor(subject.colour);
  const backgroundColor = isExam ? getSubjectTint(subject.colour) : color;

  return (
    <View style={[styles.cell, { borderColor: color, backgroundColor }]}>
      {isExam ? (
        <Icon icon={icons.flag} color={color} size={16} />
      ) : (
        <AppText variant="label" color="onFill">
          {initials}
        </AppText>
      )}
    </View>
  );
}

/** A small drawing of the Week view, for three `subjects`. */
export function WeekIllustration({ subjects }) {
  const styles = useStyles();
  const { formatWeekday } = useFormatter();

  return (
    <Card style={styles.card}>
      {WEEKDAYS.map((weekday, columnIndex) => (
        <View key={weekday} style={styles.column}>
          <AppText variant="label" color="textSecondary" isCentered>
            {formatWeekday(weekday, 'short')}
          </AppText>
          {SUBJECT_INDEXES[columnIndex].map((subjectIndex, rowIndex) =>
            subjectIndex === null ? (
              <View key={rowIndex} style={styles.cell} />
            ) : (
              <SubjectCell
                key={rowIndex}
                subject={subjects[subjectIndex]}
                isExam={weekday === EXAM_POSITION.weekday && rowIndex === EXAM_POSITION.rowIndex}
              />
            ),
          )}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', gap: SPACING.xs, padding: SPACING.md },
  column: { flex: 1, gap: SPACING.xs },
  cell: {
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
}));
