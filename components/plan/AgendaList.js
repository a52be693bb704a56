import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { SCREEN_CONTENT_PADDING } from '../ui/Screen';
import { DayHeader } from './DayHeader';

// Anchoring on the first row would push a notice that appears in the header out of view.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** A virtualised list of `buildAgendaItems` results. `renderRow` draws all but the day headers. */
export function AgendaList({ items, header, renderRow }) {
  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'header' ? (
        <DayHeader date={item.date} summary={item.summary} style={styles.dayHeader} />
      ) : (
        renderRow(item)
      ),
    [renderRow],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: SPACING.lg, paddingBottom: 10 },
});
