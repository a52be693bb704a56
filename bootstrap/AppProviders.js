import { AppStoreContext } from '../hooks/useAppStore';
import { ServicesContext } from '../hooks/useServices';
import { ClockProvider } from './ClockProvider';
import { FormatterProvider } from './FormatterProvider';
import { InteractionProvider } from './InteractionProvider';
import { SplashGate } from './SplashGate';
import { ThemeProvider } from './ThemeProvider';
import { TranslationProvider } from './TranslationProvider';

export function AppProviders({ services, store, children }) {
  return (
    <ServicesContext value={services}>
      <AppStoreContext value={store}>
        <TranslationProvider>
          <SplashGate>
            <ThemeProvider>
              <ClockProvider>
                <FormatterProvider>
                  <InteractionProvider>{children}</InteractionProvider>
                </FormatterProvider>
              </ClockProvider>
            </ThemeProvider>
          </SplashGate>
        </TranslationProvider>
      </AppStoreContext>
    </ServicesContext>
  );
}
