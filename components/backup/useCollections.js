import { useShallow } from 'zustand/shallow';

import { useAppStore } from '../../hooks/useAppStore';
import { COLLECTION_NAMES } from '../../services/storage/schemas';
import { pickKeys } from '../../utils/collections';

/** Returns every stored collection. */
export function useCollections() {
  return useAppStore(useShallow((state) => pickKeys(state, COLLECTION_NAMES)));
}
