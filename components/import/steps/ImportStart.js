import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../ui/EmptyState';
import { FileActions } from '../FileActions';
import { ImportFrame } from '../ImportFrame';

/** Shown when a link opens the import screen without a file. */
export function ImportStart() {
  const { t } = useTranslation();

  return (
    <ImportFrame footer={<FileActions pickerLabel={t('import.start.action')} />}>
      <EmptyState
        icon={FileDown}
        title={t('import.start.title')}
        message={t('import.start.message')}
      />
    </ImportFrame>
  );
}
