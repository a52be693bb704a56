import { useShallow } from 'zustand/react/shallow';

import { selectPlanRecords } from '../store/selectPlanInput';
import { useAppStore } from './useAppStore';
import { useNow } from './useNow';

/** Returns what `selectPlanInput` does. The result keeps its identity until a part changes. */
export function usePlanInput() {
  const records = useAppStore(useShallow(selectPlanRecords));
  const now = useNow();

  return { ...records, now };
}
