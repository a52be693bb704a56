import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { isJsonEqual } from '../../../utils/isJsonEqual';
import { RangeBlock } from './RangeBlock';

// Props are compared by content, because the form clones its values on every change.
export const DayColumn = memo(function DayColumn({ ranges }) {
  return (
    <View style={styles.column}>
      {ranges.map((range) => (
        <RangeBlock key={range.startMinute} range={range} />
      ))}
    </View>
  );
}, isJsonEqual);

const styles = StyleSheet.create({
  column: { flex: 1 },
});
