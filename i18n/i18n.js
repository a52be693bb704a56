// Hermes has no `Intl.PluralRules`, by which i18next selects a plural form.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import { FORMATS } from './formats';
import en from './locales/en.json';
import es from './locales/es.json';

/** Copies each `_other` text to `_many`, the form that Spanish selects for whole millions. */
function addManyForms(texts) {
  const result = {};
  for (const [key, value] of Object.entries(texts)) {
    result[key] = typeof value === 'string' || Array.isArray(value) ? value : addManyForms(value);
    if (key.endsWith('_other')) result[key.replace(/_other$/, '_many')] = value;
  }
  return result;
}

const RESOURCES = { en: { translation: en }, es: { translation: addManyForms(es) } };

export const LANGUAGE_CODES = Object.keys(RESOURCES);
export const DEFAULT_LANGUAGE_CODE = 'en';

export const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE_CODE,
  fallbackLng: DEFAULT_LANGUAGE_CODE,
  // "es-MX" takes its texts from "es", and its number format from the whole tag.
  load: 'languageOnly',
  resources: RESOURCES,
  initAsync: false,
  // React Native renders text literally, and the HTML export escapes its own output.
  interpolation: { escapeValue: false },
});

for (const [name, format] of Object.entries(FORMATS)) i18n.services.formatter.add(name, format);
