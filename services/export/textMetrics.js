import { sumBy } from '../../utils/collections';
import { memoize } from '../../utils/memoize';

// The layout is calculated without access to the fonts, so widths are estimates. They are in em,
// and slightly above those of a bold sans-serif font.
const CHARACTER_CLASSES = [
  { pattern: /[ijlI .,:;'!|]/, width: 0.3 },
  { pattern: /[frt()-]/, width: 0.41 },
  { pattern: /[mwMW@%]/, width: 0.96 },
  { pattern: /[acekvsxyz]/, width: 0.57 },
  { pattern: /[a-z0-9à-ÿ]/, width: 0.62 },
  // Symbols, emoji and East Asian scripts.
  { pattern: /[\u2100-\uffff]/, width: 1.25 },
];
const DEFAULT_CHARACTER_WIDTH = 0.76;

const estimateCharacterWidth = memoize((character) => {
  const characterClass = CHARACTER_CLASSES.find(({ pattern }) => pattern.test(character));
  return characterClass?.width ?? DEFAULT_CHARACTER_WIDTH;
});

/** Returns the width of `text` on one line, in the unit of `fontSize`. */
export function estimateTextWidth(text, fontSize) {
  return sumBy([...text], estimateCharacterWidth) * fontSize;
}

/** Returns the start of `text` that fits on one line of `width`. */
export function estimateVisibleText(text, { fontSize, width }) {
  let visibleText = '';
  let remainingWidth = width;
  for (const character of text) {
    remainingWidth -= estimateCharacterWidth(character) * fontSize;
    if (remainingWidth < 0) break;
    visibleText += character;
  }
  return visibleText;
}

function estimateLineCount(text, { fontSize, width }) {
  const spaceWidth = estimateTextWidth(' ', fontSize);
  let lineCount = 0;
  let remainingWidth = 0;
  for (const word of text.split(/\s+/)) {
    const wordWidth = estimateTextWidth(word, fontSize);
    if (wordWidth > remainingWidth) {
      const wordLineCount = Math.ceil(wordWidth / width);
      lineCount += wordLineCount;
      remainingWidth = wordLineCount * width;
    }
    remainingWidth -= wordWidth + spaceWidth;
  }
  return lineCount;
}

/** Returns the function that counts the lines of a text that wraps at `width`; 0 for no text. */
export function createLineCounter({ fontSize, width }) {
  return memoize((text) => (text ? estimateLineCount(text, { fontSize, width }) : 0));
}
