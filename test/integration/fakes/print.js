import { File, Paths } from 'expo-file-system';
import NativePrint from 'expo-print/build/ExponentPrint';
import { Platform } from 'react-native';

import { createId } from '../../../utils/records';
import { createNativeError } from './createNativeError';

// After PrintModule.kt and ExpoPrintModule.swift. A fake PDF holds the HTML that it was made from.

jest.mock('expo-print/build/ExponentPrint', () => ({}));

const FAILURE_CODE = Platform.select({
  android: 'ERR_CANNOT_LOAD_URI',
  ios: 'ERR_PRINTING_JOB_FAILED',
});

/** `dialog` is the open print dialog, or null. */
export const printState = {};

beforeEach(() => {
  Object.assign(printState, { dialog: null, canPrint: true, printedFiles: [] });
});

async function showDialog(uri) {
  const isPrinted = await new Promise((resolve) => {
    printState.dialog = { confirm: () => resolve(true), cancel: () => resolve(false) };
  });
  printState.dialog = null;
  if (isPrinted) printState.printedFiles.push(new File(uri));
  return isPrinted;
}

Object.assign(NativePrint, {
  async printToFileAsync({ html }) {
    const file = new File(Paths.cache, 'Print', `${createId()}.pdf`);
    file.create({ intermediates: true });
    file.write(html);
    return { uri: file.uri, numberOfPages: 1 };
  },

  // Android resolves as soon as the dialog is open.
  async print({ uri }) {
    if (!printState.canPrint) throw createNativeError(FAILURE_CODE);
    const dialogResult = showDialog(uri);
    if (Platform.OS === 'ios' && !(await dialogResult)) {
      throw createNativeError('ERR_PRINT_INCOMPLETE');
    }
  },
});
