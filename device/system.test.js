import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Appearance } from 'react-native';

import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { system } from './system';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{}]),
  getLocales: jest.fn(),
}));

it.each([
  ['GB', { uses24hourClock: true, firstWeekday: 2 }, BRITISH_LOCALE],
  ['US', { uses24hourClock: false, firstWeekday: 1 }, AMERICAN_LOCALE],
])('reads the locale of a phone set to en-%s', (regionCode, calendar, expected) => {
  getLocales.mockReturnValue([{ languageTag: `en-${regionCode}`, languageCode: 'en', regionCode }]);
  getCalendars.mockReturnValue([calendar]);

  expect(system.getLocale()).toEqual(expected);
});

it.each([
  [['es-MX', 'en-US'], 'es-MX'],
  [['en-US', 'es-MX'], 'en-US'],
  [['ca-ES', 'es-ES', 'en-GB'], 'es-ES'],
  [['fr-FR'], 'en'],
])('selects from the languages %j the tag %s', (languageTags, expected) => {
  getLocales.mockReturnValue(
    languageTags.map((languageTag) => ({ languageTag, languageCode: languageTag.slice(0, 2) })),
  );

  expect(system.getLocale().languageTag).toBe(expected);
});

it('reports only the change to the active state as a return to the foreground', () => {
  const listener = jest.fn();
  system.subscribeToForeground(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  ['inactive', 'background', 'active'].forEach((appState) => emitAppState(appState));

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ['dark', 'dark'],
  ['system', 'unspecified'],
])('applies the theme setting %s as the colour scheme %s', (themeSetting, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.applyTheme(themeSetting);

  expect(setColorScheme).toHaveBeenLastCalledWith(expected);
});
