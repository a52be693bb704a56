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

/** Returns `lines`, each with `isHeader` and `isAnchor`. */
export function markAnchors(lines) {
  return lines.map((line, index) => {
    // A centred cell of one line lies between the two lines of a range.
    const linesAbove = lines.slice(Math.max(0, index - 2), index);
    const isOwnValue = (phrase) => isRowValue(phrase.text) && !endsWrappedRange(phrase, linesAbove);
    const isHeader = isListHeader(listPhraseTexts(line));
    const isAnchor = isHeader || (hasSeveralPhrases(line) && line.phrases.some(isOwnValue));
    return { ...line, isHeader, isAnchor };
  });
}

/** Returns true when an unruled `row` has an anchor that is not a header. */
export function isBodyRow(row) {
  return row.lines.some((line) => line.isAnchor && !line.isHeader);
}
