async function openDocument({ html }) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

export const browserPrinter = { print: openDocument, sharePdf: openDocument };
