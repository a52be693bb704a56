import { LIGHT_COLORS } from '../../theme/colors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../theme/tokens';
import { createDomElement, showChoiceDialog } from './showChoiceDialog';

const PIXELS_PER_POINT = 96 / 72;

/** Returns an iframe that shows `html` scaled to the dialog's width, and prints it at full size. */
function createPreviewFrame({ html, fileName, page }) {
  const frameWidth = Math.min(window.innerWidth, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter;
  const scale = frameWidth / (page.width * PIXELS_PER_POINT);
  const screenCss = `
    html { zoom: ${scale}; overflow-x: hidden; scrollbar-width: none; }
    body { margin: ${page.margin}pt; }
  `;

  const frame = createDomElement('iframe', {
    title: fileName,
    srcdoc: html,
    onload() {
      const style = createDomElement('style', { media: 'screen', textContent: screenCss });
      frame.contentDocument.head.append(style);
    },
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
    showPreview(printDocument, { title: printDocument.fileName, actionLabel: 'Save as PDF' }),
};
