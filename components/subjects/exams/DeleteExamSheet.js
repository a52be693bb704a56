import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { createSheetComponent } from '../../ui/createSheetComponent';

function DeleteExamSheetContent({ sheet, exam, onConfirm }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('exams.deletion.title', { title: exam.title })}
      message={t('exams.deletion.message', { date: formatLongDate(exam.date) })}
      confirmLabel={t('exams.deletion.action')}
      cancelLabel={t('common.keepIt')}
      onConfirm={onConfirm}
    />
  );
}

export const DeleteExamSheet = createSheetComponent(DeleteExamSheetContent);
