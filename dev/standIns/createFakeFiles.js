/** Returns what the file adapter gives for a file that holds the Uint8Array `bytes`. */
export function createBinaryFile(name, bytes) {
  return {
    name,
    size: bytes.length,
    readBytes: async () => bytes,
    readText: async () => new TextDecoder().decode(bytes),
  };
}

export function createTextFile(name, text) {
  return createBinaryFile(name, new TextEncoder().encode(text));
}

/**
 * The picker returns `fileToPick`, where null is a cancellation. `emitHandOver(url)` hands over a
 * file of `filesByUrl`, and `sharedFiles` is the cache.
 */
export function createFakeFiles() {
  const handOverListeners = new Set();

  const files = {
    fileToPick: null,
    filesByUrl: new Map(),
    sharedFiles: [],
    emitHandOver: (url) => handOverListeners.forEach((listener) => listener(url)),

    pickFile: async () => files.fileToPick,
    subscribeToHandOver(listener) {
      handOverListeners.add(listener);
      return () => handOverListeners.delete(listener);
    },
    async openHandOver(url) {
      if (!files.filesByUrl.has(url)) throw new Error(`No file for url ${url}`);
      return files.filesByUrl.get(url);
    },
    async shareText(file) {
      files.sharedFiles.push(file);
    },
    async clearCache() {
      files.sharedFiles = [];
    },
  };
  return files;
}
