import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import { createAppStore } from '../store/createAppStore';
import { AppProviders } from './AppProviders';
import { AppRouter } from './AppRouter';
import { followSystemLanguage } from './followSystemLanguage';

/** Starts the app on `services`, the adapters through which it reaches the platform. */
export function registerApp(services) {
  SplashScreen.preventAutoHideAsync();
  followSystemLanguage(services.system);
  const store = createAppStore(services);

  registerRootComponent(function App() {
    return (
      <AppProviders services={services} store={store}>
        <AppRouter />
      </AppProviders>
    );
  });
}
