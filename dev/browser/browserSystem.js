import { system } from '../../device/system';
import { showChoiceDialog } from './showChoiceDialog';

export const browserSystem = {
  ...system,

  // In a browser expo-localization reports no clock format, and numbers weekdays differently.
  getLocale() {
    const { hour12, locale } = new Intl.DateTimeFormat(undefined, {
      hour: 'numeric',
    }).resolvedOptions();
    const firstWeekday = new Intl.Locale(locale).getWeekInfo?.().firstDay ?? 1;
    return { ...system.getLocale(), uses24HourClock: !hour12, firstWeekday };
  },

  // A browser's `Date` follows the zone without a reload.
  hasTimeZoneChanged: () => false,

  applyTheme(themeSetting) {
    document.documentElement.style.colorScheme =
      themeSetting === 'system' ? 'light dark' : themeSetting;
  },

  openAppSettings: () =>
    showChoiceDialog({ title: 'On a phone, its settings for Runup open here', choices: [] }),
};
