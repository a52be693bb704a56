import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { compareStrategies } from '../../services/planner/compareStrategies';

/** Returns `value` as it was when the screen last had the focus, or null before it has had it. */
function useLastFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(null);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}

/**
 * Returns `{ preview, selectedStrategy }` for a plan `input`, which may be null. `preview` is the
 * result of `compareStrategies` with the `subjects` that it was computed for.
 *
 * Both plans are generated in a deferred render, so that the screen or sheet appears first. Until
 * then `preview` is null, as is `selectedStrategy` unless the learner has picked one.
 */
export function useStrategyChoice(input) {
  const pickedStrategy = useAppStore((state) => state.planSettings.strategy);
  const deferredInput = useDeferredValue(useLastFocusedValue(input), null);
  const preview = deferredInput && {
    ...compareStrategies(deferredInput),
    subjects: deferredInput.subjects,
  };

  return { preview, selectedStrategy: pickedStrategy ?? preview?.defaultStrategy ?? null };
}
