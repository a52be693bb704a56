import { randomUUID } from 'expo-crypto';

/** ical-generator calls `crypto.randomUUID` even when given a UID, and Hermes has no `crypto`. */
export function installRandomUuid() {
  globalThis.crypto ??= {};
  globalThis.crypto.randomUUID ??= randomUUID;
}
