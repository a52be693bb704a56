import { LIGHT_COLORS } from '../../theme/colors';
import { RADIUS } from '../../theme/tokens';
import { createDomElement, showChoiceDialog } from './showChoiceDialog';

const PIXELS_PER_POINT = 96 / 72;

/** Scales the loaded document to the width of `frame`, on screen only. */
function scaleToFrame(frame, page) {
  const style = createDomElement('style', { media: 'screen' });
  function updateScale() {
    const scale = frame.clientWidth / (page.width * PIXELS_PER_POINT);
    style.textContent = `
      html { zoom: ${scale}; overflow-x: hidden; scrollbar-width: none; }
      body { margin: ${page.margin}pt; }
    `;
  }

  updateScale();
  frame.contentWindow.addEventListener('resize', updateScale);
  frame.contentDocument.head.append(style);
}

function createPreviewFrame({ html, fileName, page }) {
  const frame = createDomElement('iframe', {
    title: fileName,
    srcdoc: html,
    onload: () => scaleToFrame(frame, page),
  });
  frame.style.cssText = `
    display: block; width: 100%; aspect-ratio: ${page.width} / ${page.height}; max-height: 50vh;
    border: 0; outline: 1px solid ${LIGHT_COLORS.border}; border-radius: ${RADIUS.control}px;
    background: white; color-scheme: light;
  `;
  return frame;
}

function printFrame(frame, fileName) {
  // A browser names a saved PDF after the title of the top document.
  const appTitle = document.title;
  document.title = fileName.replace(/\.pdf$/, '');
  frame.contentWindow.print();
  document.title = appTitle;
}

function openInNewTab(html) {
  window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
}

async function showPreview(printDocument, { title, actionLabel }) {
  const frame = createPreviewFrame(printDocument);
  await showChoiceDialog({
    title,
    contentElements: [frame],
    choices: [
      { label: actionLabel, getResult: () => printFrame(frame, printDocument.fileName) },
      { label: 'Open at full size', getResult: () => openInNewTab(printDocument.html) },
    ],
  });
}

/** A browser makes a PDF only through its print dialog, so both methods lead there. */
export const browserPrinter = {
  print: (printDocument) =>
    showPreview(printDocument, { title: 'Print preview', actionLabel: 'Choose a printer' }),
  sharePdf: (printDocument) =>
    showPreview(printDocument, { title: 'PDF preview', actionLabel: 'Save as PDF' }),
};
