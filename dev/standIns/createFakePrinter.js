/** Records `printedDocuments` and `sharedPdfs`. */
export function createFakePrinter() {
  const printer = {
    printedDocuments: [],
    sharedPdfs: [],

    async print(printDocument) {
      printer.printedDocuments.push(printDocument);
    },
    async sharePdf(printDocument) {
      printer.sharedPdfs.push(printDocument);
    },
  };
  return printer;
}
