import { screen } from '@testing-library/react-native';

import { createFakeScreenReader } from '../../../dev/standIns/createFakeScreenReader';
import { buildSlot } from '../../builders/records';
import { pickTime, pressButton, pressControl } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

const MONDAY_SLOT = { weekday: 1, startTime: '17:00', endTime: '19:00' };
const LENGTH_ERROR = 'End at least 30 minutes after you start';

async function renderList() {
  const app = await renderAvailability({ availabilitySlots: [buildSlot(MONDAY_SLOT)] });
  await pressControl('radio', 'List');
  return app;
}

it('is the default view under a screen reader', async () => {
  await renderAvailability({}, { screenReader: createFakeScreenReader({ isEnabled: true }) });

  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});

it('adds a range', async () => {
  const app = await renderList();

  await pressButton('Add a time on Saturday');
  await pickTime('From', '09:15');
  await pickTime('To', '11:00');
  await pressButton('Add time');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    MONDAY_SLOT,
    { weekday: 6, startTime: '09:15', endTime: '11:00' },
  ]);
});

it('shortens a range', async () => {
  const app = await renderList();

  await pressButton('Monday, 17:00–19:00');
  await pickTime('To', '18:00');
  await pressButton('Done');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { ...MONDAY_SLOT, endTime: '18:00' },
  ]);
});

it('removes a range', async () => {
  const app = await renderList();

  await pressButton('Monday, 17:00–19:00');
  await pressButton('Remove this time');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toEqual([]);
});

it('copies a day to other days', async () => {
  const app = await renderList();

  await pressButton('Copy to other days, from Monday');
  await pressControl('checkbox', 'Wednesday');
  await pressControl('checkbox', 'Friday');
  await pressButton('Copy to 2 days');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject(
    [1, 3, 5].map((weekday) => ({ ...MONDAY_SLOT, weekday })),
  );
});

it('stores an end at midnight as 24:00', async () => {
  const app = await renderList();

  await pressButton('Monday, 17:00–19:00');
  await pickTime('To', '00:00');
  await pressButton('Done');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { ...MONDAY_SLOT, endTime: '24:00' },
  ]);
});

it('splits a range that passes midnight', async () => {
  const app = await renderList();

  await pressButton('Monday, 17:00–19:00');
  await pickTime('From', '23:30');
  await pressButton('Done');

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { weekday: 1, startTime: '23:30', endTime: '24:00' },
    { weekday: 2, startTime: '00:00', endTime: '01:30' },
  ]);
});

describe('a range that is too short', () => {
  async function submitLateStart() {
    await renderList();
    await pressButton('Monday, 17:00–19:00');
    await pickTime('From', '18:45');
    await pressButton('Done');
  }

  it('is refused', async () => {
    await submitLateStart();

    expect(screen.getByText(LENGTH_ERROR)).toBeOnTheScreen();
  });

  it('loses its error once the start is corrected', async () => {
    await submitLateStart();

    await pickTime('From', '18:00');

    expect(screen.queryByText(LENGTH_ERROR)).not.toBeOnTheScreen();
  });
});
