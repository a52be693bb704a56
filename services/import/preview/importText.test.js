import { NOW } from '../../../test/builders/records';
import { formatter, t } from '../../../test/textContext';
import { tryParseExamFile } from './importFile';
import { describeImportError } from './importText';

function describeFailure(text, fileName = 'exams.csv') {
  const { error } = tryParseExamFile(text, { now: NOW });
  return describeImportError({ error, fileName }, { t, formatter });
}

it.each([
  ['has no exam dates we can read', 'Remember to buy pens'],
  ['looks like a PDF', '%PDF-1.7'],
  ['looks like JSON but is damaged', '{"exams": ['],
  ['is a calendar that stops part-way', 'BEGIN:VCALENDAR\nBEGIN:VEVENT\nSUMMARY:Art'],
  ['has a quotation mark that never closes', 'Title,Date\n"Art,2027-05-04\nLaw,2027-05-05'],
  ['has no column of dates', 'Title,Room\nArt,Hall'],
  ['has no column of exam names', 'Date,Room\n2027-05-04,Hall'],
  ['has some dates with the day first (25/05/2027)', 'Title,Date\nArt,25/05/2027\nLaw,05/26/2027'],
  ['is empty', ''],
  ['has no events or rows in it', 'BEGIN:VCALENDAR\nEND:VCALENDAR'],
  ['has no rows we can use: 2 have no date', 'Title,Date,Room\nArt,,Hall\nLaw,,Hall'],
  ['has more than 10,000 rows', `Title,Date\n${'Art,2027-05-04\n'.repeat(10_001)}`],
])('explains that the file %s', (expectedCause, text) => {
  expect(describeFailure(text).message).toContain(`“exams.csv” ${expectedCause}`);
});

it('describes a file whose name is unknown', () => {
  expect(describeFailure('', null).message).toMatch(/^The file is empty/);
});
