import { useFormatter } from '../../../hooks/useFormatter';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeImportError } from '../../../services/import/preview/importText';
import * as icons from '../../../theme/icons';
import { EmptyState } from '../../ui/EmptyState';
import { Notice } from '../../ui/Notice';
import { FileActions } from '../FileActions';
import { ImportFrame } from '../ImportFrame';

/** Explains the `error` of `file`. Pass `onCheckColumns` when the file has a table. */
export function ImportFailure({ file, error, onEditText, onCheckColumns }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, message } = describeImportError({ error, file }, { t, formatter });
  useAnnouncement(`${title}. ${message}`);

  return (
    <ImportFrame
      onBack={file.isPasted ? onEditText : null}
      footer={<FileActions file={file} onEditText={onEditText} />}
    >
      <EmptyState icon={icons.fileX} tone="danger" title={title} message={message} />
      {onCheckColumns && (
        <Notice
          message={t('import.columns.suggestion')}
          actionLabel={t('import.columns.title')}
          onPress={onCheckColumns}
        />
      )}
    </ImportFrame>
  );
}
