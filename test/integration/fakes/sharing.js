import { File } from 'expo-file-system';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';

import { createNativeError } from './createNativeError';

// After SharingModule.kt and SharingModule.swift.

jest.mock('expo-sharing/build/SharingNativeModule', () => ({}));

const FAILURE_CODE = Platform.select({
  android: 'ERR_SHARING_FAILED',
  ios: 'ERR_MISSING_CURRENT_VIEW_CONTROLLER',
});

/** `dialog` is the open share sheet, or null. `payloads` hold the latest SEND intent. */
export const sharingState = {};

beforeEach(() => {
  Object.assign(sharingState, { dialog: null, canShare: true, sentFiles: [], payloads: [] });
});

function assertHasPayloadStorage() {
  if (Platform.OS === 'ios') throw createNativeError('ERR_FAILED_TO_RESOLVE_APP_GROUP_ID');
}

Object.assign(NativeSharing, {
  // Neither platform tells a sent file from a cancellation.
  async shareAsync(uri) {
    if (!sharingState.canShare) throw createNativeError(FAILURE_CODE);

    const isSent = await new Promise((resolve) => {
      sharingState.dialog = { confirm: () => resolve(true), cancel: () => resolve(false) };
    });
    sharingState.dialog = null;
    if (isSent) sharingState.sentFiles.push(new File(uri));
  },
  getSharedPayloads() {
    assertHasPayloadStorage();
    return sharingState.payloads;
  },
  clearSharedPayloads() {
    assertHasPayloadStorage();
    sharingState.payloads = [];
  },
});
