import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { createPrintDocument } from '../../services/export/createPrintDocument';
import { yieldToEventLoop } from '../../utils/asyncTasks';

/**
 * Returns the three exports. Each takes a request, `{ selection, format }`, and never rejects.
 * `onPrintFailure` receives the request that could not be printed.
 */
export function usePlanExporter({ onPrintFailure }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { printer, system } = useServices();
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const sendCalendarFile = useAppStore((state) => state.sendCalendarFile);
  const dismissToast = useAppStore((state) => state.dismissToast);

  async function runExport(sendFile, onFailure) {
    // `showToast` would hide this while a change is unsaved.
    showErrorToast(t('export.preparing'));
    // Building a large plan's file blocks the thread, so the toast is drawn first.
    await yieldToEventLoop();
    try {
      await sendFile();
      dismissToast();
    } catch (error) {
      system.logError(error);
      dismissToast();
      onFailure();
    }
  }

  function createDocument({ selection, format }) {
    return createPrintDocument(selection, { format, t, formatter });
  }

  return {
    printPlan: (request) =>
      runExport(
        () => printer.print(createDocument(request)),
        () => onPrintFailure(request),
      ),
    sharePdf: (request) =>
      runExport(
        () => printer.sharePdf(createDocument(request)),
        () => showErrorToast(t('export.sharePdfFailed')),
      ),
    sendCalendarFile: ({ selection }) =>
      runExport(
        () => sendCalendarFile(selection, formatter),
        () => showErrorToast(t('export.sendCalendarFileFailed')),
      ),
  };
}
