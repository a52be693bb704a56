import { createRepository } from '../services/storage/createRepository';
import { createDefaultData } from '../services/storage/defaultData';
import { startSubscribers } from './startSubscribers';

/** Holds the collections, and loads, saves, restores and deletes them as a whole. */
export function createStorageSlice({ set, get, store, services }) {
  const repository = createRepository(services.storage);
  let stopSubscribers = null;

  function openData(data) {
    stopSubscribers?.();
    set({ ...data, loadStatus: 'ready', hasSaveFailed: false, undoSnapshot: null, toast: null });
    stopSubscribers = startSubscribers(store, services);
  }

  /** Runs `replace` with the subscribers stopped, so that no write of the old data follows it. */
  async function replaceData(replace) {
    stopSubscribers?.();
    try {
      openData(await replace());
    } catch (error) {
      if (get().loadStatus === 'ready') stopSubscribers = startSubscribers(store, services);
      throw error;
    }
  }

  return {
    ...createDefaultData(new Date()),
    /** 'loading' | 'ready' | 'unreadable' | 'newerFormat' */
    loadStatus: 'loading',
    hasSaveFailed: false,

    async loadData() {
      const { status, data } = await repository.load(new Date());
      if (status === 'ready') openData(data);
      else set({ loadStatus: status });
      return status;
    },

    /** Writes what storage lacks. Only the persistence subscriber and Retry call it. */
    async saveData() {
      try {
        await repository.save(get);
        if (get().hasSaveFailed) set({ hasSaveFailed: false });
      } catch {
        set({ hasSaveFailed: true });
      }
    },

    /** Replaces every collection with validated `data`. On rejection nothing has changed. */
    restoreData: (data) => replaceData(() => repository.restore(data)),

    /** Removes every key and cached file. On rejection the in-memory data is unchanged. */
    async deleteAllData() {
      await services.files.clearCache();
      await replaceData(() => repository.clear(new Date()));
    },

    closeStore() {
      stopSubscribers?.();
    },
  };
}
