import { isHandOverUrl } from '../utils/handOverUrls';

/**
 * Expo Router calls this with every URL that launches the app or reaches it while it runs. A
 * hand-over is not a route: `ExternalNavigation` opens it.
 */
export function redirectSystemPath({ path, initial }) {
  if (!isHandOverUrl(path)) return path;
  return initial ? '/' : null;
}
