import { useImperativeHandle, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { applyStroke, selectCells } from '../../../services/availability/gridCells';
import { getDayRanges } from '../../../services/availability/week';
import { SPACING } from '../../../theme/tokens';
import { WEEKDAYS } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { DayColumn } from './DayColumn';
import { EmptyCells } from './EmptyCells';
import { GRID_HEIGHT, GRID_PADDING } from './gridGeometry';
import { HourLabels, WeekdayLabels } from './GridLabels';
import { useGridPainting } from './useGridPainting';
import { useGridViewport } from './useGridViewport';

/**
 * Shows `week` and reports each tap or drag to `onStroke`. The hours scroll beneath the day names,
 * and pass a swipe on to the page at either end. `ref` receives `{ revealRange }`.
 */
export function WeekGrid({ ref, week, reservedHeight, onStroke }) {
  const { t } = useTranslation();
  const [gridWidth, setGridWidth] = useState(0);
  const { scrollViewProps, revealRange } = useGridViewport(week, reservedHeight);
  useImperativeHandle(ref, () => ({ revealRange }));

  function completeStroke(stroke) {
    onStroke(stroke);
    // A drag can end beyond the visible hours.
    revealRange(selectCells(stroke.endCell, stroke.endCell).range);
  }

  const { activeStroke, gesture } = useGridPainting(gridWidth, completeStroke);
  const displayedWeek = activeStroke ? applyStroke(week, activeStroke) : week;

  return (
    <View style={styles.container}>
      <Card style={styles.card}>
        <WeekdayLabels />
        <ScrollView
          nestedScrollEnabled
          bounces={false}
          scrollsToTop={false}
          showsVerticalScrollIndicator={false}
          scrollEnabled={activeStroke === null}
          contentContainerStyle={styles.hours}
          {...scrollViewProps}
        >
          <HourLabels />
          <GestureDetector gesture={gesture}>
            <View
              accessible
              role="img"
              aria-label={t('availability.grid.label')}
              collapsable={false}
              onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
              style={styles.cells}
            >
              {gridWidth > 0 && <EmptyCells gridWidth={gridWidth} />}
              {WEEKDAYS.map((weekday) => (
                <DayColumn key={weekday} ranges={getDayRanges(displayedWeek, weekday)} />
              ))}
            </View>
          </GestureDetector>
        </ScrollView>
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('availability.grid.hint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  card: { padding: 0, paddingRight: SPACING.sm, overflow: 'hidden' },
  hours: { flexDirection: 'row', paddingVertical: GRID_PADDING },
  cells: { flex: 1, height: GRID_HEIGHT, flexDirection: 'row', pointerEvents: 'box-only' },
});
