import { isBackupText } from '../../services/backup/isBackupText';
import { BackupOffer } from './steps/BackupOffer';
import { ImportFailure } from './steps/ImportFailure';
import { ImportLoading } from './steps/ImportLoading';
import { ImportStart } from './steps/ImportStart';
import { TimetableImport } from './TimetableImport';
import { useIncomingFile } from './useIncomingFile';

export function ImportScreen() {
  const { file, retainFile, openPendingFile } = useIncomingFile();

  if (!file) return <ImportStart />;
  if (file.isLoading) return <ImportLoading />;
  if (file.error) return <ImportFailure fileName={file.fileName} error={file.error} />;
  if (isBackupText(file.text)) return <BackupOffer key={file.id} file={file} />;

  return (
    <TimetableImport
      key={file.id}
      file={file}
      onEdit={retainFile}
      onOpenPendingFile={openPendingFile}
    />
  );
}
