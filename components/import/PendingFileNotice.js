import FileDown from 'lucide-react-native/icons/file-down';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../../hooks/useScreenReader';
import { Notice } from '../ui/Notice';

/** Reports a file that was handed over while the screen had unsaved input. */
export function PendingFileNotice({ onOpen, style }) {
  const { t } = useTranslation();
  useAnnouncement(t('import.pendingFile.title'));

  return (
    <Notice
      icon={FileDown}
      title={t('import.pendingFile.title')}
      message={t('import.pendingFile.message')}
      actionLabel={t('import.pendingFile.action')}
      onPress={onOpen}
      style={style}
    />
  );
}
