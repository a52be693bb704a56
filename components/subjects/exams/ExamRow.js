import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getVisibleExamCode } from '../../../services/exams/examText';
import { DateTile } from '../../ui/DateTile';
import { ListRow } from '../../ui/ListRow';
import { openExamEditor } from '../subjectRoutes';

/** An exam in its subject's editor: one button that opens it. */
export function ExamRow({ exam }) {
  const { formatDetails, formatDuration, formatLongDate, formatTime } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const details = formatDetails([
    exam.startTime && formatTime(exam.startTime),
    exam.durationMin && formatDuration(exam.durationMin),
    exam.location,
    getVisibleExamCode(exam),
  ]);

  return (
    <ListRow
      title={exam.title}
      subtitle={details}
      label={[exam.title, formatLongDate(exam.date), details].filter(Boolean).join(', ')}
      leading={<DateTile date={exam.date} />}
      hasChevron={!isCompactLayout}
      onPress={() => openExamEditor(exam.subjectId, exam.id)}
    />
  );
}
