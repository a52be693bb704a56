import { act, screen } from '@testing-library/react-native';

import { createFakeNotifier } from '../../../dev/standIns/createFakeNotifier';
import { RETRY_DELAYS_MS } from '../../../store/startReminders';
import { REMINDER_DATA } from '../../createReminderStore';
import { advanceTime, renderApp } from '../../renderApp';
import { openTab, pickTime, pressButton, pressControl, flushUiUpdates } from '../../userActions';

const GUIDANCE = 'Allow notifications in system settings';

/** Other options go to `createFakeNotifier`. */
async function renderReminders({ path = '/settings', appSettings, ...notifierOptions } = {}) {
  const notifier = createFakeNotifier(notifierOptions);
  const data = { ...REMINDER_DATA, appSettings: { remindersOn: true, ...appSettings } };
  return { notifier, ...(await renderApp({ path, data, notifier })) };
}

function getReminderSwitch() {
  return screen.getByRole('switch', { name: 'Study reminders' });
}

async function returnToForeground(services) {
  act(services.system.emitForeground);
  await flushUiUpdates();
}

it('schedules a reminder at 08:00 when switched on', async () => {
  const { notifier } = await renderReminders({ appSettings: { remindersOn: false } });

  await pressControl('switch', 'Study reminders');

  expect(getReminderSwitch()).toBeChecked();
  expect(notifier.pendingReminders).toMatchObject([{ fireAt: new Date(2027, 3, 14, 8, 0) }]);
});

it('cancels the reminders when switched off', async () => {
  const { notifier } = await renderReminders();

  await pressControl('switch', 'Study reminders');

  expect(notifier.pendingReminders).toEqual([]);
});

it('reschedules for 15 minutes before each session', async () => {
  const { notifier } = await renderReminders();

  await pressControl('radio', '15 min before each session');

  expect(notifier.pendingReminders).toMatchObject([{ fireAt: new Date(2027, 3, 14, 16, 45) }]);
});

it('reschedules daily at a picked time', async () => {
  const { notifier } = await renderReminders({ appSettings: { reminderMode: 'beforeSession' } });

  await pickTime('Reminder time', '07:30');

  expect(notifier.pendingReminders).toMatchObject([{ fireAt: new Date(2027, 3, 14, 7, 30) }]);
});

it('turns the switch off when permission is revoked in the background', async () => {
  const { notifier, services } = await renderReminders();

  notifier.canNotify = false;
  await returnToForeground(services);

  expect(getReminderSwitch()).not.toBeChecked();
  expect(screen.getByText(GUIDANCE)).toBeOnTheScreen();
});

it('opens the system settings from the guidance', async () => {
  const { services } = await renderReminders({ canNotify: false });

  await pressButton(`${GUIDANCE}, Open settings`);

  expect(services.system.settingsOpenCount).toBe(1);
});

describe('a scheduling error', () => {
  async function renderFailedRetries() {
    const schedule = () => Promise.reject(new Error('Simulated scheduling failure'));
    const app = await renderReminders({ path: '/', schedule });
    for (const delayMs of RETRY_DELAYS_MS) await advanceTime(delayMs);
    return app;
  }

  it('shows the guidance on the open screen', async () => {
    await renderFailedRetries();

    expect(screen.getByText(GUIDANCE, { exact: false })).toBeOnTheScreen();
  });

  it('leaves the guidance beside the switch', async () => {
    await renderFailedRetries();

    await openTab('Settings');

    expect(getReminderSwitch()).not.toBeChecked();
    expect(screen.getByText(GUIDANCE)).toBeOnTheScreen();
  });
});

describe('without the exact-alarm grant', () => {
  const NOTICE_NAME = /^Reminders may arrive late/;

  function renderInexactReminders(reminderMode) {
    return renderReminders({ appSettings: { reminderMode }, canScheduleExactly: false });
  }

  it('does not offer the system setting for daily reminders', async () => {
    await renderInexactReminders('daily');

    expect(screen.queryByRole('button', { name: NOTICE_NAME })).not.toBeOnTheScreen();
  });

  it('offers the system setting for "15 min before"', async () => {
    const { notifier } = await renderInexactReminders('beforeSession');

    await pressButton(NOTICE_NAME);

    expect(notifier.exactAlarmSettingsOpenCount).toBe(1);
  });

  it('removes the offer once it is granted', async () => {
    const { notifier, services } = await renderInexactReminders('beforeSession');

    notifier.canScheduleExactly = true;
    await returnToForeground(services);

    expect(screen.queryByRole('button', { name: NOTICE_NAME })).not.toBeOnTheScreen();
  });
});
