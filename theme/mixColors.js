/** Returns the red, green and blue channels of `#RRGGBB`, each 0 to 255. */
export function parseHexColor(hexColor) {
  return [1, 3, 5].map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16));
}

/** Returns the opaque colour of `foreground` drawn at `opacity` over `background`. */
export function mixColors(foreground, background, opacity) {
  const backgroundChannels = parseHexColor(background);
  const hexChannels = parseHexColor(foreground).map((channel, index) => {
    const mixedChannel = Math.round(channel * opacity + backgroundChannels[index] * (1 - opacity));
    return mixedChannel.toString(16).padStart(2, '0');
  });
  return `#${hexChannels.join('')}`;
}
