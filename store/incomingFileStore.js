import { createStore } from 'zustand/vanilla';

/**
 * Holds the file that the import screen has yet to open. `fileSource` is `{ url }` for a hand-over,
 * `{ pickedFile }` for the picker, or null.
 */
export const incomingFileStore = createStore(() => ({ fileSource: null }));

export function setIncomingFile(fileSource) {
  incomingFileStore.setState({ fileSource });
}

/** Returns the waiting `fileSource`, or null, and removes it from the store. */
export function takeIncomingFile() {
  const { fileSource } = incomingFileStore.getState();
  if (fileSource) setIncomingFile(null);
  return fileSource;
}
