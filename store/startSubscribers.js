import { startPersistence } from './startPersistence';

/** Starts the store's subscribers and returns an idempotent function that stops them. */
export function startSubscribers(store) {
  return startPersistence(store);
}
