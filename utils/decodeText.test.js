import { decodeText } from './decodeText';

const TEXT = 'Français – Œuvre';

it.each([
  ['UTF-8', Buffer.from(TEXT)],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Fran\xe7ais \x96 \x8cuvre', 'latin1')],
])('decodes %s', (_, bytes) => {
  expect(decodeText(bytes)).toBe(TEXT);
});

it('keeps to UTF-8 when only one of its byte sequences is invalid', () => {
  expect(decodeText(Uint8Array.of(...Buffer.from(TEXT), 0xff))).toBe(`${TEXT}\ufffd`);
});

it('decodes more code units than one call accepts as arguments', () => {
  const text = 'é'.repeat(500_000);

  expect(decodeText(Buffer.from(text, 'latin1'))).toBe(text);
});
