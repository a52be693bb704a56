export const BRITISH_LOCALE = {
  languageTag: 'en-GB',
  uses24HourClock: true,
  isMonthFirst: false,
  firstWeekday: 1,
  regionCode: 'GB',
};
export const AMERICAN_LOCALE = {
  languageTag: 'en-US',
  uses24HourClock: false,
  isMonthFirst: true,
  firstWeekday: 7,
  regionCode: 'US',
};
export const SPANISH_LOCALE = { ...BRITISH_LOCALE, languageTag: 'es-ES', regionCode: 'ES' };

/** `emitForeground` simulates a return to the foreground, for example after a change of `locale`. */
export function createFakeSystem({ locale = BRITISH_LOCALE } = {}) {
  const foregroundListeners = new Set();

  const system = {
    locale,
    appliedTheme: null,
    settingsOpenCount: 0,
    loggedErrors: [],
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),

    getLocale: () => system.locale,
    hasTimeZoneChanged: () => false,
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => foregroundListeners.delete(listener);
    },
    applyTheme(themeSetting) {
      system.appliedTheme = themeSetting;
    },
    async openAppSettings() {
      system.settingsOpenCount += 1;
    },
    logError(error) {
      system.loggedErrors.push(error);
    },
  };
  return system;
}
