import { getAvailabilityChanges } from '../services/availability/availabilityDraft';

export function createAvailabilitySlice({ get }) {
  return {
    /** Stores `draft`, from `toAvailabilityDraft`, in one change. An unchanged draft does nothing. */
    saveAvailability(draft) {
      const changes = getAvailabilityChanges(get(), draft);
      if (Object.keys(changes).length > 0) get().commitChanges(changes);
    },
  };
}
