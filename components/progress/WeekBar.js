import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../theme/tokens';
import { splitDateString } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

export const WEEK_COLUMN_WIDTH = MIN_TOUCH_TARGET;
const PLOT_HEIGHT = 140;
const BAR_WIDTH = 26;
const BAR_RADIUS = 5;

// Larger letters would overflow the column.
const MAX_FONT_SCALE = 1.4;

/** A week of `listSeasonWeeks`: studied time, stacked by subject, in the outline of planned time. */
export function WeekBar({ week, scaleMinutes, isSelected, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getSubjectColor } = useTheme();
  const { formatDateRange, formatDuration, formatMonthName } = useFormatter();
  const { startDate, endDate, plannedMinutes, studiedMinutes, subjectRows } = week;

  const getHeightStyle = (minutes) => ({ height: (minutes / scaleMinutes) * PLOT_HEIGHT });
  const textProps = {
    color: isSelected ? 'accent' : 'textSecondary',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('progress.season.week', {
        dates: formatDateRange(startDate, endDate),
        studied: formatDuration(studiedMinutes),
        planned: formatDuration(plannedMinutes),
      })}
      onPress={onSelect}
      style={[styles.column, isSelected && styles.selectedColumn]}
    >
      <View style={styles.plot}>
        <View style={[styles.plannedBar, getHeightStyle(plannedMinutes)]} />
        <View style={styles.studiedBar}>
          {subjectRows
            .filter((row) => row.studiedMinutes > 0)
            .map((row) => (
              <View
                key={row.subject.id}
                style={[
                  getHeightStyle(row.studiedMinutes),
                  { backgroundColor: getSubjectColor(row.subject.colour) },
                ]}
              />
            ))}
        </View>
      </View>
      <AppText variant="captionStrong" {...textProps}>
        {splitDateString(startDate).day}
      </AppText>
      <AppText variant="label" {...textProps}>
        {formatMonthName(startDate, 'short')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  column: {
    width: WEEK_COLUMN_WIDTH,
    alignItems: 'center',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  selectedColumn: { backgroundColor: colors.accentMuted },
  plot: {
    width: BAR_WIDTH,
    height: PLOT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginBottom: SPACING.sm,
  },
  plannedBar: {
    position: 'absolute',
    bottom: 0,
    width: BAR_WIDTH,
    borderTopLeftRadius: BAR_RADIUS,
    borderTopRightRadius: BAR_RADIUS,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  // Narrower than the planned bar, so that both show in a week studied beyond the plan.
  studiedBar: {
    width: BAR_WIDTH - SPACING.sm,
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopLeftRadius: BAR_RADIUS - 2,
    borderTopRightRadius: BAR_RADIUS - 2,
  },
}));
