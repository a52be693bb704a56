import { sumBy } from '../../../utils/collections';
import { html } from '../html';
import { renderPageHeader } from '../pageElements';
import { getPaperSize } from '../paperSize';
import { HEADER_HEIGHT, PAGE_MARGIN, getTimeColumnWidth } from './dimensions';

// WebKit repeats neither a table's header nor a fixed element in print, so pages are broken here.

// Keeps a page on one sheet when the platform's printable area is shorter than the requested one.
const HEIGHT_TOLERANCE = 36;

/** Returns the `{ width, height }` beneath the header of a portrait page, in points. */
export function getBodySize(locale) {
  const { width, height } = getPaperSize(locale.regionCode, 'portrait');
  return {
    width: width - 2 * PAGE_MARGIN,
    height: height - 2 * PAGE_MARGIN - HEADER_HEIGHT - HEIGHT_TOLERANCE,
  };
}

export function sumHeights(blocks) {
  return sumBy(blocks, (block) => block.height);
}

/** Splits `blocks`, each with a `height`, into runs of at most `maxHeight` or of one block. */
export function splitByHeight(blocks, maxHeight) {
  const runs = [];
  let remainingHeight = 0;
  for (const block of blocks) {
    if (block.height > remainingHeight) {
      runs.push([]);
      remainingHeight = maxHeight;
    }
    runs.at(-1).push(block);
    remainingHeight -= block.height;
  }
  return runs;
}

/** Returns a sheet for each of `pageBodies`, with `title`, `summary` and its page number. */
export function renderPages(pageBodies, { title, summary }, { t, formatter }) {
  const style = `--time-width: ${getTimeColumnWidth(formatter.locale)}pt`;

  return pageBodies.map((body, index) => {
    const caption = formatter.formatDetails([
      t('common.appName'),
      t('export.page.number', { number: index + 1, total: pageBodies.length }),
    ]);
    return html`<section class="page" style="${style}">
      ${renderPageHeader({ title, summary, caption })} ${body}
    </section>`;
  });
}
