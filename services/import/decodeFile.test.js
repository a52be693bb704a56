import { CFB } from '@e965/xlsx';
import { strToU8, zipSync } from 'fflate';

import {
  buildEncryptedPdf,
  buildPdf,
  buildScannedPdf,
  buildTablePdf,
} from '../../test/builders/pdfFiles';
import { buildWordDocument, buildWorkbook } from '../../test/builders/workbookFiles';
import { listSittings, parseBytes } from '../../test/parseTimetable';
import { MAX_FILE_BYTES, MAX_PAGE_COUNT, MAX_UNPACKED_BYTES } from './importLimits';

const ROWS = [
  ['Subject', 'Date', 'Time'],
  ['Français', '13 May 2027', '09:00'],
];
const CSV_TEXT = ROWS.join('\n');
const HTML_TEXT = `<table>${ROWS.map((cells) => `<tr><td>${cells.join('<td>')}`).join('')}</table>`;

function buildCompoundFile(streamName) {
  const container = CFB.utils.cfb_new();
  CFB.utils.cfb_add(container, streamName, [1]);
  return new Uint8Array(CFB.write(container, { type: 'array' }));
}

it.each([
  ['a PDF', () => buildTablePdf([ROWS])],
  ['an .xlsx file', () => buildWorkbook({ Exams: ROWS })],
  ['an .xls file', () => buildWorkbook({ Exams: ROWS }, { bookType: 'xls' })],
  ['an .ods file', () => buildWorkbook({ Exams: ROWS }, { bookType: 'ods' })],
  ['a web page', () => strToU8(HTML_TEXT)],
  ['a CSV file with a byte order mark', () => strToU8(`\ufeff${CSV_TEXT}`)],
])('reads %s', async (_, buildBytes) => {
  expect(listSittings(await parseBytes(buildBytes()))).toEqual(['Français 2027-05-13 09:00']);
});

it.each([
  ['a scan', 'scannedFile', buildScannedPdf],
  ['a scan with recognised text', 'scannedFile', () => buildScannedPdf(ROWS)],
  ['a photograph', 'scannedFile', () => Uint8Array.of(0xff, 0xd8, 0xff, 0xe0)],
  ['an encrypted PDF', 'passwordProtected', buildEncryptedPdf],
  ['an encrypted workbook', 'passwordProtected', () => buildCompoundFile('EncryptedPackage')],
  ['a .docx file', 'wordDocument', buildWordDocument],
  ['a .doc file', 'wordDocument', () => buildCompoundFile('WordDocument')],
  ['a truncated PDF', 'damagedFile', () => buildTablePdf([ROWS]).slice(0, 60)],
  ['a truncated workbook', 'damagedFile', () => buildWorkbook({ Exams: ROWS }).slice(0, 900)],
  ['another archive', 'binaryFile', () => zipSync({ 'notes.txt': strToU8('Notes') })],
  ['Windows-1252 text', 'invalidEncoding', () => Buffer.from(CSV_TEXT, 'latin1')],
  ['UTF-16 text', 'invalidEncoding', () => Buffer.from(`\ufeff${CSV_TEXT}`, 'utf16le')],
])('rejects %s as %s', async (_, causeCode, buildBytes) => {
  await expect(parseBytes(buildBytes())).rejects.toMatchObject({ code: 'unreadable', causeCode });
});

it.each([
  ['tooManyBytes', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ['tooManyPages', () => buildPdf(Array(MAX_PAGE_COUNT + 1).fill(''))],
  [
    'tooManyUnpackedBytes',
    () => zipSync({ 'xl/workbook.xml': new Uint8Array(MAX_UNPACKED_BYTES + 1) }, { level: 1 }),
  ],
])('rejects a file as %s', async (causeCode, buildBytes) => {
  await expect(parseBytes(buildBytes())).rejects.toMatchObject({ code: 'tooLarge', causeCode });
});

it('leaves the bytes of a PDF usable for a second read', async () => {
  const bytes = buildTablePdf([ROWS]);

  expect(await parseBytes(bytes)).toEqual(await parseBytes(bytes));
});
