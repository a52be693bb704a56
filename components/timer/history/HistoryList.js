import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { HISTORY_PAGE_DAY_COUNT, listHistoryRows } from '../../../services/history/listHistoryRows';
import { SCREEN_CONTENT_PADDING, SPACING } from '../../../theme/tokens';
import { SectionHeader } from '../../ui/SectionHeader';
import { VirtualList } from '../../ui/VirtualList';
import { HistoryRow } from './HistoryRow';

// In viewport heights, so that the next page is there before a fast scroll reaches it.
const END_REACHED_THRESHOLD = 3;

/** The `entries` of `listStudyEntries` by day. `onOpenEntry` receives the pressed one. */
export function HistoryList({ entries, onOpenEntry }) {
  const { formatDuration, formatRelativeDate } = useFormatter();
  const [dayCount, setDayCount] = useState(HISTORY_PAGE_DAY_COUNT);
  const rows = listHistoryRows(entries, dayCount);

  function addPage() {
    const isPageFull = rows.filter(({ type }) => type === 'heading').length === dayCount;
    if (isPageFull) setDayCount(dayCount + HISTORY_PAGE_DAY_COUNT);
  }

  function renderRow({ item: row }) {
    return row.type === 'heading' ? (
      <SectionHeader
        title={formatRelativeDate(row.date)}
        detail={formatDuration(row.minutes)}
        style={styles.heading}
      />
    ) : (
      <HistoryRow
        entry={row.entry}
        isFirst={row.isFirst}
        isLast={row.isLast}
        onPress={onOpenEntry}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      onEndReached={addPage}
      onEndReachedThreshold={END_REACHED_THRESHOLD}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, paddingTop: 0 },
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
