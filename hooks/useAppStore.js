import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const AppStoreContext = createContext(null);

/** Subscribes to one value of the store. `selector` must not build a new object or array. */
export function useAppStore(selector) {
  return useStore(useContext(AppStoreContext), selector);
}
