import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SPACING } from '../../theme/tokens';

/** Lays its children out in equal columns, or stacks them in a compact layout. */
export function Columns({ gap = SPACING.md, children }) {
  const isCompactLayout = useIsCompactLayout();

  return (
    <View style={[!isCompactLayout && styles.row, { gap }]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isCompactLayout && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
