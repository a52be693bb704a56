import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/tokens';
import { SCREEN_CONTENT_PADDING } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { VirtualList } from '../../ui/VirtualList';
import { HistoryRow } from './HistoryRow';

/** The `rows` of `listHistoryRows`. `onOpenEntry` receives the entry that was pressed. */
export function HistoryList({ rows, onOpenEntry }) {
  const { formatDuration, formatRelativeDate } = useFormatter();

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

  return <VirtualList data={rows} renderItem={renderRow} contentContainerStyle={styles.content} />;
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_PADDING, paddingTop: 0 },
  heading: { marginTop: SPACING.md, marginBottom: SPACING.xs },
});
