import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { VirtualList } from '../ui/VirtualList';
import { DayHeader } from './DayHeader';

/** A virtualised list of `buildAgendaItems` results. `renderRow` draws all but the day headers. */
export function AgendaList({ items, header, renderRow, onOpenDayMenu }) {
  const renderItem = ({ item }) =>
    item.type === 'header' ? (
      <DayHeader
        date={item.date}
        summary={item.summary}
        onOpenDayMenu={onOpenDayMenu}
        style={styles.dayHeader}
      />
    ) : (
      renderRow(item)
    );

  return <VirtualList data={items} renderItem={renderItem} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({
  dayHeader: { paddingTop: SPACING.lg, paddingBottom: 10 },
});
