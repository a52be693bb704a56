import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeSubjectDeletion } from '../../../services/subjects/describeSubjectDeletion';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { createSheetComponent } from '../../ui/createSheetComponent';

function DeleteSubjectSheetContent({ sheet, subject, onConfirm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const message = useAppStore((state) =>
    describeSubjectDeletion({ ...state, subjectId: subject.id, t, formatter }),
  );

  return (
    <ConfirmSheet
      sheet={sheet}
      title={t('subjects.deletion.title', { name: subject.name })}
      message={message}
      confirmLabel={t('subjects.deletion.action')}
      cancelLabel={t('common.keepIt')}
      onConfirm={onConfirm}
    />
  );
}

export const DeleteSubjectSheet = createSheetComponent(DeleteSubjectSheetContent);
