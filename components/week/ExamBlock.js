import { useFormatter } from '../../hooks/useFormatter';
import { useSubject } from '../../hooks/useSubject';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { describeExamTime, getExamName } from '../../services/exams/examText';
import * as icons from '../../theme/icons';
import { openExamEditor } from '../subjects/subjectRoutes';
import { SubjectBlock } from './Block';

/** An exam in the timetable. It opens the exam's editor. */
export function ExamBlock({ exam, ...layout }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const subject = useSubject(exam.subjectId);
  if (!subject) return null;

  const subjectColor = getSubjectColor(subject.colour);
  const labelParts = [
    getExamName(exam, subject),
    formatter.formatDate(exam.date),
    describeExamTime(exam, formatter),
    t('plan.exam'),
  ];

  return (
    <SubjectBlock
      subject={subject}
      label={labelParts.filter(Boolean).join(', ')}
      icon={icons.flag}
      iconColor={subjectColor}
      {...layout}
      onPress={() => openExamEditor(subject.id, exam.id)}
      style={{
        borderWidth: 1.5,
        borderColor: subjectColor,
        backgroundColor: getSubjectTint(subject.colour),
      }}
    />
  );
}
