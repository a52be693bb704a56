import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { SUBJECT_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { SubjectDot } from '../ui/SubjectDot';

/** Names the colours of the previews. It is omitted when subjects outnumber the colours. */
export function PreviewLegend() {
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const today = useToday();
  const subjectIds = new Set(
    exams.filter(({ date }) => date > today).map((exam) => exam.subjectId),
  );
  const activeSubjects = subjects.filter((subject) => subjectIds.has(subject.id));

  if (activeSubjects.length > SUBJECT_COLORS.length) return null;

  return (
    <View aria-hidden style={styles.legend}>
      {activeSubjects.map((subject) => (
        <View key={subject.id} style={styles.entry}>
          <SubjectDot colour={subject.colour} />
          <AppText variant="caption" color="textSecondary" style={styles.name}>
            {subject.name}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1 },
});
