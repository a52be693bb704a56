import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TimeField } from '../components/ui/form/TimeField';
import { renderScreen } from '../test/renderApp';
import { pressButton } from '../test/userActions';
import { toWallClock } from '../utils/times';
import { TimePicker } from './TimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Android opens a system dialog that confirms itself; iOS shows a spinner in the app's own sheet.
const nativePicker = Platform.select({
  android: {
    getProps: () => DateTimePickerAndroid.open.mock.lastCall[0],
    confirmTime: async () => {},
    cancelPicking: () => act(async () => nativePicker.getProps().onDismiss()),
  },
  ios: {
    getProps: () => DateTimePicker.mock.lastCall[0],
    confirmTime: () => pressButton('Done'),
    cancelPicking: () => pressButton('Close'),
  },
});

async function openPicker() {
  const onChange = jest.fn();
  const FieldScreen = () => <TimeField label="Start" value="09:15" onChange={onChange} />;
  await renderScreen(FieldScreen, { TimePicker });
  await pressButton('Start, 09:15');
  return onChange;
}

it('opens at the current value', async () => {
  await openPicker();

  expect(toWallClock(nativePicker.getProps().value).minuteOfDay).toBe(9 * 60 + 15);
});

it('reports the picked time as a wall-clock string', async () => {
  const onChange = await openPicker();

  act(() => nativePicker.getProps().onValueChange({}, new Date(2024, 0, 15, 13, 5)));
  await nativePicker.confirmTime();

  expect(onChange.mock.calls).toEqual([['13:05']]);
});

it('reports nothing when cancelled', async () => {
  const onChange = await openPicker();

  await nativePicker.cancelPicking();

  expect(onChange).not.toHaveBeenCalled();
});
