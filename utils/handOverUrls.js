const FILE_URL_PATTERN = /^(content|file):/i;
// The URL by which expo-sharing reports an Android SEND intent.
const SHARE_URL_PATTERN = /^[^:]+:\/\/expo-sharing\/?$/;

export function isFileUrl(url) {
  return FILE_URL_PATTERN.test(url);
}

/** Returns true when the system opened the app with `url` in order to pass it a file. */
export function isHandOverUrl(url) {
  return isFileUrl(url) || SHARE_URL_PATTERN.test(url);
}
