import { FlashList } from '@shopify/flash-list';
import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { listHistoryRows } from '../../../services/timer/listHistoryRows';
import { SPACING } from '../../../theme/tokens';
import { SCREEN_CONTENT_PADDING } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { LogRow } from './LogRow';

/** `logs` grouped by day, newest first. `onOpenLog` receives the log that was pressed. */
export const HistoryList = memo(function HistoryList({ logs, onOpenLog }) {
  const { formatDuration, formatRelativeDate } = useFormatter();
  // The rows follow the first paint, so that the screen opens at once.
  const deferredLogs = useDeferredValue(logs, []);
  const rows = useMemo(() => listHistoryRows(deferredLogs), [deferredLogs]);

  function renderRow({ item: row }) {
    return row.type === 'heading' ? (
      <SectionHeader
        title={formatRelativeDate(row.date)}
        detail={formatDuration(row.minutes)}
        style={styles.heading}
      />
    ) : (
      <LogRow log={row.log} isFirst={row.isFirst} isLast={row.isLast} onPress={onOpenLog} />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      // By default a log added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
});

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, paddingTop: 0 },
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
