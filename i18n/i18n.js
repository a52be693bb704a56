// Hermes has no `Intl.PluralRules`, by which i18next selects a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import en from './locales/en';

export const i18n = createInstance();

i18n.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native renders text literally, and the HTML export escapes its own output.
  interpolation: { escapeValue: false },
});
