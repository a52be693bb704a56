import { createBinaryFile, createTextFile } from '../../../dev/standIns/createFakeFiles';
import { buildEncryptedPdf, buildScannedPdf } from '../../../test/builders/pdfFiles';
import { NOW } from '../../../test/builders/records';
import { buildWordDocument } from '../../../test/builders/workbookFiles';
import { formatter, t } from '../../../test/textContext';
import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from '../importLimits';
import { openImportFile, tryReadTimetable } from './importFile';
import { describeImportError } from './importText';

async function describeFailure(fileSource) {
  const file = await openImportFile(fileSource, {});
  const { error } = file.error ? file : await tryReadTimetable(file.content, { now: NOW });
  return describeImportError({ error, file }, { t, formatter });
}

it.each([
  ['has no exam dates we can read', 'Remember to buy pens'],
  ['is damaged or cut short', '%PDF-1.7'],
  ['is a kind of file we can’t read', '\0\0\0'],
  ['looks like JSON but is damaged', '{"exams": ['],
  ['is a calendar that stops part-way', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Art'],
  ['has a quotation mark that never closes', 'Title,Date\n"Art,2027-05-04\nLaw,2027-05-05'],
  ['has some dates with the day first (25/05/2027)', 'Title,Date\nArt,25/05/2027\nLaw,05/26/2027'],
  ['is empty', ''],
  ['has no events or rows in it', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
  ['has no rows we can use: 2 have no date', 'Title,Date,Room\nArt,,Hall\nLaw,,Hall'],
  ['has more than 10,000 rows', `Title,Date\n${'Art,2027-05-04\n'.repeat(10_001)}`],
])('explains that the file %s', async (expectedCause, text) => {
  const { message } = await describeFailure({ pickedFile: createTextFile('exams.csv', text) });

  expect(message).toContain(`“exams.csv” ${expectedCause}`);
});

it.each([
  ['is a scan or a picture', buildScannedPdf],
  ['is locked with a password', buildEncryptedPdf],
  ['is a Word document', buildWordDocument],
  ['save it as “CSV UTF-8”', () => Uint8Array.from('Français', (letter) => letter.charCodeAt(0))],
])('says "%s" beneath the title for an unreadable file', async (expectedText, buildBytes) => {
  const pickedFile = createBinaryFile('exams', buildBytes());

  expect(await describeFailure({ pickedFile })).toEqual({
    title: "This file isn't an exam timetable",
    message: expect.stringContaining(expectedText),
  });
});

it.each([
  ['tooManyPages', '200 pages'],
  ['tooManyUnpackedBytes', '50 MB'],
])('names the limit for %s', (causeCode, expectedText) => {
  const failure = { error: new ImportError('tooLarge', causeCode), file: {} };

  expect(describeImportError(failure, { t, formatter }).message).toContain(expectedText);
});

it('describes a file whose name is unknown', async () => {
  const { message } = await describeFailure({ pickedFile: createTextFile(null, '') });

  expect(message).toMatch(/^The file is empty/);
});

it('titles an empty file "No exams found"', async () => {
  const { title } = await describeFailure({ pickedFile: createTextFile('exams.ics', '') });

  expect(title).toBe('No exams found');
});

it('names the size limit of a larger file without reading it', async () => {
  const pickedFile = { name: 'lecture.mp4', size: MAX_FILE_BYTES + 1, readBytes: jest.fn() };

  const { message } = await describeFailure({ pickedFile });

  expect(message).toMatch(/^“lecture.mp4” is over 10 MB/);
  expect(pickedFile.readBytes).not.toHaveBeenCalled();
});

it('says what a line of pasted text needs', async () => {
  expect(await describeFailure({ pastedText: 'Remember to buy pens' })).toEqual({
    title: 'No exams found',
    message: expect.stringMatching(/^Each line needs a date/),
  });
});
