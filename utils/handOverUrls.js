const FILE_URL_PATTERN = /^(content|file):/i;
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\/?$/;

/** Returns true for the URL by which expo-sharing reports an Android SEND intent. */
export function isShareUrl(url) {
  return SHARE_URL_PATTERN.test(url);
}

/** Returns true when the system opened the app with `url` in order to pass it a file. */
export function isHandOverUrl(url) {
  return FILE_URL_PATTERN.test(url) || isShareUrl(url);
}
