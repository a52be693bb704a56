import { COLLECTION_NAMES } from '../services/storage/schemas';

/** Saves after every change to a collection. Returns the function that unsubscribes. */
export function startPersistence(store) {
  // Applies a committed stage, and writes migrated data.
  store.getState().saveData();

  return store.subscribe((state, previousState) => {
    if (COLLECTION_NAMES.some((name) => state[name] !== previousState[name])) state.saveData();
  });
}
