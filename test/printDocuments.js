import { BRITISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { createPrintDocument } from '../services/export/createPrintDocument';
import { createTextContext } from './textContext';

export function buildPrintDocument(selection, { format, locale = BRITISH_LOCALE }) {
  return createPrintDocument(selection, { format, ...createTextContext(locale) });
}

/** Returns the text of a print document's body, with one space between its elements. */
export function getPrintedText({ html }) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
