import { OpenPendingFileContext } from './PendingFileNotice';
import { BackupOffer } from './steps/BackupOffer';
import { ImportFailure } from './steps/ImportFailure';
import { ImportLoading } from './steps/ImportLoading';
import { ImportStart } from './steps/ImportStart';
import { PasteText } from './steps/PasteText';
import { TimetableImport } from './TimetableImport';
import { useIncomingFile } from './useIncomingFile';

function ImportStep({ file, retainFile, closeFile, editText, openText }) {
  if (!file) return <ImportStart onEditText={editText} />;
  if (file.isEditing) {
    return (
      <PasteText
        initialText={file.pastedText}
        onEdit={retainFile}
        onSubmit={openText}
        onClose={closeFile}
      />
    );
  }

  const cancelReading = file.pastedText ? editText : closeFile;
  if (file.isLoading) return <ImportLoading progress={file.progress} onCancel={cancelReading} />;
  if (file.error) return <ImportFailure file={file} error={file.error} onEditText={editText} />;
  if (file.backupText) return <BackupOffer key={file.id} file={file} />;

  return (
    <TimetableImport
      key={file.id}
      file={file}
      onEdit={retainFile}
      onEditText={editText}
      onCancel={cancelReading}
    />
  );
}

export function ImportScreen() {
  const { openPendingFile, ...stepProps } = useIncomingFile();

  return (
    <OpenPendingFileContext value={openPendingFile}>
      <ImportStep {...stepProps} />
    </OpenPendingFileContext>
  );
}
