import { toAvailabilityDraft } from '../services/availability/availabilityDraft';
import { toWeek } from '../services/availability/week';
import { buildException, buildOverride, buildSlot } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';

const OVERRIDE_DRAFT = {
  id: 'holiday',
  name: 'Study leave',
  startDate: '2027-05-10',
  endDate: '2027-05-16',
  maxDailyMin: 300,
  week: toWeek([buildSlot()]),
};
const EDITS_TO_EVERY_FIELD = {
  planStart: '2027-04-15',
  maxDailyMin: 120,
  breakMin: 0,
  week: toWeek([buildSlot({ weekday: 3 })]),
  exceptions: [buildException('2027-04-20')],
  overrides: [OVERRIDE_DRAFT],
};

/** Saves the stored availability with `edits`, and returns the state before and after. */
function saveEdits(store, edits) {
  const previousState = store.getState();
  previousState.saveAvailability({ ...toAvailabilityDraft(previousState), ...edits });
  return { previousState, nextState: store.getState() };
}

it('stores every field in one change', async () => {
  const { store } = await createLoadedStore();
  const listener = jest.fn();
  store.subscribe(listener);

  saveEdits(store, EDITS_TO_EVERY_FIELD);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('loads the saved draft after a restart', async () => {
  const { store, services } = await createLoadedStore();
  saveEdits(store, EDITS_TO_EVERY_FIELD);
  await flushPromises();

  const { store: restartedStore } = await createLoadedStore({ storage: services.storage });

  expect(toAvailabilityDraft(restartedStore.getState())).toEqual(EDITS_TO_EVERY_FIELD);
});

it('changes nothing for an unedited draft, even of unsorted records', async () => {
  const { store } = await createLoadedStore({
    data: {
      availabilitySlots: [buildSlot({ weekday: 2 }), buildSlot({ weekday: 1 })],
      availabilityExceptions: ['2027-04-21', '2027-04-20'].map(buildException),
      availabilityOverrides: [buildOverride()],
    },
  });

  const { previousState, nextState } = saveEdits(store, {});

  expect(nextState).toBe(previousState);
});

it('keeps the identity of a collection that was not edited', async () => {
  const { store } = await createLoadedStore({ data: { availabilitySlots: [buildSlot()] } });

  const { previousState, nextState } = saveEdits(store, { breakMin: 20 });

  expect(nextState.availabilitySlots).toBe(previousState.availabilitySlots);
});

it('keeps the identity of a slot that was not edited', async () => {
  const mondaySlot = buildSlot({ weekday: 1 });
  const { store } = await createLoadedStore({ data: { availabilitySlots: [mondaySlot] } });

  const { previousState, nextState } = saveEdits(store, {
    week: toWeek([mondaySlot, buildSlot({ weekday: 2 })]),
  });

  expect(nextState.availabilitySlots[0]).toBe(previousState.availabilitySlots[0]);
});

it('keeps the identity of an override that was not edited', async () => {
  const { store } = await createLoadedStore({ data: { availabilityOverrides: [buildOverride()] } });
  const { overrides } = toAvailabilityDraft(store.getState());

  const { previousState, nextState } = saveEdits(store, {
    overrides: [...overrides, OVERRIDE_DRAFT],
  });

  expect(nextState.availabilityOverrides[0]).toBe(previousState.availabilityOverrides[0]);
});

it('keeps the identity of a busy time when a day off is added', async () => {
  const busyTime = buildException('2027-04-20', { startTime: '09:00', endTime: '17:00' });
  const { store } = await createLoadedStore({ data: { availabilityExceptions: [busyTime] } });

  const { previousState, nextState } = saveEdits(store, {
    exceptions: [busyTime, buildException('2027-04-21')],
  });

  expect(nextState.availabilityExceptions[0]).toBe(previousState.availabilityExceptions[0]);
});

it('keeps the plan settings that the draft does not hold', async () => {
  const { store } = await createLoadedStore({ data: { planSettings: { strategy: 'balanced' } } });

  const { nextState } = saveEdits(store, { breakMin: 20 });

  expect(nextState.planSettings).toMatchObject({ breakMin: 20, strategy: 'balanced' });
});
