import { screen } from '@testing-library/react-native';

import { MAX_OVERRIDE_COUNT } from '../../../services/limits';
import { addDaysToDate, listDates } from '../../../utils/dates';
import { TODAY, buildOverride, buildSlot } from '../../builders/records';
import { enterText, pickDate, pressButton, pressControl } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

const ADD_LABEL = /^Add different hours/;
const SAVED_OVERRIDE = buildOverride({
  startDate: '2027-04-19',
  endDate: '2027-04-25',
  maxDailyMin: 240,
});

async function startOverride(firstDayName, lastDayName) {
  await pressButton(ADD_LABEL);
  await pickDate('First day', firstDayName);
  await pickDate('Last day', lastDayName);
}

async function addOverrideWithPreset(presetName) {
  await startOverride('Monday 19 April', 'Sunday 25 April');
  await pressControl('checkbox', presetName);
  await pressButton('Done');
}

describe('a new override', () => {
  it('cannot end today when it starts later', async () => {
    await renderAvailability();
    await pressButton(ADD_LABEL);
    await pickDate('First day', 'Monday 19 April');

    await pressButton(/^Last day, /);

    expect(screen.getByRole('button', { name: 'Tuesday 13 April' })).toBeDisabled();
  });

  it('starts from the usual week', async () => {
    const app = await renderAvailability({ availabilitySlots: [buildSlot({ weekday: 1 })] });

    await addOverrideWithPreset('Weekends');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toMatchObject([
      {
        startDate: '2027-04-19',
        endDate: '2027-04-25',
        slots: [{ weekday: 1 }, { weekday: 6 }, { weekday: 7 }],
      },
    ]);
  });

  it('leaves the usual week unchanged', async () => {
    const weeklySlots = [buildSlot({ weekday: 1 })];
    const app = await renderAvailability({ availabilitySlots: weeklySlots });

    await addOverrideWithPreset('Weekends');

    expect(await saveAndReadCollection(app, 'availabilitySlots')).toEqual(weeklySlots);
  });

  it('keeps the unsaved draft of the screen beneath', async () => {
    await renderAvailability();
    await pressControl('checkbox', 'Evenings');

    await pressButton(ADD_LABEL);
    await pressButton('Back');

    expect(screen.getByRole('checkbox', { name: 'Evenings' })).toBeChecked();
  });

  it('needs both dates', async () => {
    await renderAvailability();

    await pressButton(ADD_LABEL);
    await pressButton('Done');

    expect(screen.getByText('Choose the first day')).toBeOnTheScreen();
    expect(screen.getByText('Choose the last day')).toBeOnTheScreen();
  });

  it('stores its name trimmed', async () => {
    const app = await renderAvailability();

    await startOverride('Monday 19 April', 'Sunday 25 April');
    await enterText('Name (optional)', ' Half-term ');
    await pressButton('Done');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toMatchObject([
      { name: 'Half-term' },
    ]);
  });

  it('offers the Daytime preset', async () => {
    const app = await renderAvailability();

    await addOverrideWithPreset('Daytime');

    const [override] = await saveAndReadCollection(app, 'availabilityOverrides');
    expect(override.slots[0]).toMatchObject({ startTime: '09:00', endTime: '16:00' });
  });

  it('can lie inside another', async () => {
    const app = await renderAvailability({ availabilityOverrides: [SAVED_OVERRIDE] });

    await startOverride('Tuesday 20 April', 'Thursday 22 April');
    await pressButton('Done');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toMatchObject([
      SAVED_OVERRIDE,
      { startDate: '2027-04-20', endDate: '2027-04-22' },
    ]);
  });

  it('says whose hours it replaces', async () => {
    await renderAvailability({
      availabilityOverrides: [{ ...SAVED_OVERRIDE, name: 'Study leave' }],
    });

    await startOverride('Tuesday 20 April', 'Thursday 22 April');

    expect(screen.getByText(/replace those of Study leave/)).toBeOnTheScreen();
  });

  it('cannot overlap part of another', async () => {
    const { getPathname } = await renderAvailability({ availabilityOverrides: [SAVED_OVERRIDE] });

    await startOverride('Sunday 25 April', 'Friday 30 April');
    await pressButton('Done');

    expect(
      screen.getByText(/^These days partly overlap your hours for 19 Apr – 25 Apr/),
    ).toBeOnTheScreen();
    expect(getPathname()).toBe('/availability/override');
  });

  it('is refused at the limit', async () => {
    const dates = listDates(TODAY, addDaysToDate(TODAY, MAX_OVERRIDE_COUNT - 1));
    const { getPathname } = await renderAvailability({
      availabilityOverrides: dates.map((date) => buildOverride({ startDate: date, endDate: date })),
    });

    await pressButton(ADD_LABEL);

    expect(screen.getByText(/^You can have up to 20 sets/)).toBeOnTheScreen();
    expect(getPathname()).toBe('/availability');
  });
});

describe('a saved override', () => {
  async function editDailyMaximum() {
    const app = await renderAvailability({ availabilityOverrides: [SAVED_OVERRIDE] });
    await pressButton(/^19 Apr – 25 Apr/);
    await pressButton('Increase Daily maximum');
    return app;
  }

  it('is replaced by its edit', async () => {
    const app = await editDailyMaximum();

    await pressButton('Done');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toEqual([
      { ...SAVED_OVERRIDE, maxDailyMin: 255 },
    ]);
  });

  it('is unchanged by a discarded edit', async () => {
    const app = await editDailyMaximum();

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toEqual([SAVED_OVERRIDE]);
  });

  it('counts as an unsaved change once edited', async () => {
    await editDailyMaximum();
    await pressButton('Done');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is removed after confirmation', async () => {
    const app = await renderAvailability({ availabilityOverrides: [SAVED_OVERRIDE] });

    await pressButton('Remove different hours, 19 Apr – 25 Apr');
    await pressButton('Remove different hours');

    expect(await saveAndReadCollection(app, 'availabilityOverrides')).toEqual([]);
  });
});
