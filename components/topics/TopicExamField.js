import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useSubjectExams } from '../../hooks/useSubjectExams';
import { useTranslation } from '../../hooks/useTranslation';
import { listExamLabels } from '../../services/exams/examText';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/form/Field';

/** Picks the id of an exam of `subject`, or null for all. Absent with fewer than two exams. */
export function TopicExamField({ label, subject, value, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const exams = useSubjectExams(subject.id);
  if (exams.length < 2) return null;

  const examLabels = listExamLabels(exams, subject, formatter);
  const options = [
    { examId: null, text: t('topics.allExams') },
    ...exams.map((exam, index) => ({ examId: exam.id, text: examLabels[index] })),
  ];

  return (
    <Field label={label}>
      <ChipGroup role="radiogroup" aria-label={label}>
        {options.map(({ examId, text }) => (
          <Chip
            key={examId ?? 'all'}
            role="radio"
            label={text}
            isSelected={examId === value}
            onPress={() => onChange(examId)}
            style={styles.chip}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%' },
});
