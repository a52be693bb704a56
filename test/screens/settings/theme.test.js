import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { createDemoData } from '../../../dev/sampleData/createDemoData';
import { DARK_COLORS, LIGHT_COLORS } from '../../../theme/colors';
import { NOW } from '../../builders/records';
import { MIN_TEXT_CONTRAST, getContrastRatio } from '../../getContrastRatio';
import { renderApp } from '../../renderApp';
import { openTab, pressControl } from '../../userActions';

/** Returns the style `property` of `element`, or of its nearest host ancestor that sets it. */
function getInheritedStyle(element, property) {
  const isHost = typeof element.type === 'string';
  const value = isHost && StyleSheet.flatten(element.props.style)?.[property];
  return value && value !== 'transparent' ? value : getInheritedStyle(element.parent, property);
}

function getScreenBackground(title) {
  return getInheritedStyle(screen.getByRole('heading', { name: title }), 'backgroundColor');
}

function isTextReadable(element) {
  const color = getInheritedStyle(element, 'color');
  const backgroundColor = getInheritedStyle(element, 'backgroundColor');
  return getContrastRatio(color, backgroundColor) >= MIN_TEXT_CONTRAST;
}

function listUnreadableTexts() {
  return screen
    .getAllByText(/./)
    .filter((element) => !isTextReadable(element))
    .map((element) => element.props.children);
}

it.each(['Plan', 'Subjects', 'Timer', 'Settings'])(
  'acceptance check 11: with the Dark theme, %s is dark and its text is readable',
  async (tabName) => {
    await renderApp({ path: '/settings', data: createDemoData(NOW) });

    await pressControl('radio', 'Dark');
    await openTab(tabName);

    expect(getScreenBackground(tabName)).toBe(DARK_COLORS.background);
    expect(listUnreadableTexts()).toEqual([]);
  },
);

it('keeps the theme after a restart', async () => {
  const { restart } = await renderApp({ path: '/settings' });
  await pressControl('radio', 'Dark');

  await restart();

  expect(getScreenBackground('Plan')).toBe(DARK_COLORS.background);
});

it('follows the system’s light colour scheme with System', async () => {
  await renderApp({ path: '/settings', data: { appSettings: { theme: 'dark' } } });

  await pressControl('radio', 'System');

  expect(getScreenBackground('Settings')).toBe(LIGHT_COLORS.background);
});
