/** Returns an error as an Expo module rejects with it. */
export function createNativeError(code) {
  return Object.assign(new Error(code), { code });
}
