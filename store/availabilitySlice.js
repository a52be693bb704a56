import { getAvailabilityChanges } from '../services/availability/availabilityDraft';
import { addSessionInterruptions } from '../services/dayChanges/addSessionInterruptions';

export function createAvailabilitySlice({ get }) {
  return {
    /** Stores `draft`, from `toAvailabilityDraft`, in one change. An unchanged draft does nothing. */
    saveAvailability(draft) {
      const changes = getAvailabilityChanges(get(), draft);
      if (Object.keys(changes).length === 0) return;
      get().commitChanges(addSessionInterruptions(get(), changes, new Date()));
    },
  };
}
