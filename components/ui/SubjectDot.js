import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** A dot in a subject's stored `colour`, to stand beside its name. */
export function SubjectDot({ colour }) {
  const { getSubjectColor } = useTheme();

  return <View style={[styles.dot, { backgroundColor: getSubjectColor(colour) }]} />;
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
