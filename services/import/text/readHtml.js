import { Parser } from 'htmlparser2';

import { ImportError } from '../ImportError';
import { assertLineCount, MAX_COLUMN_COUNT } from '../importLimits';
import { createSheet } from '../sheets';

// The parser's time for each tag grows with its depth.
const MAX_DEPTH = 2000;
const BLOCK_TAG_PATTERN = /^(?:p|div|li|h[1-6]|caption|table|dt|dd)$/;
const CELL_TAG_PATTERN = /^t[dh]$/;
// Struck-out text is a date or a room that has been replaced.
const SKIPPED_TAG_PATTERN = /^(?:script|style|template|del|s|strike)$/;
// Stands for <br> until the cell is complete.
const BREAK_MARK = '\v';

/** In a cell of several paragraphs, <br> only wraps a paragraph. */
function resolveBreaks(text) {
  return text.replaceAll(BREAK_MARK, text.trim().includes('\n') ? ' ' : '\n');
}

function addRow(state, row) {
  state.rows.push(row);
  assertLineCount(state.rows.length);
}

/** Adds each line of the pending text, which is outside any cell, as a row. */
function flushLines(state) {
  for (const line of state.text.split(/[\n\v]/)) {
    if (line.trim()) addRow(state, { cells: [line], isUnruled: true });
  }
  state.text = '';
}

/** `state.spans` has, for each column, the cell that covers it and the rows that it has left. */
function closeCell(state) {
  const { colspan, rowspan } = state.cellAttributes;
  const text = resolveBreaks(state.text);
  let index = 0;
  while (state.spans[index]) index += 1;
  const endIndex = Math.min(index + (Number(colspan) || 1), MAX_COLUMN_COUNT);
  for (; index < endIndex; index += 1) {
    state.spans[index] = { text, rowCount: Number(rowspan) || 1 };
  }
  state.text = '';
  state.cellAttributes = null;
}

function closeRow(state) {
  const cells = Array.from(state.spans, (span) => span?.text ?? '');
  addRow(state, { cells, startsTable: state.isTableEmpty });
  state.isTableEmpty = false;
  state.spans = state.spans.map((span) =>
    span?.rowCount > 1 ? { ...span, rowCount: span.rowCount - 1 } : null,
  );
}

function openTag(state, name, attributes) {
  state.depth += 1;
  if (state.depth > MAX_DEPTH) throw new ImportError('unreadable', 'unknownFormat');
  if (SKIPPED_TAG_PATTERN.test(name)) state.skipDepth += 1;
  if (BLOCK_TAG_PATTERN.test(name)) state.text += '\n';
  if (name === 'br') state.text += BREAK_MARK;
  if (name === 'table') Object.assign(state, { spans: [], isTableEmpty: true });
  if (CELL_TAG_PATTERN.test(name)) {
    // This also ends an outer cell, which only lays out the table inside it.
    flushLines(state);
    state.cellAttributes = attributes;
  }
}

function closeTag(state, name) {
  state.depth -= 1;
  if (SKIPPED_TAG_PATTERN.test(name)) state.skipDepth -= 1;
  if (BLOCK_TAG_PATTERN.test(name)) state.text += '\n';
  if (CELL_TAG_PATTERN.test(name) && state.cellAttributes) closeCell(state);
  if (name === 'tr') closeRow(state);
}

/** Returns one sheet with the tables of `html` and the lines of text around them. */
export function readHtml(html) {
  const state = { rows: [], spans: [], text: '', cellAttributes: null, depth: 0, skipDepth: 0 };
  new Parser({
    onopentag: (name, attributes) => openTag(state, name, attributes),
    onclosetag: (name) => closeTag(state, name),
    ontext: (text) => {
      if (state.skipDepth === 0) state.text += text.replace(/\s+/g, ' ');
    },
  }).end(html);
  flushLines(state);
  return createSheet(state.rows);
}
