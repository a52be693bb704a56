import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { getFileLabel } from '../../../services/import/preview/importText';
import * as icons from '../../../theme/icons';
import { RestoreSheet } from '../../backup/RestoreSheet';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { ImportFrame } from '../ImportFrame';
import { useTimetablePicker } from '../useTimetablePicker';

/** Offers to restore a backup or raw-data file that was opened as a timetable. */
export function BackupOffer({ file }) {
  const { t } = useTranslation();
  const pickTimetable = useTimetablePicker();
  const sheet = useSheet();
  const fileName = getFileLabel(file, t);
  useAnnouncement(t('import.backup.title'));

  const footer = (
    <>
      <Button
        label={t('import.backup.action')}
        onPress={() => sheet.open({ fileName, text: file.backupText })}
      />
      <Button variant="secondary" label={t('import.chooseAnotherFile')} onPress={pickTimetable} />
    </>
  );

  return (
    <ImportFrame footer={footer}>
      <EmptyState
        icon={icons.archiveRestore}
        title={t('import.backup.title')}
        message={t('import.backup.message')}
      />
      <RestoreSheet sheet={sheet} />
    </ImportFrame>
  );
}
