import { reloadAppAsync } from 'expo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Appearance, Linking } from 'react-native';

import { DEFAULT_LANGUAGE_CODE, LANGUAGE_CODES } from '../i18n/i18n';

const ISO_MONDAY = 1;
const ISO_SUNDAY = 7;

/** expo-localization numbers Sunday as 1 and Saturday as 7. */
function toIsoWeekday(localizationWeekday) {
  return localizationWeekday === 1 ? ISO_SUNDAY : localizationWeekday - 1;
}

function isMonthFirstIn(languageTag) {
  const dateFormat = new Intl.DateTimeFormat(languageTag, { month: 'numeric', day: 'numeric' });
  const november22 = dateFormat.format(new Date(2000, 10, 22, 12));
  return november22.indexOf('11') < november22.indexOf('22');
}

/** Both systems put a language that is set for this app alone at the start of `locales`. */
function selectLanguageTag(locales) {
  const supportedLocale = locales.find(({ languageCode }) => LANGUAGE_CODES.includes(languageCode));
  return supportedLocale?.languageTag ?? DEFAULT_LANGUAGE_CODE;
}

function getTimeZone() {
  return getCalendars()[0].timeZone;
}

const LAUNCH_TIME_ZONE = getTimeZone();

/** The phone's settings and the app's life cycle. */
export const system = {
  getLocale() {
    const locales = getLocales();
    const [{ languageTag, regionCode }] = locales;
    const [{ uses24hourClock, firstWeekday }] = getCalendars();
    return {
      languageTag: selectLanguageTag(locales),
      uses24HourClock: uses24hourClock ?? true,
      isMonthFirst: isMonthFirstIn(languageTag),
      firstWeekday: firstWeekday ? toIsoWeekday(firstWeekday) : ISO_MONDAY,
      regionCode,
    };
  },

  /** True when the phone's zone is not the one in which the JavaScript engine started. */
  hasTimeZoneChanged: () => getTimeZone() !== LAUNCH_TIME_ZONE,

  /** Restarts the JavaScript engine. Whatever is not in storage is lost. */
  reloadApp: () => reloadAppAsync(),

  /** Calls `listener` on each return to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });
    return () => subscription.remove();
  },

  /** Makes the keyboard and the system's pickers follow the app's theme setting. */
  applyTheme(themeSetting) {
    Appearance.setColorScheme(themeSetting === 'system' ? 'unspecified' : themeSetting);
  },

  openAppSettings: () => Linking.openSettings(),

  /** Writes a caught `error` to the device log. A development build also shows it on screen. */
  logError(error) {
    // eslint-disable-next-line no-console
    console.error(error);
  },
};
