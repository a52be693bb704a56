import AsyncStorage from '@react-native-async-storage/async-storage';

import { files } from './files';
import { createNotifier } from './notifier';
import { printer } from './printer';
import { createScreenReader } from './screenReader';
import { system } from './system';
import { TimePicker } from './TimePicker';

/** Returns the adapters of a phone. */
export function createDeviceServices() {
  return {
    files,
    notifier: createNotifier(),
    printer,
    screenReader: createScreenReader(),
    storage: AsyncStorage,
    system,
    TimePicker,
  };
}
