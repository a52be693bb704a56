import { NativeModules, Platform } from 'react-native';

// After AsyncStorageModule.java and RNCAsyncStorage.mm.

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage'),
);

export const storageState = {};

beforeEach(() => {
  Object.assign(storageState, { values: new Map(), isDiskFull: false });
});

/** Android rolls the transaction back and reports one error; iOS reports one for each key. */
function createDiskFullErrors(entries) {
  return Platform.OS === 'android'
    ? { message: 'database or disk is full (code 13 SQLITE_FULL)' }
    : entries.map(([key]) => ({ key, message: 'Failed to write value.' }));
}

NativeModules.RNCAsyncStorage = {
  multiGet(keys, callback) {
    callback(
      null,
      keys.map((key) => [key, storageState.values.get(key) ?? null]),
    );
  },
  multiSet(entries, callback) {
    if (storageState.isDiskFull) return callback(createDiskFullErrors(entries));
    entries.forEach(([key, value]) => storageState.values.set(key, value));
    return callback();
  },
  multiRemove(keys, callback) {
    keys.forEach((key) => storageState.values.delete(key));
    callback();
  },
};
