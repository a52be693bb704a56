import { useIsFocused } from 'expo-router';
import { useDeferredValue, useState } from 'react';

import { usePlanInput } from '../../hooks/usePlanInput';
import { compareStrategies } from '../../services/planner/compareStrategies';
import { applyGenerationOptions } from '../../services/planner/generationOptions';
import { findBlockerCode } from '../../services/planner/planStatus';

const DEFAULT_OPTIONS = { newSeason: true, obsolete: false, unavailable: false };

/** Returns `value` as it was when the screen last had the focus, or null before it has had it. */
function useLastFocusedValue(value) {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(null);
  if (isFocused && focusedValue !== value) setFocusedValue(value);
  return focusedValue;
}

/**
 * Returns the result of `compareStrategies` with the `subjects` that it was computed for. It is
 * computed in a deferred render, so that the screen or sheet appears first, and is null until then.
 */
function usePreview(input) {
  const deferredInput = useDeferredValue(useLastFocusedValue(input), null);
  return deferredInput && { ...compareStrategies(deferredInput), subjects: deferredInput.subjects };
}

/** Holds the choices made before generating. `values` is the parameter of `replacePlan`. */
export function useGenerationForm() {
  const storedInput = usePlanInput();
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const [pickedStrategy, pickStrategy] = useState(null);
  const { input, offers, removedSessionIds } = applyGenerationOptions(storedInput, options);
  const blockerCode = findBlockerCode(input);
  const preview = usePreview(blockerCode ? null : input);
  const { strategy: storedStrategy, seasonStart } = input.planSettings;

  return {
    input,
    blockerCode,
    preview,
    offers,
    options,
    toggleOption: (name) => setOptions({ ...options, [name]: !options[name] }),
    pickStrategy,
    values: {
      strategy: pickedStrategy ?? storedStrategy ?? preview?.defaultStrategy ?? null,
      isStrategyPicked: pickedStrategy !== null,
      seasonStart,
      removedSessionIds,
    },
  };
}
