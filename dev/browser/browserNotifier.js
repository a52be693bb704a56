import { createFakeNotifier } from '../standIns/createFakeNotifier';
import { showChoiceDialog } from './showChoiceDialog';
import { showNotificationBanner } from './showNotificationBanner';

// `localStorage` keys. A permission counts as granted unless its value is 'denied'.
export const NOTIFICATION_PERMISSION_KEY = 'dev.notificationPermission';
export const EXACT_ALARM_PERMISSION_KEY = 'dev.exactAlarmPermission';

const POLL_INTERVAL_MS = 1000;

function isGranted(permissionKey) {
  return localStorage.getItem(permissionKey) !== 'denied';
}

// Resolves in a later task, as a native call does.
async function getPermissions() {
  await new Promise((resolve) => setTimeout(resolve));
  return {
    canNotify: isGranted(NOTIFICATION_PERMISSION_KEY),
    canScheduleExactly: isGranted(EXACT_ALARM_PERMISSION_KEY),
  };
}

// Unlike a phone it asks again after a denial, because a browser has no system settings.
async function requestPermission() {
  if (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) === 'granted') return true;
  const answer = await showChoiceDialog({
    title: 'Allow Runup to send you notifications?',
    choices: [
      { label: 'Allow', getResult: () => 'granted' },
      { label: 'Don’t allow', getResult: () => 'denied' },
    ],
  });
  localStorage.setItem(NOTIFICATION_PERMISSION_KEY, answer ?? 'denied');
  return answer === 'granted';
}

/** Asks for permission in a dialog, and shows a due reminder as a banner while the page is open. */
export function createBrowserNotifier() {
  const notifier = createFakeNotifier({
    requestPermission,
    getPermissions,
    openExactAlarmSettings: () =>
      showChoiceDialog({ title: 'On Android, “Alarms & reminders” opens here', choices: [] }),
  });

  function deliverDueReminders() {
    const dueReminders = notifier.pendingReminders.filter(({ fireAt }) => fireAt <= Date.now());
    for (const { id, title, body, url } of dueReminders) {
      notifier.cancel(id);
      showNotificationBanner({ title, body, onPress: () => notifier.emitPress(url) });
    }
  }

  setInterval(deliverDueReminders, POLL_INTERVAL_MS);
  return notifier;
}
