import { createContext, useContext } from 'react';

export const NowContext = createContext(null);
export const TodayContext = createContext(null);

/** Returns a Date that is replaced each minute and on return to the foreground. */
export function useNow() {
  return useContext(NowContext);
}

/** Returns today's date string. Unlike `useNow`, it re-renders only when the day changes. */
export function useToday() {
  return useContext(TodayContext);
}
