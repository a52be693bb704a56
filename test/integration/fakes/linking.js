import 'expo-router/testing-library';

import { DeviceEventEmitter, Linking } from 'react-native';

import { sharingState } from './sharing';

// After LinkingReactActivityLifecycleListener.kt, SharingReactActivityLifecycleListener.kt and
// LinkingAppDelegateSubscriber.swift. A hand-over is `{ url, action }`, with the action 'view' or,
// on Android, 'send'.

const SHARE_URL = 'runup://expo-sharing';

// React Native reports the URL that created the activity, and expo-linking the newest one.
let activityUrl = null;
let newestUrl = null;

beforeEach(() => {
  activityUrl = null;
  newestUrl = null;
});

Linking.getInitialURL = async () => activityUrl;
Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

// Expo Router's test library has already replaced expo-linking, so the fake extends that mock.
Object.assign(jest.requireMock('expo-linking'), {
  addEventListener: Linking.addEventListener,
  getLinkingURL: () => newestUrl,
  clearInitialURL() {
    newestUrl = null;
  },
});

/** Stores the hand-over, and returns the URL by which React Native reports it. */
function storeHandOver({ url, action }) {
  if (action === 'send') {
    sharingState.payloads = [{ value: url, shareType: 'text', mimeType: 'text/csv' }];
    return SHARE_URL;
  }
  newestUrl = url;
  return url;
}

/** Makes `handOver` the one that creates the activity or the scene. */
export function setLaunchHandOver(handOver) {
  activityUrl = storeHandOver(handOver);
}

/** Sends `handOver` to an existing activity or scene. With no listener yet, the event is lost. */
export function emitHandOver(handOver) {
  DeviceEventEmitter.emit('url', { url: storeHandOver(handOver) });
}
