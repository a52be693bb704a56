import { createContext, useContext } from 'react';

export const FormatterContext = createContext(null);

/** Returns `createFormatter`'s functions for today and the phone's locale. */
export function useFormatter() {
  return useContext(FormatterContext);
}
