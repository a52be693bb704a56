export const BRITISH_LOCALE = {
  uses24HourClock: true,
  isMonthFirst: false,
  firstWeekday: 1,
  regionCode: 'GB',
};
export const AMERICAN_LOCALE = {
  uses24HourClock: false,
  isMonthFirst: true,
  firstWeekday: 7,
  regionCode: 'US',
};

/** `emitForeground` simulates a return to the foreground. */
export function createFakeSystem({ locale = BRITISH_LOCALE } = {}) {
  const foregroundListeners = new Set();

  const system = {
    appliedTheme: null,
    settingsOpenCount: 0,
    loggedErrors: [],
    emitForeground: () => foregroundListeners.forEach((listener) => listener()),

    getLocale: () => locale,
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
