/**
 * An in-memory AsyncStorage. As on iOS, a multi-key write is not atomic: after
 * `failAfterWrites(count)`, `count` more keys are written or removed and the rest reject.
 */
export function createMemoryStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  let remainingWriteCount = Infinity;

  function countWrite(key) {
    if (remainingWriteCount === 0) throw new Error(`Simulated write failure for key ${key}`);
    remainingWriteCount -= 1;
  }

  return {
    values,
    failAfterWrites(count) {
      remainingWriteCount = count;
    },
    allowWrites() {
      remainingWriteCount = Infinity;
    },

    getItem: async (key) => values.get(key) ?? null,
    async multiSet(entries) {
      for (const [key, value] of entries) {
        countWrite(key);
        values.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        countWrite(key);
        values.delete(key);
      }
    },
  };
}
