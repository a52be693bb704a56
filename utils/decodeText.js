const REPLACEMENT_CHARACTER = '\ufffd';
const DECODED_NON_ASCII_PATTERN = /[\u0080-\ufffc]/;

// Windows-1252 differs from Latin-1 only in the 32 bytes from 0x80.
const WINDOWS_1252_OFFSET = 0x80;
const WINDOWS_1252_CHARACTERS = '€\u0081‚ƒ„…†‡ˆ‰Š‹Œ\u008dŽ\u008f\u0090‘’“”•–—˜™š›œ\u009džŸ';

// Engines limit the number of arguments in one call.
const CODE_UNITS_PER_CALL = 8192;

function joinCodeUnits(codeUnits) {
  let text = '';
  for (let offset = 0; offset < codeUnits.length; offset += CODE_UNITS_PER_CALL) {
    text += String.fromCharCode(...codeUnits.subarray(offset, offset + CODE_UNITS_PER_CALL));
  }
  return text;
}

function decodeUtf16(bytes, { isLittleEndian }) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const readCodeUnit = (_, index) => view.getUint16(index * 2, isLittleEndian);
  return joinCodeUnits(Uint16Array.from({ length: Math.floor(bytes.length / 2) }, readCodeUnit));
}

function decodeWindows1252(bytes) {
  return joinCodeUnits(bytes).replace(
    /[\u0080-\u009f]/g,
    (character) => WINDOWS_1252_CHARACTERS[character.charCodeAt(0) - WINDOWS_1252_OFFSET],
  );
}

/**
 * Decodes the Uint8Array `bytes` as UTF-8 or in the other encodings that spreadsheets save: UTF-16
 * with a byte order mark, and Windows-1252. The `TextDecoder` of a phone supports only UTF-8.
 */
export function decodeText(bytes) {
  const [firstByte, secondByte] = bytes;
  const isLittleEndian = firstByte === 0xff && secondByte === 0xfe;
  const isBigEndian = firstByte === 0xfe && secondByte === 0xff;
  if (isLittleEndian || isBigEndian) return decodeUtf16(bytes.subarray(2), { isLittleEndian });

  const text = new TextDecoder().decode(bytes);
  const isUtf8 = !text.includes(REPLACEMENT_CHARACTER) || DECODED_NON_ASCII_PATTERN.test(text);
  return isUtf8 ? text : decodeWindows1252(bytes);
}
