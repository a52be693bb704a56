import { createInstance } from 'i18next';

import en from './locales/en';

export const i18n = createInstance();

i18n.init({
  // Hermes has no `Intl.PluralRules`; for a code with no region, i18next falls back to one/other.
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text literally, and the HTML export escapes its own output.
  interpolation: { escapeValue: false },
});
