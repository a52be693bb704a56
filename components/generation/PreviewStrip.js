import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { sampleSubjectIds } from '../../services/planner/sampleSubjectIds';
import { findById } from '../../utils/records';

const MAX_CELL_COUNT = 30;

/** A plan's `sessions` from first to last in the colours of `subjects`; grey with none. */
export function PreviewStrip({ sessions = [], subjects }) {
  const { colors, getSubjectColor } = useTheme();
  const getCellColor = (subjectId) => getSubjectColor(findById(subjects, subjectId).colour);
  const cellColors =
    sessions.length > 0
      ? sampleSubjectIds(sessions, MAX_CELL_COUNT).map(getCellColor)
      : Array(MAX_CELL_COUNT).fill(colors.surfaceMuted);

  return (
    <View aria-hidden style={styles.strip}>
      {cellColors.map((backgroundColor, index) => (
        <View key={index} style={[styles.cell, { backgroundColor }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: 2 },
  cell: { flex: 1, height: 22, borderRadius: 4 },
});
