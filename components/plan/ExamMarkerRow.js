import { useFormatter } from '../../hooks/useFormatter';
import { useSubject } from '../../hooks/useSubject';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { describeExamTime, doesTitleNameSubject } from '../../services/exams/examText';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';
import { ExamFlag } from './ExamFlag';

/** An exam as a fixed marker among the day's sessions. */
export function ExamMarkerRow({ exam }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const subject = useSubject(exam.subjectId);
  if (!subject) return null;

  const subjectColor = getSubjectColor(subject.colour);

  return (
    <ListRow
      title={exam.title}
      subtitle={formatter.formatDetails([
        !doesTitleNameSubject(exam, subject) && subject.name,
        describeExamTime(exam, formatter),
        exam.location,
      ])}
      leading={<ExamFlag color={subjectColor} />}
      status={<Badge label={t('plan.exam')} fillColor={subjectColor} />}
      style={{ backgroundColor: getSubjectTint(subject.colour) }}
    />
  );
}
