import { StyleSheet, View } from 'react-native';

import { RangeBlock } from './RangeBlock';

export function DayColumn({ ranges, gridRange }) {
  return (
    <View style={styles.column}>
      {ranges.map((range) => (
        <RangeBlock key={range.startMinute} range={range} gridRange={gridRange} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
});
