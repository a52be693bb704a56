import { i18n } from '../i18n/i18n';

/**
 * Applies the language of `system` now and on each return to the foreground, because Android does
 * not restart the app when it changes. Call it before any other foreground listener subscribes.
 */
export function followSystemLanguage(system) {
  i18n.changeLanguage(system.getLocale().languageTag);

  system.subscribeToForeground(() => {
    const { languageTag } = system.getLocale();
    if (languageTag !== i18n.language) i18n.changeLanguage(languageTag);
  });
}
