/** Returns the `{ name, size, readText }` that the file adapter gives for a file of `text`. */
export function createTextFile(name, text) {
  return { name, size: text.length, readText: async () => text };
}

/**
 * The picker returns `fileToPick`, where null is a cancellation. `filesByUrl` holds what other apps
 * hand over, and `sharedFiles` is the cache.
 */
export function createFakeFiles() {
  const files = {
    fileToPick: null,
    filesByUrl: new Map(),
    sharedFiles: [],

    pickFile: async () => files.fileToPick,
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
