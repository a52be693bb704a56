import NativeDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';

import { createNativeError } from './createNativeError';

// After DocumentPickerModule.kt and DocumentPickerModule.swift.

jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({}));

/** `dialog` is the open picker, or null. */
export const pickerState = {};

beforeEach(() => {
  pickerState.dialog = null;
});

NativeDocumentPicker.getDocumentAsync = async () => {
  if (pickerState.dialog) throw createNativeError('ERR_PICKING_IN_PROGRESS');

  return new Promise((resolve, reject) => {
    pickerState.dialog = {
      pickFile: (asset) => resolve({ canceled: false, assets: [asset] }),
      cancel: () => resolve({ canceled: true, assets: null }),
      fail: () => reject(createNativeError('ERR_FAILED_TO_READ_DOCUMENT')),
    };
  }).finally(() => (pickerState.dialog = null));
};
