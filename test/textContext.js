import { BRITISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { i18n } from '../i18n/i18n';
import { createFormatter } from '../services/formatting/createFormatter';
import { TODAY } from './builders/records';

/** Lets an expectation use ordinary spaces, as Testing Library's queries do. */
function replaceNoBreakSpaces(value) {
  return typeof value === 'string' ? value.replaceAll('\u00a0', ' ') : value;
}

/** Returns the `t` and `formatter` parameters of services that produce the learner's text. */
export function createTextContext(locale) {
  const translate = i18n.getFixedT(locale.languageTag);
  const t = (key, options) => replaceNoBreakSpaces(translate(key, options));
  return { t, formatter: createFormatter({ t, locale, today: TODAY }) };
}

export const { t, formatter } = createTextContext(BRITISH_LOCALE);
