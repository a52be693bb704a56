import { getAvailabilityChanges } from '../services/availability/availabilityDraft';
import { updateInterruptedSessions } from '../services/dayChanges/updateInterruptedSessions';
import { toWallClock } from '../utils/times';

export function createAvailabilitySlice({ get }) {
  return {
    /** Stores `draft`, from `toAvailabilityDraft`, in one change. An unchanged draft does nothing. */
    saveAvailability(draft) {
      const changes = getAvailabilityChanges(get(), draft);
      if (changes.availabilityExceptions) {
        changes.sessions = updateInterruptedSessions(
          { ...get(), ...changes },
          toWallClock(new Date()),
        );
      }
      if (Object.keys(changes).length > 0) get().commitChanges(changes);
    },
  };
}
