import { screen } from '@testing-library/react-native';

import { buildWeekdaySlots } from '../../builders/records';
import { REMINDER_DATA } from '../../createReminderStore';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';

function renderSettings(data) {
  return renderApp({ path: '/settings', data });
}

it('opens Availability from a row that shows the weekly total', async () => {
  const { getPathname } = await renderSettings({ availabilitySlots: buildWeekdaySlots() });

  await pressButton('Availability, 10 h a week');

  expect(getPathname()).toBe('/availability');
});

it('says that Runup is a study aid', async () => {
  await renderSettings();

  expect(screen.getByText(/^Runup is a study aid/)).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function renderConfirmation() {
    const app = await renderSettings(REMINDER_DATA);
    await pressButton('Delete all data');
    return app;
  }

  it('returns to onboarding, which ends on an empty Subjects tab', async () => {
    await renderConfirmation();

    await pressButton('Delete everything');
    await pressButton('Skip');

    expect(screen.getByText('No subjects yet')).toBeOnTheScreen();
  });

  it('deletes nothing when cancelled', async () => {
    const { readCollection } = await renderConfirmation();

    await pressButton('Keep it');

    expect(readCollection('subjects')).toEqual(REMINDER_DATA.subjects);
  });

  it('reports a failure', async () => {
    const { services } = await renderConfirmation();
    services.storage.failAfterWrites(0);

    await pressButton('Delete everything');

    expect(screen.getByText('Couldn’t delete your data, try again')).toBeOnTheScreen();
  });
});
