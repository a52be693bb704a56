import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { prepareExportFile, shareFile } from './exportedFiles';

// iOS rejects with this code when its dialog is closed without printing. Android resolves.
const CANCELLATION_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

// By default Android's WebView scales text by the phone's font size, which would overflow a page.
const TEXT_ZOOM_PERCENT = 100;

async function createPdfFile({ html, fileName, page }) {
  const { width, height, margin } = page;
  const { uri } = await Print.printToFileAsync({
    html,
    // These also set the orientation: Android ignores the `orientation` option for a file.
    width,
    height,
    // iOS reads `margins`; Android reads the `@page` rule of `html`.
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    textZoom: TEXT_ZOOM_PERCENT,
  });

  const pdfFile = prepareExportFile(fileName);
  await new File(uri).move(pdfFile);
  return pdfFile;
}

/** Both methods take `createPrintDocument`'s result, and resolve also when the learner cancels. */
export const printer = {
  // Given HTML, expo-print leaves the job unnamed, and on Android opens the dialog outside its
  // error handling. Given a file, it names the job after it and rejects when printing is unavailable.
  async print(printDocument) {
    const { uri } = await createPdfFile(printDocument);
    try {
      await Print.printAsync({ uri, orientation: printDocument.page.orientation });
    } catch (error) {
      if (error.code !== CANCELLATION_ERROR_CODE) throw error;
    }
  },

  async sharePdf(printDocument) {
    await shareFile(await createPdfFile(printDocument));
  },
};
