import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { setIncomingFile } from '../../store/incomingFileStore';

/** Returns the function that opens the picker and passes its file to the import screen. */
export function useTimetablePicker() {
  const { t } = useTranslation();
  const { files } = useServices();
  const reportError = useErrorReporter();

  return async function pickTimetable() {
    try {
      const pickedFile = await files.pickFile();
      if (pickedFile) setIncomingFile({ pickedFile });
    } catch (error) {
      reportError(error, t('import.pickerFailed'));
    }
  };
}
