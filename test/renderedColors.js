import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { MIN_TEXT_CONTRAST, getContrastRatio } from './getContrastRatio';

/** Returns the style `property` of `element`, or of its nearest host ancestor that sets it. */
function getInheritedStyle(element, property) {
  const isHost = typeof element.type === 'string';
  const value = isHost && StyleSheet.flatten(element.props.style)?.[property];
  return value && value !== 'transparent' ? value : getInheritedStyle(element.parent, property);
}

export function getScreenBackground(title) {
  return getInheritedStyle(screen.getByRole('heading', { name: title }), 'backgroundColor');
}

function isTextReadable(element) {
  const color = getInheritedStyle(element, 'color');
  const backgroundColor = getInheritedStyle(element, 'backgroundColor');
  return getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST;
}

/** Returns the visible texts whose contrast with their background is below MIN_TEXT_CONTRAST. */
export function listUnreadableTexts() {
  return screen
    .getAllByText(/./)
    .filter((element) => !isTextReadable(element))
    .map((element) => element.props.children);
}
