import { BASE_STYLES } from './baseStyles';
import { renderCalendar } from './calendar/renderCalendar';
import { css, html } from './html';
import { PAGE_MARGIN } from './list/dimensions';
import { renderExamTable } from './list/renderExamTable';
import { renderList } from './list/renderList';
import { getPaperSize } from './paperSize';

const FORMATS = {
  // Calendar pages pad themselves, so that their fit does not depend on a platform's page margins.
  calendar: { orientation: 'landscape', margin: 0, renderContent: renderCalendar },
  list: { orientation: 'portrait', margin: PAGE_MARGIN, renderContent: renderList },
  exams: { orientation: 'portrait', margin: PAGE_MARGIN, renderContent: renderExamTable },
};

// WebKit scales a body that is wider than its layout to the page, so a fixed width makes a CSS
// point one point of paper there, as it is in Chromium.
function createPageStyles({ width, height, margin }) {
  return css`
    @page {
      size: ${width}pt ${height}pt;
      margin: ${margin}pt;
    }
    body {
      width: ${width - 2 * margin}pt;
    }
  `;
}

/**
 * Returns what the printer service takes: `{ html, fileName, page }`. `format` is 'calendar',
 * 'list' or 'exams'. `page` is `{ width, height, margin, orientation }`, with lengths in points.
 */
export function createPrintDocument(selection, { format, t, formatter }) {
  const { orientation, margin, renderContent } = FORMATS[format];
  const page = { ...getPaperSize(formatter.locale.regionCode, orientation), margin, orientation };
  const { styles, body } = renderContent(selection, { t, formatter });

  const markup = html`<!doctype html>
    <html lang="${t('export.page.lang')}">
      <head>
        <meta charset="utf-8" />
        <title>${t('export.page.title')}</title>
        <style>
          ${[BASE_STYLES, createPageStyles(page), styles]}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;

  return { html: markup.source, fileName: t(`export.fileNames.${format}`, selection.range), page };
}
