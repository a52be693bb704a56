import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { listHistoryRows } from '../../../services/timer/logHistory';
import { SPACING } from '../../../theme/tokens';
import { SCREEN_CONTENT_PADDING } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { VirtualList } from '../../ui/VirtualList';
import { LogRow } from './LogRow';

/** `logs` grouped by day, newest first. `onOpenLog` receives the log that was pressed. */
export function HistoryList({ logs, onOpenLog }) {
  const { formatDuration, formatRelativeDate } = useFormatter();
  const rows = listHistoryRows(logs);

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

  return <VirtualList data={rows} renderItem={renderRow} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, paddingTop: 0 },
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
