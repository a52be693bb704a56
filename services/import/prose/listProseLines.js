import { collapseWhitespace, stripDecorations } from '../../../utils/cleanText';
import { MAX_CELL_LENGTH } from '../importLimits';
import { joinLines, listTexts } from '../sheets';
import { isWeekdayName } from '../values/parseWrittenDate';

const LIST_MARKER_PATTERN = /^(?:[-–•>·]+|\d\d?[.)](?= \D+\d)) */;

const ADDRESS_HEADER_PATTERN = /^(?:from|to|cc|sent|re|de|para|enviado(?: el)?|asunto):/i;
// These also label the values of an exam.
const OTHER_HEADER_PATTERN = /^(?:subject|date|fecha):/i;
const QUOTE_HEADER_PATTERN = / (?:wrote|escribió):$/;
const SUBJECT_HEADER_PATTERN = /^subject:/i;
const EXAM_LABEL_PATTERN = /^(?:(?:start )?time|start|room|venue|location|duration|length):/i;

// Mail programs wrap plain text at 72 to 78 characters.
const MIN_WRAPPED_LINE_LENGTH = 55;
const OPEN_END_PATTERN =
  /(?: (?:on|at|in|of|for|to|from|the|and|is|be|will|del?|el|al|las?|en|y)|(?: on| el|day) \d\d?(?:st|nd|rd|th)?)$/;
const OPEN_START_PATTERN = /^(?:on|at|in|of|for|to|from|is|be|will|place|del?|al|a las?|será) /;

function isHeaderLine(line) {
  return ADDRESS_HEADER_PATTERN.test(line.text) || OTHER_HEADER_PATTERN.test(line.text);
}

function areMailHeaders(headerLines, nextLine) {
  const hasHeader = (pattern) => headerLines.some(({ text }) => pattern.test(text));
  if (hasHeader(ADDRESS_HEADER_PATTERN)) return true;
  return hasHeader(SUBJECT_HEADER_PATTERN) && !EXAM_LABEL_PATTERN.test(nextLine?.text ?? '');
}

function removeMailHeaders(lines) {
  const mailHeaders = new Set();
  let headerLines = [];
  for (const line of [...lines, null]) {
    if (line && isHeaderLine(line)) {
      headerLines.push(line);
      continue;
    }
    if (areMailHeaders(headerLines, line)) headerLines.forEach((header) => mailHeaders.add(header));
    headerLines = [];
  }
  return lines.filter((line) => !mailHeaders.has(line) && !QUOTE_HEADER_PATTERN.test(line.text));
}

function isWrapped(text, nextText) {
  return (
    text.length >= MIN_WRAPPED_LINE_LENGTH &&
    (OPEN_END_PATTERN.test(text) ||
      OPEN_START_PATTERN.test(nextText) ||
      isWeekdayName(text.split(' ').at(-1)))
  );
}

function joinWrappedLines(lines) {
  const joinedLines = [];
  lines.forEach((line, index) => {
    const previousLine = joinedLines.at(-1);
    const canJoin = previousLine?.text.length < MAX_CELL_LENGTH;
    if (canJoin && isWrapped(lines[index - 1].text, line.text))
      previousLine.text += ` ${line.text}`;
    else joinedLines.push({ ...line });
  });
  return joinedLines;
}

/** Returns `{ text, page }` for each line of `sheet`, unwrapped and without mail headers. */
export function listProseLines(sheet) {
  const lines = sheet.rows.map(({ cells, page }) => {
    const text = collapseWhitespace(stripDecorations(joinLines(listTexts(cells).join(', '))));
    return { text: text.replace(LIST_MARKER_PATTERN, ''), page };
  });
  return joinWrappedLines(removeMailHeaders(lines));
}
