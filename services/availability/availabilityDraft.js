import { pickKeys } from '../../utils/collections';
import { isJsonEqual } from '../../utils/isJsonEqual';
import { createId, findById, indexById } from '../../utils/records';
import { toSlots, toWeek } from './week';

const SETTING_NAMES = ['planStart', 'maxDailyMin', 'breakMin'];

function toOverrideDraft({ id, name, startDate, endDate, maxDailyMin, slots }) {
  return { id, name: name ?? '', startDate, endDate, maxDailyMin, week: toWeek(slots) };
}

/** Returns the form values that edit the availability in the stored `data`. */
export function toAvailabilityDraft(data) {
  return {
    ...pickKeys(data.planSettings, SETTING_NAMES),
    week: toWeek(data.availabilitySlots),
    exceptions: data.availabilityExceptions,
    overrides: data.availabilityOverrides.map(toOverrideDraft),
  };
}

/** Returns an override without dates that starts from the draft's usual hours. */
export function createOverrideDraft({ maxDailyMin, week }) {
  return { id: createId(), name: '', startDate: null, endDate: null, maxDailyMin, week };
}

function getSlotKey({ weekday, startTime, endTime }) {
  return `${weekday} ${startTime} ${endTime}`;
}

function toSlotRecords(week, storedSlots) {
  const slotsByKey = new Map(storedSlots.map((slot) => [getSlotKey(slot), slot]));
  return toSlots(week).map(
    (slot) => slotsByKey.get(getSlotKey(slot)) ?? { id: createId(), ...slot },
  );
}

// The form holds copies. An edit gives an exception a new id, so equal ids mean equal records.
function toExceptionRecords(exceptions, storedExceptions) {
  const storedById = indexById(storedExceptions);
  return exceptions.map((exception) => storedById.get(exception.id) ?? exception);
}

function toOverrideRecord(overrideDraft, storedOverrides) {
  const storedOverride = findById(storedOverrides, overrideDraft.id);
  if (storedOverride && isJsonEqual(toOverrideDraft(storedOverride), overrideDraft)) {
    return storedOverride;
  }
  const { name, week, ...fields } = overrideDraft;
  return { ...fields, name: name || null, slots: toSlotRecords(week, storedOverride?.slots ?? []) };
}

/** Returns only the collections of `data` that `draft` changes. Equal records keep their identity. */
export function getAvailabilityChanges(data, draft) {
  const storedDraft = toAvailabilityDraft(data);
  const isFieldChanged = (name) => !isJsonEqual(draft[name], storedDraft[name]);
  const changes = {};

  if (isFieldChanged('week')) {
    changes.availabilitySlots = toSlotRecords(draft.week, data.availabilitySlots);
  }
  if (isFieldChanged('exceptions')) {
    changes.availabilityExceptions = toExceptionRecords(
      draft.exceptions,
      data.availabilityExceptions,
    );
  }
  if (isFieldChanged('overrides')) {
    changes.availabilityOverrides = draft.overrides.map((override) =>
      toOverrideRecord(override, data.availabilityOverrides),
    );
  }
  if (SETTING_NAMES.some(isFieldChanged)) {
    changes.planSettings = { ...data.planSettings, ...pickKeys(draft, SETTING_NAMES) };
  }
  return changes;
}
