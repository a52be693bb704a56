const PAGE_HEIGHT = 842;
const MARGIN = 40;
const COLUMN_WIDTH = 130;
const LINE_HEIGHT = 11;
const CELL_PADDING = 4;
const COLUMN_POSITIONS = [40, 180, 320, 460];

/** In a row of `buildTablePdf`, a cell that is merged with the one above it. */
export const MERGED_CELL = null;

/** Returns the operators that draw Latin-1 `text`, with its baseline `y` points from the top. */
export function drawText(text, x, y) {
  return `BT /F1 9 Tf ${x} ${PAGE_HEIGHT - y} Td (${text.replace(/[()\\]/g, '\\$&')}) Tj ET`;
}

function drawLine(startX, startY, endX, endY) {
  return `${startX} ${PAGE_HEIGHT - startY} m ${endX} ${PAGE_HEIGHT - endY} l S`;
}

function drawCell(text, { left, top, bottom }, isRuled) {
  const right = left + COLUMN_WIDTH;
  const sides = [drawLine(left, top, left, bottom), drawLine(right, top, right, bottom)];
  if (text === MERGED_CELL) return sides;
  const lines = text
    .split('\n')
    .map((line, index) => drawText(line, left + CELL_PADDING, top + (index + 1) * LINE_HEIGHT));
  return isRuled ? [...lines, ...sides, drawLine(left, top, right, top)] : lines;
}

function drawRows(rows, isRuled) {
  let bottom = MARGIN;
  const operators = rows.flatMap((row) => {
    const cells = [row].flat();
    const top = bottom;
    const lineCount = Math.max(...cells.map((text) => text?.split('\n').length ?? 1));
    bottom += lineCount * LINE_HEIGHT + 2 * CELL_PADDING;
    return cells.flatMap((text, index) => {
      const box = { left: MARGIN + index * COLUMN_WIDTH, top, bottom };
      return drawCell(text, box, isRuled && Array.isArray(row));
    });
  });
  return operators.join('\n');
}

function drawPositionedLine([y, ...texts]) {
  if (texts.length === 0) return drawLine(30, y, 500, y);
  return texts.map((text, index) => drawText(text, COLUMN_POSITIONS[index], y)).join('\n');
}

function buildStream(content, entries = '') {
  return `<< /Length ${content.length} ${entries} >>\nstream\n${content}\nendstream`;
}

/** Returns the bytes of a PDF with one page for each of `contentStreams`. */
export function buildPdf(
  contentStreams,
  { pageEntries = '', trailerEntries = '', lastObjects = [] } = {},
) {
  const pageReferences = contentStreams.map((_, index) => `${4 + 2 * index} 0 R`);
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${contentStreams.length} /Kids [${pageReferences.join(' ')}]
      /MediaBox [0 0 842 ${PAGE_HEIGHT}] /Resources << /Font << /F1 3 0 R >> >> >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica /Encoding /WinAnsiEncoding >>',
    ...contentStreams.flatMap((stream, index) => [
      `<< /Type /Page /Parent 2 0 R /Contents ${5 + 2 * index} 0 R ${pageEntries} >>`,
      buildStream(stream),
    ]),
    ...lastObjects,
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  objects.forEach((object, index) => {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  });
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R ${trailerEntries} >>`;
  const text = `${body}${crossReferences}${trailer}\nstartxref\n${body.length}\n%%EOF`;
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/**
 * Each of `pages` is an array of rows. A row is an array of cell texts, in which "\n" starts a
 * line, or a string for a line outside the table.
 */
export function buildTablePdf(pages, { isRuled = true } = {}) {
  return buildPdf(pages.map((rows) => drawRows(rows, isRuled)));
}

/**
 * Each of `pages` is an array of lines. A line is its baseline, followed by the text of each column.
 * A baseline alone is a horizontal ruling.
 */
export function buildUnruledPdf(pages) {
  return buildPdf(pages.map((lines) => lines.map(drawPositionedLine).join('\n')));
}

/** A ruled table of one-line `rows`, with `text` added in a text box over its last cell. */
export function buildAnnotatedPdf(rows, text) {
  const height = LINE_HEIGHT + 2 * CELL_PADDING;
  const left = MARGIN + (rows[0].length - 1) * COLUMN_WIDTH;
  const bottom = PAGE_HEIGHT - MARGIN - rows.length * height;
  const rectangle = [left, bottom, left + COLUMN_WIDTH, bottom + height].join(' ');
  const appearance = buildStream(
    drawText(text, CELL_PADDING, PAGE_HEIGHT - 2 * CELL_PADDING),
    `/BBox [0 0 ${COLUMN_WIDTH} ${height}] /Resources << /Font << /F1 3 0 R >> >>`,
  );
  return buildPdf([drawRows(rows, true)], {
    pageEntries: '/Annots [7 0 R]',
    lastObjects: [appearance, `<< /Subtype /FreeText /Rect [${rectangle}] /AP << /N 6 0 R >> >>`],
  });
}

/** A page that is one image, below the invisible `recognizedRows` of text recognition. */
export function buildScannedPdf(recognizedRows = []) {
  const image = 'q 842 0 0 842 0 0 cm BI /W 2 /H 2 /BPC 8 /CS /G ID abcd EI Q';
  return buildPdf([`${image} 3 Tr ${drawRows(recognizedRows, false)}`]);
}

/** A PDF whose password check no empty password passes. */
export function buildEncryptedPdf() {
  const hash = `<${'ab'.repeat(32)}>`;
  const encryption = `<< /Filter /Standard /V 1 /R 2 /P -4 /O ${hash} /U ${hash} >>`;
  return buildPdf([''], { trailerEntries: `/Encrypt ${encryption} /ID [${hash} ${hash}]` });
}
