import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { createCalendarFile } from '../../services/export/createCalendarFile';
import { createPrintDocument } from '../../services/export/createPrintDocument';

/**
 * Returns the three exports. Each takes a request, `{ selection, format }`, and never rejects.
 * `onPrintFailure` receives the request that could not be printed.
 */
export function usePlanExporter({ onPrintFailure }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { files, printer } = useServices();
  const showToast = useAppStore((state) => state.showToast);
  const dismissToast = useAppStore((state) => state.dismissToast);

  // The phone renders the PDF before its own dialog opens, which takes a moment.
  async function exportDocument({ selection, format }, sendDocument) {
    showToast(t('export.preparing'));
    try {
      await sendDocument(createPrintDocument(selection, { format, t, formatter }));
    } finally {
      dismissToast();
    }
  }

  return {
    printPlan: (request) =>
      exportDocument(request, printer.print).catch(() => onPrintFailure(request)),

    sharePdf: (request) =>
      exportDocument(request, printer.sharePdf).catch(() => showToast(t('export.sharePdfFailed'))),

    async sendCalendarFile({ selection }) {
      try {
        await files.shareText(createCalendarFile(selection, { now: new Date(), t }));
      } catch {
        showToast(t('export.sendCalendarFileFailed'));
      }
    },
  };
}
