/** Returns the `{ name, size, readText }` that the file adapter gives for a file of `text`. */
export function createTextFile(name, text) {
  return { name, size: text.length, readText: async () => text };
}

/** The picker returns `fileToPick`, where null is a cancellation. `sharedFiles` is the cache. */
export function createFakeFiles() {
  const files = {
    fileToPick: null,
    sharedFiles: [],

    pickFile: async () => files.fileToPick,
    async shareText(file) {
      files.sharedFiles.push(file);
    },
    async clearCache() {
      files.sharedFiles = [];
    },
  };
  return files;
}
