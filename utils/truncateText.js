// Hermes has no `Intl.Segmenter`.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { countCharacters } from './text';

const ELLIPSIS = '…';

/** Cuts `text` between graphemes so that, with an ellipsis, it has at most `maxLength` code points. */
export function truncateText(text, maxLength) {
  if (text.length <= maxLength || countCharacters(text) <= maxLength) return text;

  let prefix = '';
  let length = ELLIPSIS.length;
  for (const grapheme of splitGraphemes(text)) {
    length += countCharacters(grapheme);
    if (length > maxLength) break;
    prefix += grapheme;
  }
  return prefix.trimEnd() + ELLIPSIS;
}
