import NativeLocalization from 'expo-localization/build/ExpoLocalization';
import { AppState, DeviceEventEmitter } from 'react-native';

export const lifecycleState = { timeZone: process.env.TZ };

beforeEach(() => {
  Object.assign(lifecycleState, {
    locales: [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
    timeZone: process.env.TZ,
    reloadCount: 0,
  });
});

NativeLocalization.getLocales = () => lifecycleState.locales;
NativeLocalization.getCalendars = () => [
  { uses24hourClock: true, firstWeekday: 2, timeZone: lifecycleState.timeZone },
];

AppState.addEventListener = (type, listener) =>
  DeviceEventEmitter.addListener(`appState:${type}`, listener);

globalThis.expo.reloadAppAsync = async () => {
  lifecycleState.reloadCount += 1;
};

export function emitForeground() {
  DeviceEventEmitter.emit('appState:change', 'background');
  DeviceEventEmitter.emit('appState:change', 'active');
}
