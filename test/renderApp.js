import { act, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppProviders } from '../bootstrap/AppProviders';
import { followSystemLanguage } from '../bootstrap/followSystemLanguage';
import { GridTimePicker } from '../dev/standIns/GridTimePicker';
import { createAppStore } from '../store/createAppStore';
import { NOW } from './builders/records';
import { createTestServices, readStoredCollection } from './createTestServices';

const openStores = new Set();

function closeStores() {
  openStores.forEach((store) => store.getState().closeStore());
  openStores.clear();
}

afterEach(closeStores);

/** Advances the fake clock by `ms`, running the timers and promises that become due. */
export function advanceTime(ms) {
  return act(() => jest.advanceTimersByTimeAsync(ms));
}

/**
 * Launches the whole app at `path` with the fake clock at `now`. Other options
 * go to `createTestServices`.
 */
export async function renderApp({
  path = '/',
  now = NOW,
  routes = './app',
  ...serviceOptions
} = {}) {
  jest.useFakeTimers({ now });
  const services = createTestServices({ TimePicker: GridTimePicker, ...serviceOptions });
  followSystemLanguage(services.system);
  const store = createAppStore(services);
  openStores.add(store);

  const { getPathname } = renderRouter(routes, {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppProviders services={services} store={store}>
        {children}
      </AppProviders>
    ),
  });
  await advanceTime(0);

  return {
    services,
    store,
    getPathname,
    readCollection: (collectionName) => readStoredCollection(services.storage, collectionName),
    /** Kills the app and launches it again on the same services. */
    restart(options) {
      screen.unmount();
      closeStores();
      return renderApp({ ...services, now: new Date(), ...options });
    },
  };
}

/** Launches the app with `ScreenComponent` as its only screen. */
export function renderScreen(ScreenComponent, options) {
  const { default: RootLayout, ErrorBoundary } = require('../app/_layout');
  const routes = { _layout: { default: RootLayout, ErrorBoundary }, index: ScreenComponent };
  return renderApp({ routes, ...options });
}
