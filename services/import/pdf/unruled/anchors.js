import { isListHeader } from '../../table/headerRows';
import { isCourseCode } from '../../titles/courseCodes';
import { hasExplicitTime } from '../../values/classifyTimeText';
import { isPlainDate } from '../../values/findSchedule';
import { listPhraseTexts } from '../textLines';

// An "anchor" is a line that is a row by itself: a header, or several phrases of which one is a
// date, a time or a code. Other lines may be parts of its wrapped cells.

const OPEN_RANGE_PATTERN = /\d ?(?:[ap]\.?m\.? ?)?(?:[-–—]|to)$/i;

function isRowValue(text) {
  return hasExplicitTime(text) || isCourseCode(text) || isPlainDate(text);
}

function hasSeveralPhrases(line) {
  return line.phrases.length > 1;
}

/** Returns true for the "11:00" below an anchor's "09:00 -". */
function endsWrappedRange(phrase, linesAbove) {
  const phraseAbove = linesAbove
    .filter(hasSeveralPhrases)
    .flatMap((line) => line.phrases)
    .findLast(({ left, right }) => left < phrase.right && phrase.left < right);
  return OPEN_RANGE_PATTERN.test(phraseAbove?.text ?? '') && !OPEN_RANGE_PATTERN.test(phrase.text);
}

/** Returns true when `line` is only the start of a range of times, such as "09:00 -". */
export function startsRange(line) {
  return line?.phrases.length === 1 && OPEN_RANGE_PATTERN.test(line.phrases[0].text);
}

function markAnchor(line, linesAbove) {
  const rangeEnd = line.phrases.find(
    (phrase) => hasExplicitTime(phrase.text) && endsWrappedRange(phrase, linesAbove),
  );
  const lineAbove = linesAbove.at(-1);
  const isCentredOnRange = startsRange(lineAbove) && line.y - lineAbove.y < line.size;
  const hasValue =
    isCentredOnRange ||
    line.phrases.some((phrase) => phrase !== rangeEnd && isRowValue(phrase.text));
  const isHeader = isListHeader(listPhraseTexts(line));
  return {
    ...line,
    isHeader,
    isAnchor: isHeader || (hasValue && hasSeveralPhrases(line)),
    endsRange: Boolean(rangeEnd),
  };
}

/** Returns `lines`, each with `isHeader`, `isAnchor` and `endsRange`. */
export function markAnchors(lines) {
  // A centred cell of one line lies between the two lines of a range.
  return lines.map((line, index) => markAnchor(line, lines.slice(Math.max(0, index - 2), index)));
}

/** Returns true when an unruled `row` has an anchor that is not a header. */
export function isBodyRow(row) {
  return row.lines.some((line) => line.isAnchor && !line.isHeader);
}
