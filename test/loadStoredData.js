import { createRepository } from '../services/storage/createRepository';
import { NOW } from './builders/records';
import { t } from './textContext';

export const LOAD_CONTEXT = { now: NOW, t };

/** Resolves to what a launch finds in `storage`. */
export function loadStoredData(storage) {
  return createRepository(storage).load(LOAD_CONTEXT);
}
