import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { LIGHT_COLORS } from '../theme/colors';
import { createId } from '../utils/records';

const IS_ANDROID = Platform.OS === 'android';

// iOS keeps 64 pending notifications; Notifee's documentation limits Android to 50.
const MAX_PENDING_COUNT = IS_ANDROID ? 50 : 60;

// Notifee throws on a timestamp that is not in the future, and iOS truncates it to whole seconds.
const MIN_DELAY_MS = 1000;

const CHANNEL = { id: 'reminders', importance: AndroidImportance.HIGH, sound: 'default' };

async function toPermissions({ authorizationStatus, android }) {
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return {
    canNotify: isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id)),
    canScheduleExactly: android.alarm !== AndroidNotificationSetting.DISABLED,
  };
}

async function getPermissions() {
  return toPermissions(await notifee.getNotificationSettings());
}

async function requestPermission() {
  const settings = await notifee.requestPermission({ badge: false, carPlay: false });
  return (await toPermissions(settings)).canNotify;
}

// Notifee parses the title and the body as HTML on Android.
function escapeText(text) {
  return IS_ANDROID ? escapeHtml(text) : text;
}

function toNotification({ id, title, body, fireAt, url }, alarmKey) {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { url, title, body, fireAt: fireAt.toISOString(), alarmKey },
    ios: { sound: 'default' },
    android: {
      channelId: CHANNEL.id,
      smallIcon: 'notification_icon',
      color: LIGHT_COLORS.accent,
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
      // Without it a press does not open the app.
      pressAction: { id: 'default' },
    },
  };
}

/**
 * Android drops alarms on a force stop or a withdrawn exact-alarm grant, while Notifee still lists
 * them. A pending notification is therefore trusted only under the current `key`.
 */
async function getAlarmSettings(launchId) {
  // Android silently drops an exact alarm that lacks the grant.
  const type = (await getPermissions()).canScheduleExactly
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  return { type, key: IS_ANDROID ? `${launchId}-${type}` : 'ios' };
}

/** Creates the channel, or renames it in the current language and keeps the learner's settings. */
function upsertChannel() {
  return notifee.createChannel({ ...CHANNEL, name: i18n.t('reminders.name') });
}

async function scheduleReminder(reminder, launchId) {
  await upsertChannel();
  const alarm = await getAlarmSettings(launchId);

  const timestamp = Math.max(reminder.fireAt.getTime(), Date.now() + MIN_DELAY_MS);
  await notifee.createTriggerNotification(toNotification(reminder, alarm.key), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: alarm.type },
  });
}

async function listPendingReminders(launchId) {
  const alarm = await getAlarmSettings(launchId);
  const triggerNotifications = await notifee.getTriggerNotifications();

  return triggerNotifications.map(({ notification: { id, data } }) => {
    const { alarmKey, fireAt, ...content } = data;
    return alarmKey === alarm.key ? { id, fireAt: new Date(fireAt), ...content } : { id };
  });
}

/** Listens from start-up, and holds a press that arrives before there is a subscriber. */
function createPressSubscription() {
  let pressListener = null;
  let undeliveredUrl = null;

  function emitPress(url) {
    undeliveredUrl = pressListener ? null : url;
    pressListener?.(url);
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) emitPress(detail.notification.data.url);
  }

  async function emitLaunchPress() {
    const launch = await notifee.getInitialNotification();
    if (launch) emitPress(launch.notification.data.url);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return function subscribeToPress(listener) {
    pressListener = listener;
    if (undeliveredUrl) emitPress(undeliveredUrl);
    // iOS reports the press that launched the app as an event.
    if (IS_ANDROID) emitLaunchPress();

    return () => {
      pressListener = null;
    };
  };
}

/** Returns the adapter for local notifications. Call it once, before the app is registered. */
export function createNotifier() {
  const launchId = createId();
  i18n.on('languageChanged', upsertChannel);

  return {
    maxPendingCount: MAX_PENDING_COUNT,
    /** Shows the system prompt if it has not been answered. Resolves to true when granted. */
    requestPermission,
    /** Resolves to `{ canNotify, canScheduleExactly }` without prompting. */
    getPermissions,
    /**
     * Takes `{ id, title, body, fireAt, url }` and replaces a pending notification with that `id`.
     * A `fireAt` that has just passed fires at once.
     */
    schedule: (reminder) => scheduleReminder(reminder, launchId),
    /** Resolves to what was scheduled; only the `id` of one that must be scheduled again. */
    listPending: () => listPendingReminders(launchId),
    /** Cancels a pending notification; a delivered one stays. */
    cancel: (id) => notifee.cancelTriggerNotification(id),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    /** Calls the listener with a pressed notification's `url`. Returns the unsubscribe function. */
    subscribeToPress: createPressSubscription(),
  };
}
