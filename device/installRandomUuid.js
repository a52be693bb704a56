import { randomUUID } from 'expo-crypto';

/** Hermes has no `crypto`, and ical-generator needs `randomUUID` for every event, UID or not. */
export function installRandomUuid() {
  globalThis.crypto ??= {};
  globalThis.crypto.randomUUID ??= randomUUID;
}
