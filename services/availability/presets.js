import { toRange } from '../../utils/timeRanges';
import { addSelection, containsSelection, removeSelection } from './week';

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

/** Adds the hours of `preset` to `week`, or removes them when `week` has them all. */
export function togglePreset(week, preset) {
  return containsSelection(week, preset)
    ? removeSelection(week, preset)
    : addSelection(week, preset);
}
