import { useSyncExternalStore } from 'react';

import { TranslationContext } from '../hooks/useTranslation';
import { i18n } from '../i18n/i18n';

function subscribeToLanguage(onChange) {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

export function TranslationProvider({ children }) {
  const language = useSyncExternalStore(subscribeToLanguage, () => i18n.language);

  return (
    <TranslationContext value={{ t: i18n.getFixedT(language) }}>{children}</TranslationContext>
  );
}
