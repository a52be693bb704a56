import { Platform } from 'react-native';

import { i18n } from '../i18n/i18n';
import { NOW } from '../test/builders/records';
import { flushPromises } from '../test/createLoadedStore';
import {
  AUTHORIZATION_STATUS,
  EVENT_TYPE,
  emitBackgroundEvent,
  emitForegroundEvent,
  nativeState,
} from '../test/mockNotifee';
import { createNotifier } from './notifier';

const REMINDER = {
  id: 'day-2027-04-14',
  title: '1 study session',
  body: 'Today: Maths 17:00',
  fireAt: new Date(2027, 3, 14, 8, 0),
  url: '/?date=2027-04-14',
};
const PRESS_DETAIL = { notification: { id: REMINDER.id, data: { url: REMINDER.url } } };
const PRESS_EVENT = { type: EVENT_TYPE.press, detail: PRESS_DETAIL };

let notifier;

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  notifier = createNotifier();
});

async function scheduleReminder(overrides) {
  const reminder = { ...REMINDER, ...overrides };
  await notifier.schedule(reminder);
  return nativeState.triggers.get(reminder.id);
}

function collectPressedUrls() {
  const urls = [];
  notifier.subscribeToPress((url) => urls.push(url));
  return urls;
}

describe('permission', () => {
  it.each([
    ['notDetermined', false],
    ['denied', false],
    ['authorized', true],
    ['provisional', true],
  ])('reports the status %s as canNotify %s', async (statusName, canNotify) => {
    nativeState.authorizationStatus = AUTHORIZATION_STATUS[statusName];

    expect(await notifier.getPermissions()).toEqual({ canNotify, canScheduleExactly: true });
  });

  it.each([
    ['denied', false],
    ['authorized', true],
  ])('resolves a prompt that ends as %s to %s', async (statusName, isGranted) => {
    nativeState.promptResult = AUTHORIZATION_STATUS[statusName];

    expect(await notifier.requestPermission()).toBe(isGranted);
  });
});

describe('scheduling', () => {
  it('is limited to 60 on iOS and 50 on Android', () => {
    expect(notifier.maxPendingCount).toBe(Platform.select({ ios: 60, android: 50 }));
  });

  it('creates a timestamp trigger with the text and the URL', async () => {
    expect(await scheduleReminder()).toMatchObject({
      notification: { title: REMINDER.title, body: REMINDER.body, data: { url: REMINDER.url } },
      trigger: { timestamp: REMINDER.fireAt.getTime() },
    });
  });

  it('escapes the text only on Android, which parses it as HTML', async () => {
    const { notification } = await scheduleReminder({ title: '<b>R&D', body: '<b>R&D' });

    const expectedText = Platform.select({ ios: '<b>R&D', android: '&lt;b&gt;R&amp;D' });
    expect(notification).toMatchObject({ title: expectedText, body: expectedText });
  });

  it('accepts a reminder that became due during the run', async () => {
    const { trigger } = await scheduleReminder({ fireAt: NOW });

    expect(trigger.timestamp).toBe(NOW.getTime() + 1000);
  });

  it('lists a pending reminder as it was scheduled', async () => {
    await scheduleReminder({ title: 'R&D' });

    expect(await notifier.listPending()).toEqual([{ ...REMINDER, title: 'R&D' }]);
  });

  it('trusts a reminder of an earlier launch only on iOS', async () => {
    await scheduleReminder();

    expect(await createNotifier().listPending()).toEqual([
      Platform.select({ ios: REMINDER, android: { id: REMINDER.id } }),
    ]);
  });

  it('cancels one reminder', async () => {
    await scheduleReminder({ id: 'first' });
    await scheduleReminder({ id: 'second' });

    await notifier.cancel('first');

    expect([...nativeState.triggers.keys()]).toEqual(['second']);
  });
});

describe('a press', () => {
  it.each([
    ['foreground', emitForegroundEvent],
    ['background', emitBackgroundEvent],
  ])('is reported from the %s', (_appState, emitEvent) => {
    const urls = collectPressedUrls();

    emitEvent(PRESS_EVENT);

    expect(urls).toEqual([REMINDER.url]);
  });

  it('is not confused with a delivery', () => {
    const urls = collectPressedUrls();

    emitForegroundEvent({ ...PRESS_EVENT, type: EVENT_TYPE.delivered });

    expect(urls).toEqual([]);
  });

  it('is held for the first subscriber only', () => {
    emitBackgroundEvent(PRESS_EVENT);

    expect([collectPressedUrls(), collectPressedUrls()]).toEqual([[REMINDER.url], []]);
  });

  it('is reported once when it launched the app', async () => {
    nativeState.initialNotification = PRESS_DETAIL;
    if (Platform.OS === 'ios') emitForegroundEvent(PRESS_EVENT);

    const urls = collectPressedUrls();
    await flushPromises();

    expect(urls).toEqual([REMINDER.url]);
  });
});

if (Platform.OS === 'android') {
  describe('on Android', () => {
    afterEach(() => i18n.changeLanguage('en'));

    it('posts to a channel that exists', async () => {
      const { notification } = await scheduleReminder();

      expect(nativeState.channels.get(notification.android.channelId).name).toBe('Study reminders');
    });

    it('renames the channel when the language changes', async () => {
      await i18n.changeLanguage('es');

      expect(nativeState.channels.get('reminders').name).toBe('Recordatorios de estudio');
    });

    it('opens the app on a press', async () => {
      const { notification } = await scheduleReminder();

      expect(notification.android.pressAction.launchActivity).toBe('default');
    });

    it('treats a blocked channel as denied permission', async () => {
      nativeState.isChannelBlocked = true;

      expect((await notifier.getPermissions()).canNotify).toBe(false);
    });

    it.each([
      ['SET_EXACT_AND_ALLOW_WHILE_IDLE', true, 3],
      ['SET_AND_ALLOW_WHILE_IDLE', false, 1],
    ])('uses %s when the exact-alarm grant is %s', async (_typeName, hasGrant, expectedType) => {
      nativeState.hasExactAlarmGrant = hasGrant;

      const { trigger } = await scheduleReminder();

      expect(trigger.alarmManager.type).toBe(expectedType);
    });

    it('opens the exact-alarm setting', async () => {
      await notifier.openExactAlarmSettings();

      expect(nativeState.isAlarmSettingsOpen).toBe(true);
    });
  });
}
