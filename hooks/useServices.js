import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the adapters that the entry point passed to `registerApp`. */
export function useServices() {
  return useContext(ServicesContext);
}
