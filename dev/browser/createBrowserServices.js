import AsyncStorage from '@react-native-async-storage/async-storage';

import { GridTimePicker } from '../standIns/GridTimePicker';
import { browserFiles } from './browserFiles';
import { createBrowserNotifier } from './browserNotifier';
import { browserPrinter } from './browserPrinter';
import { createBrowserScreenReader } from './browserScreenReader';
import { browserSystem } from './browserSystem';
import { installPreviewStyles } from './installPreviewStyles';
import { installScrollLock } from './installScrollLock';

/** Returns stand-ins for what a browser lacks. AsyncStorage itself uses `localStorage` there. */
export function createBrowserServices() {
  installPreviewStyles();
  installScrollLock();

  return {
    files: browserFiles,
    notifier: createBrowserNotifier(),
    printer: browserPrinter,
    screenReader: createBrowserScreenReader(),
    storage: AsyncStorage,
    system: browserSystem,
    TimePicker: GridTimePicker,
  };
}
