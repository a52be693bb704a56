import { createProgressReporter } from './createProgressReporter';
import { decodeText } from './decodeText';
import { ImportError } from './ImportError';
import { assertByteCount } from './importLimits';
import { readPdf } from './pdf/readPdf';
import { readCompoundWorkbook, readZippedWorkbook } from './workbook/readWorkbook';

// A PDF's header may follow other bytes, up to this offset.
const SIGNATURE_BYTE_COUNT = 1024;
const PDF_SIGNATURE = '%PDF-';
const ZIP_SIGNATURE = 'PK\x03\x04';
const COMPOUND_FILE_SIGNATURE = '\xd0\xcf\x11\xe0';
const RICH_TEXT_SIGNATURE = '{\\rtf';
// JPEG, PNG, GIF, TIFF, WebP and HEIF.
const IMAGE_SIGNATURE_PATTERN =
  /^(?:\xff\xd8\xff|\x89PNG|GIF8[79]a|II\*\0|MM\0\*|RIFF[^]{4}WEBP|[^]{4}ftyp(?:hei|mif|avif))/;

function decodeUtf8(bytes, signature) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    if (error.name !== 'TypeError') throw error;
    // UTF-16 text has zero bytes too, but not three in a row.
    const causeCode = signature.includes('\0\0\0') ? 'binaryFile' : 'invalidEncoding';
    throw new ImportError('unreadable', causeCode);
  }
}

/**
 * Decodes `bytes`, a Uint8Array in any supported format, to the content that `readTimetable`
 * takes, or rejects with an ImportError. `options` is `{ onProgress, signal }`.
 */
export async function decodeFile(bytes, options = {}) {
  assertByteCount(bytes.length);
  const reportProgress = createProgressReporter(options);
  const signature = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));

  if (signature.startsWith(ZIP_SIGNATURE)) {
    return { sheets: await readZippedWorkbook(bytes, reportProgress) };
  }
  if (signature.startsWith(COMPOUND_FILE_SIGNATURE)) {
    return { sheets: await readCompoundWorkbook(bytes, reportProgress) };
  }
  if (signature.includes(PDF_SIGNATURE)) return { sheets: [await readPdf(bytes, reportProgress)] };
  if (signature.startsWith(RICH_TEXT_SIGNATURE)) {
    throw new ImportError('unreadable', 'wordDocument');
  }
  if (IMAGE_SIGNATURE_PATTERN.test(signature)) throw new ImportError('unreadable', 'scannedFile');
  return decodeText(decodeUtf8(bytes, signature));
}
