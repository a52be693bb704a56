import { useRef } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { AppStoreContext } from '../hooks/useAppStore';
import { LastPressedContext } from '../hooks/useScreenReader';
import { ServicesContext } from '../hooks/useServices';
import { i18n } from '../i18n/i18n';
import { ClockProvider } from './ClockProvider';
import { FormatterProvider } from './FormatterProvider';
import { SplashGate } from './SplashGate';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, store, children }) {
  const lastPressedRef = useRef(null);

  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <LastPressedContext value={lastPressedRef}>
          <I18nextProvider i18n={i18n}>
            <SplashGate>
              <ThemeProvider>
                <ClockProvider>
                  <FormatterProvider>
                    <GestureHandlerRootView>{children}</GestureHandlerRootView>
                  </FormatterProvider>
                </ClockProvider>
              </ThemeProvider>
            </SplashGate>
          </I18nextProvider>
        </LastPressedContext>
      </AppStoreContext>
    </ServicesContext>
  );
}
