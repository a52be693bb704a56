import { BRITISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { createPrintDocument } from '../services/export/createPrintDocument';
import { createFormatter } from '../services/formatting/createFormatter';
import { TODAY } from './builders/records';
import { t } from './textContext';

export function buildPrintDocument(selection, { format, locale = BRITISH_LOCALE }) {
  const formatter = createFormatter({ t, locale, today: TODAY });
  return createPrintDocument(selection, { format, t, formatter });
}

/** Returns the text of a print document's body, with one space between its elements. */
export function getPrintedText({ html }) {
  return html
    .slice(html.indexOf('<body>'))
    .replace(/(<[^>]*>|\s)+/g, ' ')
    .trim();
}
