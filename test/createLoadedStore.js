import { createAppStore } from '../store/createAppStore';
import { NOW } from './builders/records';
import { createTestServices } from './createTestServices';

/** Resolves once pending promises, such as queued writes, have settled. Needs fake timers. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

/** Sets the fake clock to `now` and loads a store. Other options go to `createTestServices`. */
export async function createLoadedStore({ now = NOW, ...serviceOptions } = {}) {
  jest.useFakeTimers({ now });
  const services = createTestServices(serviceOptions);
  const store = createAppStore(services);
  await store.getState().loadData();
  await flushPromises();
  return { store, services };
}
