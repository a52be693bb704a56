import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/** Returns `{ t }`. All components share it, and it changes only with the language. */
export function useTranslation() {
  return useContext(TranslationContext);
}
