import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildSession } from '../builders/records';
import { buildOrderedSubjects } from '../builders/subjects';
import { AUTHORIZATION_STATUS, EVENT_TYPE, emitForegroundEvent, nativeState } from '../mockNotifee';
import { pressButton, pressControl } from '../userActions';
import { timePickerState } from './fakes/timePicker';
import { launchApp, runSystemEvent, waitForTransitions } from './launchApp';

const PLAN_DATA = {
  subjects: buildOrderedSubjects(['Maths', 'Art']),
  sessions: [
    buildSession({ date: '2027-04-15' }),
    buildSession({ date: '2027-04-16', subjectId: 'art' }),
  ],
};

function launchPlan({ path, remindersOn = true } = {}) {
  return launchApp({ path, data: { ...PLAN_DATA, appSettings: { remindersOn } } });
}

function listNotifications() {
  return [...nativeState.triggers.values()].map(({ notification }) => notification);
}

function listNotificationUrls() {
  return listNotifications().map(({ data }) => data.url);
}

function emitPress(notification) {
  emitForegroundEvent({ type: EVENT_TYPE.press, detail: { notification } });
}

function getReminderDay() {
  return screen.getByRole('button', { name: /^Thursday 15 April/ });
}

describe('switching reminders on', () => {
  async function answerPrompt(promptResult) {
    Object.assign(nativeState, {
      authorizationStatus: AUTHORIZATION_STATUS.notDetermined,
      promptResult,
    });
    await launchPlan({ path: '/settings', remindersOn: false });
    await pressControl('switch', 'Study reminders');
  }

  it('schedules each study day when permission is granted', async () => {
    await answerPrompt(AUTHORIZATION_STATUS.authorized);

    expect(listNotificationUrls()).toEqual(['/?date=2027-04-15', '/?date=2027-04-16']);
  });

  it('schedules nothing and shows guidance when it is denied', async () => {
    await answerPrompt(AUTHORIZATION_STATUS.denied);

    expect(listNotifications()).toEqual([]);
    expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
  });
});

describe('pressing a reminder', () => {
  it('opens its day from a cold start', async () => {
    await launchPlan();
    const [notification] = listNotifications();
    screen.unmount();

    // Android holds the press for `getInitialNotification`; iOS emits it to the first listener.
    nativeState.initialNotification = { notification, pressAction: { id: 'default' } };
    const launch = launchPlan();
    if (Platform.OS === 'ios') emitPress(notification);
    await launch;

    expect(getReminderDay()).toBeSelected();
  });

  it('closes the time picker, then opens its day', async () => {
    await launchPlan({ path: '/settings' });
    await pressButton(/^Reminder time, /);

    await runSystemEvent(() => emitPress(listNotifications()[0]));

    expect(timePickerState.dialog).toBeNull();
    expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
    expect(getReminderDay()).toBeSelected();
  });
});

it('cancels the reminders of a deleted subject', async () => {
  await launchPlan({ path: '/subject/maths/edit' });

  await pressButton('Delete subject');
  await pressButton('Delete subject');
  await waitForTransitions();

  expect(listNotificationUrls()).toEqual(['/?date=2027-04-16']);
});
