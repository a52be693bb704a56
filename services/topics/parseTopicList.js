import { collapseWhitespace } from '../../utils/cleanText';

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;

// Word pastes the bullets and boxes of its symbol fonts as private-use characters.
const TICK_BOX = String.raw`[☐-☒□▢◻◽⬜❏-❒✓✔✗✘✅🔲🔳\p{Co}]\ufe0f?`;
const BULLET = String.raw`[•‣⁃∙·■-◿❖➔➢➣➤→⦁★☆]\ufe0f?`;
// Not the "-" of "-ar verbs" or "-1 to 1".
const TYPED_BULLET = String.raw`[-–—*+]+(?= |\p{Lu}|$)`;
const TYPED_TICK_BOX = String.raw`\[[ xX✓]?\]|\( ?\)`;
const MARKER = `(?:${[TICK_BOX, BULLET, TYPED_BULLET, TYPED_TICK_BOX].join('|')})`;

// Word's second-level bullet is the letter "o" and a tab.
const LETTER_BULLET_PATTERN = /^\s*o(\t| {2})/;
const LEADING_MARKERS_PATTERN = new RegExp(`^(?:${MARKER} ?)+`, 'u');
// A checklist table has boxes after the numbering, or in columns after the title.
const OTHER_TICK_BOX_PATTERN = new RegExp(String.raw` ?(?:${TICK_BOX}|\[ \])`, 'gu');

function parseLine(line) {
  return collapseWhitespace(line.replace(LETTER_BULLET_PATTERN, ''))
    .replace(LEADING_MARKERS_PATTERN, '')
    .replace(OTHER_TICK_BOX_PATTERN, '');
}

/** Returns a title for each line of `text`, without bullets, tick boxes and blank lines. */
export function parseTopicList(text) {
  return text.split(LINE_BREAK_PATTERN).map(parseLine).filter(Boolean);
}
