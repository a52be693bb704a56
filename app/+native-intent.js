import { setIncomingFile } from '../store/incomingFileStore';
import { isHandOverUrl } from '../utils/handOverUrls';

/** Expo Router calls this with every URL that launches the app or reaches it while it runs. */
export function redirectSystemPath({ path }) {
  if (!isHandOverUrl(path)) return path;

  // The router would percent-decode a route parameter, which breaks a content URI.
  setIncomingFile({ url: path });
  return '/import';
}
