import { i18n } from '../i18n/i18n';
import { createRepository } from '../services/storage/createRepository';
import { createDefaultData } from '../services/storage/defaultData';
import { startSubscribers } from './startSubscribers';

export const WRITE_TIMEOUT_MS = 5000;

/** Holds the collections, and loads, saves, restores and deletes them as a whole. */
export function createStorageSlice({ set, get, store, services }) {
  const repository = createRepository(services.storage);
  let stopSubscribers = null;
  let latestWrite = null;

  /** Settles as `write` does. A slow write is reported, and stays ahead of later ones. */
  async function waitForWrite(write) {
    latestWrite = write;
    const timeoutId = setTimeout(() => set({ hasSaveFailed: true }), WRITE_TIMEOUT_MS);
    try {
      return await write;
    } finally {
      clearTimeout(timeoutId);
    }
  }

  function openData(data) {
    stopSubscribers?.();
    set({
      ...data,
      loadStatus: 'ready',
      recovery: null,
      hasSaveFailed: false,
      oversizedCollectionName: null,
      undoSnapshot: null,
      toast: null,
    });
    stopSubscribers = startSubscribers(store, services);
  }

  /** Runs `replace` with the subscribers stopped, so that no write of the old data follows it. */
  async function replaceData(replace) {
    stopSubscribers?.();
    try {
      openData(await waitForWrite(replace()));
    } catch (error) {
      if (get().loadStatus === 'ready') stopSubscribers = startSubscribers(store, services);
      throw error;
    }
  }

  return {
    ...createDefaultData(new Date()),
    /** 'loading' | 'ready' | 'damaged' | 'newerFormat' */
    loadStatus: 'loading',
    /** While `loadStatus` is 'damaged', the `{ data, damage }` that `restoreData` can open. */
    recovery: null,
    hasSaveFailed: false,

    async loadData() {
      const { status, data, damage } = await repository.load({ now: new Date(), t: i18n.t });
      if (status === 'ready') {
        openData(data);
      } else {
        const appSettings = { ...get().appSettings, theme: data.appSettings.theme };
        set({ loadStatus: status, recovery: damage ? { data, damage } : null, appSettings });
      }
      return status;
    },

    /** Writes what storage lacks. Only the persistence subscriber and Retry call it. */
    async saveData() {
      // Until then the collections hold defaults, which must not replace the stored data.
      if (get().loadStatus !== 'ready') return;
      const write = repository.save(get);
      try {
        await waitForWrite(write);
        if (write === latestWrite && get().hasSaveFailed) set({ hasSaveFailed: false });
      } catch (error) {
        services.system.logError(error);
        set({ hasSaveFailed: true });
      }
    },

    readRawValues: repository.readRawValues,

    /**
     * Replaces every collection with validated `data`, and keeps the damaged text of `damage`, if
     * any. On rejection nothing has changed.
     */
    restoreData: (data, damage) =>
      replaceData(() => repository.restore(data, damage?.storageEntries)),

    /** Removes every key and cached file. On rejection the data is unchanged. */
    async deleteAllData() {
      await services.files.clearCache();
      await replaceData(() => repository.clear(new Date()));
    },

    closeStore() {
      stopSubscribers?.();
    },
  };
}
