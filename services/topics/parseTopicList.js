import { collapseWhitespace } from '../../utils/cleanText';

const LINE_BREAK_PATTERN = /[\n\r\v\f\u0085\u2028\u2029]/;

// Word pastes the bullets and boxes of its symbol fonts as private-use characters.
const TICK_BOX = String.raw`[☐-☒□▢◻◽⬜❏-❒✓✔✗✘✅❌🔲🔳\p{Co}]\ufe0f?`;
const BULLET = String.raw`[•‣⁃∙·■-◿❖➔➢➣➤→➡👉⦁★☆⭐⚪⚫🔴-🔹🟠-🟫]\ufe0f?`;
// Not the "-" of "-ar verbs" or "-1 to 1".
const TYPED_BULLET = String.raw`[-–—*+]+(?= |\p{Lu}|$)`;
// An arrow, or Markdown's heading or quotation mark. Not the ">" of "> 0".
const TYPED_PREFIX = String.raw`[-=]+>|#+(?= )|>(?= ?\p{L})`;
const TYPED_TICK_BOX = String.raw`\[[ xX✓]?\]|\( ?\)`;
const MARKER = `(?:${[TICK_BOX, BULLET, TYPED_PREFIX, TYPED_BULLET, TYPED_TICK_BOX].join('|')})`;

// Word's second-level bullet is the letter "o" and a tab.
const LETTER_BULLET_PATTERN = /^\s*o(\t| {2})/;
const LEADING_MARKERS_PATTERN = new RegExp(`^(?:${MARKER} ?)+`, 'u');
// A checklist table has boxes after the numbering, or in columns after the title.
const OTHER_TICK_BOX_PATTERN = new RegExp(String.raw` ?(?:${TICK_BOX}|\[ \])`, 'gu');

// The "**Cells**" of Markdown and the "*Cells*" of a chat, but not "2*3*4".
const EMPHASIS_PATTERN = /(^| )(\*{1,2})([^* ](?:[^*]*[^* ])?)\2(?![\p{L}\p{N}])/gu;
const UNSPACED_BULLET_PATTERN = /^[-–—*](?=\p{L})/u;
// Longer than a suffix such as "-ar" or "-tion".
const BULLETED_WORD_PATTERN = /^[-–—*]\p{L}{5}/u;

function normalizeLine(line) {
  return collapseWhitespace(line.replace(LETTER_BULLET_PATTERN, '')).replace(
    EMPHASIS_PATTERN,
    '$1$3',
  );
}

/** Returns true for a list such as "-cells", "-enzymes", and false for "-ar verbs", "-er verbs". */
function hasUnspacedBullets(lines) {
  const markedLines = lines.filter((line) => UNSPACED_BULLET_PATTERN.test(line));
  return (
    markedLines.length > Math.max(1, lines.length / 2) &&
    markedLines.some((line) => BULLETED_WORD_PATTERN.test(line))
  );
}

function removeMarkers(line) {
  return line.replace(LEADING_MARKERS_PATTERN, '').replace(OTHER_TICK_BOX_PATTERN, '');
}

/** Returns a title for each line of `text`, without bullets, tick boxes and blank lines. */
export function parseTopicList(text) {
  const lines = text.split(LINE_BREAK_PATTERN).map(normalizeLine).filter(Boolean);
  const unbulletedLines = hasUnspacedBullets(lines)
    ? lines.map((line) => line.replace(UNSPACED_BULLET_PATTERN, ''))
    : lines;
  return unbulletedLines.map(removeMarkers).filter(Boolean);
}
