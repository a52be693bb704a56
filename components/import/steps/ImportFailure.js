import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { describeImportError } from '../../../services/import/preview/importText';
import { EmptyState } from '../../ui/EmptyState';
import { FileActions } from '../FileActions';
import { ImportFrame } from '../ImportFrame';

export function ImportFailure({ fileName, error }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { title, message } = describeImportError({ error, fileName }, { t, formatter });
  useAnnouncement(`${title}. ${message}`);

  return (
    <ImportFrame footer={<FileActions />}>
      <EmptyState icon={FileX} tone="danger" title={title} message={message} />
    </ImportFrame>
  );
}
