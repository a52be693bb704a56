import { useEffect, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { WEEK_COLUMN_WIDTH, WeekBar } from './WeekBar';

// In viewport widths. FlatList's default of 21 would mount a year of bars at once.
const RENDER_WINDOW_SIZE = 3;

function getItemLayout(_weeks, index) {
  return { index, length: WEEK_COLUMN_WIDTH, offset: index * WEEK_COLUMN_WIDTH };
}

/** A bar for each of `weeks`, scrolled so that the selected one is in the middle. */
export function SeasonChart({ weeks, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const listRef = useRef(null);
  const [listWidth, setListWidth] = useState(0);
  const scaleMinutes = Math.max(
    MINUTES_PER_HOUR,
    ...weeks.map((week) => Math.max(week.plannedMinutes, week.studiedMinutes)),
  );

  useEffect(() => {
    if (listWidth === 0) return;
    listRef.current.scrollToIndex({ index: selectedIndex, viewPosition: 0.5, animated: false });
  }, [selectedIndex, listWidth]);

  return (
    <Card style={styles.card}>
      <FlatList
        ref={listRef}
        horizontal
        role="radiogroup"
        aria-label={t('progress.season.chart')}
        data={weeks}
        keyExtractor={(week) => week.startDate}
        getItemLayout={getItemLayout}
        windowSize={RENDER_WINDOW_SIZE}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bars}
        onLayout={(event) => setListWidth(event.nativeEvent.layout.width)}
        renderItem={({ item, index }) => (
          <WeekBar
            week={item}
            scaleMinutes={scaleMinutes}
            isSelected={index === selectedIndex}
            onSelect={() => onSelect(index)}
          />
        )}
      />
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('progress.season.legend')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.md },
  bars: { flexGrow: 1, justifyContent: 'center' },
});
