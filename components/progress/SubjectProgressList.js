import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { VirtualList } from '../ui/VirtualList';
import { SubjectProgressRow } from './SubjectProgressRow';

/** A screen's list of the `rows` of `sumProgressBySubject`, beneath `children`. */
export function SubjectProgressList({ rows, children }) {
  return (
    <VirtualList
      data={rows}
      keyExtractor={(row) => row.subject.id}
      renderItem={({ item, index }) => (
        <SubjectProgressRow
          progress={item}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      )}
      ListHeaderComponent={<View style={styles.header}>{children}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
