import { startPersistence } from './startPersistence';
import { startReminders } from './startReminders';

/** Starts the store's subscribers and returns an idempotent function that stops them. */
export function startSubscribers(store, services) {
  const stopPersistence = startPersistence(store);
  const stopReminders = startReminders(store, services);

  return function stopSubscribers() {
    stopPersistence();
    stopReminders();
  };
}
