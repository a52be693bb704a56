import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createFakeNotifier } from '../../../dev/standIns/createFakeNotifier';
import { buildSession, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { enterText, pressButton, flushUiUpdates } from '../../userActions';

const SESSIONS = [
  buildSession({ startTime: '17:00' }),
  buildSession({ startTime: '18:00' }),
  buildSession({ date: '2027-04-15' }),
];

function renderPlan({ reminderMode = 'daily', ...options }) {
  const appSettings = { remindersOn: true, reminderMode };
  const data = { subjects: [buildSubject()], sessions: SESSIONS, appSettings };
  return renderApp({ data, ...options });
}

async function pressReminder({ notifier }, index = 0) {
  act(() => notifier.emitPress(notifier.pendingReminders[index].url));
  await flushUiUpdates();
}

function getReminderDay() {
  return screen.getByRole('button', { name: /^Thursday 15 April/ });
}

it('opens the plan on the day of a daily reminder', async () => {
  const { services } = await renderPlan({ path: '/settings' });

  await pressReminder(services);

  expect(getReminderDay()).toBeSelected();
});

it('opens the timer on the session of a session reminder', async () => {
  const { services } = await renderPlan({ reminderMode: 'beforeSession' });

  await pressReminder(services, 1);

  expect(screen.getByRole('button', { name: /^Maths, Today · 18:00/ })).toBeOnTheScreen();
});

it('opens the day of the reminder that launched the app', async () => {
  await renderPlan({ notifier: createFakeNotifier({ launchUrl: '/?date=2027-04-15' }) });

  expect(getReminderDay()).toBeSelected();
});

it('closes a screen that covers the tabs', async () => {
  const { services } = await renderPlan({ path: '/settings' });
  await pressButton('Backup and restore');

  await pressReminder(services);

  expect(getReminderDay()).toBeSelected();
  expect(router.canDismiss()).toBe(false);
});

it('asks before it closes an editor with unsaved changes', async () => {
  const { services } = await renderPlan({ path: '/subjects' });
  await pressButton('Add subject');
  await enterText('Name', 'Art');

  await pressReminder(services);
  await pressButton('Discard changes');

  expect(getReminderDay()).toBeSelected();
});
