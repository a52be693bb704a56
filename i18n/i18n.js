import { createInstance } from 'i18next';

import availability from './locales/availability.json';
import en from './locales/en.json';
import exportText from './locales/export.json';
import generation from './locales/generation.json';
import importText from './locales/import.json';
import plan from './locales/plan.json';
import settings from './locales/settings.json';
import subjects from './locales/subjects.json';
import timer from './locales/timer.json';

export const i18n = createInstance();

i18n.init({
  // Hermes has no `Intl.PluralRules`; for a code with no region, i18next falls back to one/other.
  lng: 'en',
  resources: {
    en: {
      translation: {
        ...en,
        ...subjects,
        ...importText,
        ...availability,
        ...generation,
        ...plan,
        ...exportText,
        ...timer,
        ...settings,
      },
    },
  },
  initAsync: false,
  // React Native renders text literally, and the HTML export escapes its own output.
  interpolation: { escapeValue: false },
});
