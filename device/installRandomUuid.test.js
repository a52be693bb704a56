import { createCalendarFile } from '../services/export/createCalendarFile';
import { buildSelection } from '../test/builders/export';
import { NOW, buildSession } from '../test/builders/records';
import { t } from '../test/textContext';
import { installRandomUuid } from './installRandomUuid';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

const originalCrypto = globalThis.crypto;

function setGlobalCrypto(value) {
  Object.defineProperty(globalThis, 'crypto', { value, configurable: true, writable: true });
}

function exportSession() {
  return createCalendarFile(buildSelection({ sessions: [buildSession()] }), { now: NOW, t });
}

afterEach(() => setGlobalCrypto(originalCrypto));

describe('without crypto, as on Hermes', () => {
  beforeEach(() => setGlobalCrypto(undefined));

  it('is needed by ical-generator', () => {
    expect(exportSession).toThrow(/randomUUID/);
  });

  it('lets a calendar file be created', () => {
    installRandomUuid();

    expect(exportSession().text).toContain('SUMMARY:Study: Maths');
  });
});

it("keeps an engine's own randomUUID", () => {
  const randomUUID = jest.fn();
  setGlobalCrypto({ randomUUID });

  installRandomUuid();

  expect(globalThis.crypto.randomUUID).toBe(randomUUID);
});
