import { I18nextProvider } from 'react-i18next';

import { AppStoreContext } from '../hooks/useAppStore';
import { ServicesContext } from '../hooks/useServices';
import { i18n } from '../i18n/i18n';
import { ClockProvider } from './ClockProvider';
import { FormatterProvider } from './FormatterProvider';
import { InteractionProvider } from './InteractionProvider';
import { SplashGate } from './SplashGate';
import { ThemeProvider } from './ThemeProvider';

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <I18nextProvider i18n={i18n}>
          <SplashGate>
            <ThemeProvider>
              <ClockProvider>
                <FormatterProvider>
                  <InteractionProvider>{children}</InteractionProvider>
                </FormatterProvider>
              </ClockProvider>
            </ThemeProvider>
          </SplashGate>
        </I18nextProvider>
      </AppStoreContext>
    </ServicesContext>
  );
}
