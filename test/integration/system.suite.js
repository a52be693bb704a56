import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

import { buildSubject } from '../builders/records';
import { readStoredCollection } from '../createTestServices';
import { enterText, getTab, pressButton, pressControl, requestSheetClose } from '../userActions';
import { storageState } from './fakes/asyncStorage';
import { emitForeground, lifecycleState } from './fakes/lifecycle';
import { timePickerState } from './fakes/timePicker';
import { allowLoggedError, launchApp, runSystemEvent, waitForTransitions } from './launchApp';

function readStoredSettings() {
  return readStoredCollection(storageState, 'appSettings');
}

async function openChangedEditor() {
  const app = await launchApp({ path: '/subjects' });
  await pressButton('Add subject');
  await enterText('Name', 'Art');
  return app;
}

async function changeThemeOnFullDisk() {
  await launchApp({ path: '/settings' });
  allowLoggedError();
  storageState.isDiskFull = true;
  await pressControl('radio', 'Dark');
}

describe('the time picker', () => {
  // Android opens a system dialog; iOS shows a spinner in the app's own sheet.
  const getSpinner = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const setSpinnerValue = (timestamp) =>
    fireEvent(getSpinner(), 'change', { nativeEvent: { timestamp } });
  const nativePicker = Platform.select({
    android: {
      getTimestamp: () => timePickerState.dialog.options.value,
      confirm: (timestamp) => runSystemEvent(() => timePickerState.dialog.confirm(timestamp)),
      cancel: () => runSystemEvent(timePickerState.dialog.cancel),
    },
    ios: {
      getTimestamp: () => getSpinner().props.date,
      confirm(timestamp) {
        setSpinnerValue(timestamp);
        return pressButton('Done');
      },
      cancel(timestamp) {
        setSpinnerValue(timestamp);
        return pressButton('Close');
      },
    },
  });

  function getTimestampAt(hour, minute) {
    return new Date(nativePicker.getTimestamp()).setHours(hour, minute);
  }

  beforeEach(async () => {
    await launchApp({ path: '/settings', data: { appSettings: { remindersOn: true } } });
    await pressButton('Reminder time, 08:00');
  });

  it('opens at the stored time', () => {
    expect(new Date(nativePicker.getTimestamp()).toTimeString()).toMatch(/^08:00/);
  });

  it('stores the picked time', async () => {
    await nativePicker.confirm(getTimestampAt(13, 5));

    expect(readStoredSettings().reminderTime).toBe('13:05');
  });

  it('keeps the stored time when cancelled', async () => {
    await nativePicker.cancel(getTimestampAt(13, 5));

    expect(readStoredSettings().reminderTime).toBe('08:00');
  });
});

describe('a full disk', () => {
  it('is reported', async () => {
    await changeThemeOnFullDisk();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('leaves the change on screen', async () => {
    await changeThemeOnFullDisk();

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('loses nothing once there is space again', async () => {
    await changeThemeOnFullDisk();
    storageState.isDiskFull = false;

    await pressButton(/Retry$/);

    expect(readStoredSettings().theme).toBe('dark');
  });
});

describe('a return to the foreground', () => {
  function returnInTokyo() {
    lifecycleState.timeZone = 'Asia/Tokyo';
    return runSystemEvent(emitForeground);
  }

  it('does not reload in the same time zone', async () => {
    await launchApp();

    await runSystemEvent(emitForeground);

    expect(lifecycleState.reloadCount).toBe(0);
  });

  it('reloads in another time zone', async () => {
    await launchApp();

    await returnInTokyo();

    expect(lifecycleState.reloadCount).toBe(1);
  });

  it('does not reload while an editor is open', async () => {
    await openChangedEditor();

    await returnInTokyo();

    expect(lifecycleState.reloadCount).toBe(0);
  });

  it('reloads once an open editor is left', async () => {
    await openChangedEditor();
    await returnInTokyo();

    await pressButton('Back');
    await pressButton('Discard changes');
    await waitForTransitions();

    expect(lifecycleState.reloadCount).toBe(1);
  });

  it('does not reload while a sheet is open', async () => {
    await launchApp({ path: '/settings' });
    await pressButton(/^Delete all data/);

    await returnInTokyo();

    expect(lifecycleState.reloadCount).toBe(0);
  });

  it('does not reload while a change is unsaved', async () => {
    await changeThemeOnFullDisk();

    await returnInTokyo();

    expect(lifecycleState.reloadCount).toBe(0);
  });
});

it('gives a tab the role that the platform’s screen reader announces', async () => {
  await launchApp();

  expect(getTab('Plan')).toHaveProp('role', Platform.select({ ios: 'button', android: 'tab' }));
});

if (Platform.OS === 'android') {
  describe('Android Back', () => {
    /** An open modal is a dialog, which receives Back instead of the activity. */
    function pressBack() {
      return screen.queryAllByTestId('modal').length > 0
        ? requestSheetClose()
        : runSystemEvent(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    async function openSheetOnHistory() {
      const app = await launchApp({ path: '/history', data: { subjects: [buildSubject()] } });
      await pressButton('Add study time');
      return app;
    }

    it('closes only the sheet while one is open', async () => {
      const { getPathname } = await openSheetOnHistory();

      await pressBack();

      expect(screen.queryByTestId('modal')).not.toBeOnTheScreen();
      expect(getPathname()).toBe('/history');
    });

    it('leaves the screen once its sheet has closed', async () => {
      const { getPathname } = await openSheetOnHistory();
      await pressBack();

      await pressBack();

      expect(getPathname()).toBe('/');
    });

    it('asks before it leaves a changed editor', async () => {
      await openChangedEditor();

      await pressBack();

      expect(screen.getByRole('button', { name: 'Discard changes' })).toBeOnTheScreen();
    });

    it('returns to the previous page of onboarding', async () => {
      await launchApp({ data: { appSettings: { onboardingCompleted: false } } });
      await pressButton('Next');
      await pressButton('Next');

      await pressBack();

      expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
    });
  });
}
