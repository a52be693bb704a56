import { NativeModules } from 'react-native';

// After Android's TimePickerModule.java. On iOS the picker is a view, which needs no fake.

/** `dialog` is the open dialog, or null. */
export const timePickerState = {};

beforeEach(() => {
  timePickerState.dialog = null;
});

NativeModules.RNCTimePicker = {
  open: (options) =>
    new Promise((resolve) => {
      timePickerState.dialog = {
        options,
        confirm: (timestamp) => resolve({ action: 'timeSetAction', timestamp, utcOffset: 0 }),
        cancel: () => resolve({ action: 'dismissedAction' }),
      };
    }).finally(() => (timePickerState.dialog = null)),
  dismiss: async () => timePickerState.dialog?.cancel(),
};

// The library requires these at import.
Object.assign(NativeModules, {
  RNCDatePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});
