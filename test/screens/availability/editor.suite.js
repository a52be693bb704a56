import { screen } from '@testing-library/react-native';

import { COLLECTION_NAMES } from '../../../services/storage/schemas';
import { buildException, buildOverride, buildWeekdaySlots } from '../../builders/records';
import { pickDate, pressButton, pressControl } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

describe('presets', () => {
  it('add up in the weekly total', async () => {
    await renderAvailability();

    await pressControl('checkbox', 'After school');
    await pressControl('checkbox', 'Weekends');

    expect(screen.getByText('21 h a week')).toBeOnTheScreen();
  });

  it('leave the hours marked by hand when turned on and off', async () => {
    await renderAvailability({ availabilitySlots: buildWeekdaySlots() });

    await pressControl('checkbox', 'After school');
    await pressControl('checkbox', 'After school');

    expect(screen.getByText('10 h a week')).toBeOnTheScreen();
  });

  it('announce the new total', async () => {
    const { services } = await renderAvailability();

    await pressControl('checkbox', 'Evenings');

    expect(services.screenReader.announcements).toContain('10\u00a0h a\u00a0week');
  });
});

describe('Clear', () => {
  it('removes every slot', async () => {
    const app = await renderAvailability({ availabilitySlots: buildWeekdaySlots() });

    await pressButton('Clear');

    expect(await saveAndReadCollection(app, 'availabilitySlots')).toEqual([]);
  });

  it('can be undone', async () => {
    await renderAvailability({ availabilitySlots: buildWeekdaySlots() });
    await pressButton('Clear');

    await pressButton('Undo');

    expect(screen.getByText('10 h a week')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('goes back without asking', async () => {
    const { getPathname } = await renderAvailability();
    await pressControl('checkbox', 'Evenings');

    await pressButton('Save availability');

    expect(getPathname()).toBe('/');
  });

  it('stores the plan settings', async () => {
    const app = await renderAvailability();

    await pressButton('Increase Daily maximum');
    await pressButton('Decrease Break');
    await pickDate('Plan starts', 'Monday 19 April');

    expect(await saveAndReadCollection(app, 'planSettings')).toMatchObject({
      maxDailyMin: 195,
      breakMin: 5,
      planStart: '2027-04-19',
    });
  });

  it('accepts a saved plan start that has passed', async () => {
    const app = await renderAvailability({ planSettings: { planStart: '2027-03-01' } });

    await pressButton('Increase Break');

    expect(await saveAndReadCollection(app, 'planSettings')).toMatchObject({
      planStart: '2027-03-01',
      breakMin: 15,
    });
  });

  it('keeps the identity of every collection when nothing changed', async () => {
    const { store } = await renderAvailability({
      availabilitySlots: buildWeekdaySlots(),
      availabilityExceptions: [buildException('2027-04-16')],
      availabilityOverrides: [buildOverride()],
    });
    const previousState = store.getState();

    await pressButton('Save availability');

    expect(
      COLLECTION_NAMES.filter((name) => store.getState()[name] !== previousState[name]),
    ).toEqual([]);
  });
});

describe('leaving', () => {
  it('stores nothing when the changes are discarded', async () => {
    const { getPathname, readCollection } = await renderAvailability();
    await pressControl('checkbox', 'Evenings');

    await pressButton('Back');
    await pressButton('Discard changes');

    expect(getPathname()).toBe('/');
    expect(readCollection('availabilitySlots')).toEqual([]);
  });

  it('does not ask once a change has been reversed', async () => {
    const { getPathname } = await renderAvailability();
    await pressControl('checkbox', 'Evenings');
    await pressControl('checkbox', 'Evenings');

    await pressButton('Back');

    expect(getPathname()).toBe('/');
  });
});
