import { toRange } from '../../utils/timeRanges';
import { addSelection, containsSelection, removeSelection, subtractWeek } from './week';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];
const SATURDAY_AND_SUNDAY = [6, 7];

function createPreset(name, weekdays, startTime, endTime) {
  return { name, weekdays, range: toRange({ startTime, endTime }) };
}

/** Named selections. None overlaps another, so each can be toggled on its own. */
export const PRESETS = [
  createPreset('afterSchool', MONDAY_TO_FRIDAY, '16:00', '19:00'),
  createPreset('evenings', MONDAY_TO_FRIDAY, '19:00', '21:00'),
  createPreset('weekends', SATURDAY_AND_SUNDAY, '10:00', '13:00'),
];

export const OVERRIDE_PRESETS = [
  createPreset('daytime', MONDAY_TO_FRIDAY, '09:00', '16:00'),
  ...PRESETS,
];

/**
 * Adds the hours of `preset` to `week`, or removes them when `week` has them all. Returns
 * `{ week, addedWeek }`. Given the `addedWeek` of the previous call, it removes only those hours.
 */
export function togglePreset(week, preset, addedWeek) {
  if (containsSelection(week, preset)) {
    const nextWeek = addedWeek ? subtractWeek(week, addedWeek) : removeSelection(week, preset);
    return { week: nextWeek, addedWeek: null };
  }
  const nextWeek = addSelection(week, preset);
  return { week: nextWeek, addedWeek: subtractWeek(nextWeek, week) };
}
