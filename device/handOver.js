import * as Linking from 'expo-linking';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { isFileUrl } from '../utils/handOverUrls';

/** Returns and clears the URL of the file in an Android SEND intent. */
function takeSharedUrl() {
  // On iOS these calls throw without an app group.
  if (Platform.OS !== 'android') return undefined;
  const [payload] = Sharing.getSharedPayloads();
  Sharing.clearSharedPayloads();
  return payload?.value;
}

/**
 * Calls `listener` once with the URL of each file that another app hands over. Returns the
 * function that unsubscribes.
 */
export function subscribeToHandOver(listener) {
  function deliverFile(linkUrl) {
    const fileUrl = takeSharedUrl() ?? linkUrl;
    // The native modules outlive a reload and an activity, which would receive the file again.
    Linking.clearInitialURL();
    if (fileUrl && isFileUrl(fileUrl)) listener(fileUrl);
  }

  const subscription = Linking.addEventListener('url', ({ url }) => deliverFile(url));
  // React Native drops a URL that arrives before there is a listener; expo-linking keeps it.
  deliverFile(Linking.getLinkingURL());
  return () => subscription.remove();
}
