/** Records `printedDocuments` and `sharedPdfs`. A method rejects while its option is false. */
export function createFakePrinter({ canPrint = true, canSharePdf = true } = {}) {
  const printer = {
    printedDocuments: [],
    sharedPdfs: [],

    async print(printDocument) {
      if (!canPrint) throw new Error('print failed because canPrint is false');
      printer.printedDocuments.push(printDocument);
    },
    async sharePdf(printDocument) {
      if (!canSharePdf) throw new Error('sharePdf failed because canSharePdf is false');
      printer.sharedPdfs.push(printDocument);
    },
  };
  return printer;
}
