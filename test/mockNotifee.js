import { AppRegistry, DeviceEventEmitter, NativeModules, Platform } from 'react-native';

// Mocks the native half of Notifee 9.1.8, after NotifeeApiModule.java and NotifeeApiModule.m, so
// that the library's own JavaScript and validators run. Import it before device/notifier.js.

export const AUTHORIZATION_STATUS = { notDetermined: -1, denied: 0, authorized: 1, provisional: 2 };
export const EVENT_TYPE = { press: 1, delivered: 3 };

const EVENT_NAME = 'app.notifee.notification-event';
const IOS_BACKGROUND_EVENT_NAME = 'app.notifee.notification-event-background';
const DISPLAYED_NOTIFICATION_TYPE = 1;

/** The simulated phone, reset before each test. `triggers` maps ids to what was scheduled. */
export const nativeState = {};

beforeEach(() => {
  Object.assign(nativeState, {
    authorizationStatus: AUTHORIZATION_STATUS.authorized,
    promptResult: AUTHORIZATION_STATUS.authorized,
    hasExactAlarmGrant: true,
    isChannelBlocked: false,
    isAlarmSettingsOpen: false,
    initialNotification: null,
    channels: new Map(),
    triggers: new Map(),
  });
});

async function getNotificationSettings() {
  const { authorizationStatus, hasExactAlarmGrant } = nativeState;
  return Platform.OS === 'android'
    ? { authorizationStatus, android: { alarm: hasExactAlarmGrant ? 1 : 0 } }
    : { authorizationStatus, ios: { authorizationStatus } };
}

const ANDROID_METHODS = {
  ANDROID_API_LEVEL: 34,
  createChannel: async (channel) => nativeState.channels.set(channel.id, channel),
  isChannelBlocked: async () => nativeState.isChannelBlocked,
  async cancelAllNotificationsWithIds(ids, notificationType) {
    if (notificationType === DISPLAYED_NOTIFICATION_TYPE) return;
    ids.forEach((id) => nativeState.triggers.delete(id));
  },
  async openAlarmPermissionSettings() {
    nativeState.isAlarmSettingsOpen = true;
  },
};

const IOS_METHODS = {
  cancelTriggerNotification: async (id) => nativeState.triggers.delete(id),
};

NativeModules.NotifeeApiModule = {
  ...Platform.select({ android: ANDROID_METHODS, ios: IOS_METHODS }),
  addListener() {},
  removeListeners() {},
  getNotificationSettings,
  requestPermission() {
    nativeState.authorizationStatus = nativeState.promptResult;
    return getNotificationSettings();
  },
  async createTriggerNotification(notification, trigger) {
    nativeState.triggers.set(notification.id, { notification, trigger });
  },
  getTriggerNotifications: async () => [...nativeState.triggers.values()],
  getInitialNotification: async () => nativeState.initialNotification,
};

const headlessTaskProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((taskName, getTask) => headlessTaskProviders.set(taskName, getTask));

export function emitForegroundEvent(event) {
  DeviceEventEmitter.emit(EVENT_NAME, event);
}

export function emitBackgroundEvent(event) {
  if (Platform.OS === 'android') headlessTaskProviders.get(EVENT_NAME)()(event);
  else DeviceEventEmitter.emit(IOS_BACKGROUND_EVENT_NAME, event);
}
