import { useImperativeHandle, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { useTranslation } from '../../../hooks/useTranslation';
import { applyStroke, hasNightHours, selectCells } from '../../../services/availability/gridCells';
import { getDayRanges } from '../../../services/availability/week';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { WEEKDAYS } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { TextButton } from '../../ui/TextButton';
import { DayColumn } from './DayColumn';
import { EmptyCells } from './EmptyCells';
import { GRID_PADDING, findHiddenWeekdays, getRangeHeight } from './gridGeometry';
import { HourLabels, WeekdayLabels } from './GridLabels';
import { HiddenHourMarkers } from './HiddenHourMarkers';
import { useGridPainting } from './useGridPainting';
import { useGridViewport } from './useGridViewport';

/**
 * Shows `week` and reports each tap or drag to `onStroke`. The hours scroll beneath the day names,
 * and pass a swipe on to the page at either end. `ref` receives `{ revealRange }`.
 */
export function WeekGrid({ ref, week, onStroke }) {
  const { t } = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const { gridRange, visibleRange, isNightShown, toggleNight, revealRange, scrollViewProps } =
    useGridViewport(week);
  const gridHeight = getRangeHeight(gridRange);
  const hiddenWeekdays = findHiddenWeekdays(week, visibleRange);
  useImperativeHandle(ref, () => ({ revealRange }));

  function completeStroke(stroke) {
    onStroke(stroke);
    // A drag can end beyond the visible hours.
    revealRange(selectCells(stroke.endCell, stroke.endCell).range);
  }

  const { activeStroke, gesture } = useGridPainting({ gridWidth, gridRange }, completeStroke);
  const displayedWeek = activeStroke ? applyStroke(week, activeStroke) : week;

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <WeekdayLabels />
        <HiddenHourMarkers direction="earlier" weekdays={hiddenWeekdays.earlier} />
        <ScrollView
          nestedScrollEnabled
          bounces={false}
          scrollsToTop={false}
          showsVerticalScrollIndicator={false}
          scrollEnabled={activeStroke === null}
          contentContainerStyle={styles.hours}
          {...scrollViewProps}
        >
          <HourLabels gridRange={gridRange} />
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={t('availability.grid.label')}
              collapsable={false}
              onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
              style={[styles.cells, { height: gridHeight }]}
            >
              {gridWidth > 0 && <EmptyCells gridWidth={gridWidth} gridHeight={gridHeight} />}
              {WEEKDAYS.map((weekday) => (
                <DayColumn
                  key={weekday}
                  ranges={getDayRanges(displayedWeek, weekday)}
                  gridRange={gridRange}
                />
              ))}
            </View>
          </GestureDetector>
        </ScrollView>
        <HiddenHourMarkers direction="later" weekdays={hiddenWeekdays.later} />
      </Card>
      <View style={styles.footer}>
        <AppText variant="caption" color="textSecondary" style={styles.hint}>
          {t('availability.grid.hint')}
        </AppText>
        {!hasNightHours(week) && (
          <TextButton
            icon={icons.moon}
            label={
              isNightShown ? t('availability.grid.hideNight') : t('availability.grid.showNight')
            }
            onPress={toggleNight}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  card: { padding: 0, paddingRight: SPACING.sm, overflow: 'hidden' },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.md },
  hint: { flexGrow: 1, flexBasis: 160 },
  hours: { flexDirection: 'row', paddingVertical: GRID_PADDING },
  cells: { flex: 1, flexDirection: 'row', pointerEvents: 'box-only' },
});
