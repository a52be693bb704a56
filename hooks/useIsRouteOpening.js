import { createContext, useContext } from 'react';

export const RouteOpeningContext = createContext(false);

/** Returns true in the first frame of the enclosing route. */
export function useIsRouteOpening() {
  return useContext(RouteOpeningContext);
}
