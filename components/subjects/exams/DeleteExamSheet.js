import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { getDistinctExamTitle } from '../../../services/exams/examText';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { createSheetComponent } from '../../ui/createSheetComponent';

function DeleteExamSheetContent({ sheet, exam, subject, onConfirm }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const topics = useAppStore((state) => state.topics);
  const topicCount = topics.filter((topic) => topic.examId === exam.id).length;
  const sentences = [
    t('exams.deletion.message', { date: formatLongDate(exam.date) }),
    topicCount > 0 && t('exams.deletion.topicsKept', { count: topicCount }),
  ];

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('exams.deletion.title', { title: getDistinctExamTitle(exam, subject, t) })}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={t('exams.deletion.action')}
      cancelLabel={t('common.keepIt')}
      onConfirm={onConfirm}
    />
  );
}

export const DeleteExamSheet = createSheetComponent(DeleteExamSheetContent);
