import { File } from 'expo-file-system';
import * as Print from 'expo-print';

import { prepareExportFile, shareFile } from './exportedFiles';

export const printer = {
  /** Opens the system print dialog. Resolves also when the learner cancels. */
  async print({ html }) {
    try {
      await Print.printAsync({ html });
    } catch (error) {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },

  async sharePdf({ html, fileName }) {
    const { uri } = await Print.printToFileAsync({ html });
    const pdfFile = prepareExportFile(fileName);
    await new File(uri).move(pdfFile);
    await shareFile(pdfFile);
  },
};
