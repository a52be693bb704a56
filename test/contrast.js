import { parseHexColor } from '../theme/mixColors';

// The formulas and their constants are those of WCAG 2.

export const MIN_TEXT_CONTRAST = 4.5;

function toLinearChannel(channel) {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** Returns the relative luminance of `#RRGGBB`, from 0 for black to 1 for white. */
function getLuminance(hexColor) {
  const [red, green, blue] = parseHexColor(hexColor).map(toLinearChannel);
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

export function getContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}
