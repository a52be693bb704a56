import { truncateText } from '../../../utils/truncateText';

const MAX_QUOTED_LENGTH = 50;

/** Shortens text from the file that a message quotes. */
export function truncateQuotedText(text) {
  return truncateText(text, MAX_QUOTED_LENGTH);
}
