import { buildCalendarLines, getParseError, parseLines } from '../../test/parseTimetable';
import { MAX_FILE_BYTES, MAX_ROW_COUNT } from './importLimits';

const LINES_BY_FORMAT = {
  iCalendar: buildCalendarLines([
    'UID:m1',
    'SUMMARY:Maths Paper 1',
    'DTSTART:20270512T090000',
    'DTEND:20270512T103000',
    'LOCATION:Gym',
  ]),
  JSON: [
    '{ "exams": [{ "id": "m1", "subject": "Maths", "title": "Maths Paper 1",',
    '"date": "2027-05-12", "startTime": "09:00", "durationMin": 90, "location": "Gym" }] }',
  ],
  CSV: ['ID,Title,Date,Start,Duration,Room', 'm1,Maths Paper 1,12 May 2027,9am,1h30,Gym'],
};

const EXPECTED_EXAM = {
  title: 'Maths Paper 1',
  subjectName: 'Maths',
  date: '2027-05-12',
  startTime: '09:00',
  durationMin: 90,
  location: 'Gym',
  externalRef: 'm1',
  code: null,
  importKey: 'id:m1',
  period: null,
  notice: null,
  source: { text: expect.stringContaining('Maths Paper 1 · '), page: null, sheet: null },
  isRepeating: false,
  isYearAssumed: false,
  isDateInherited: false,
  unresolvedTimeZone: null,
  unreadValues: [],
};

function buildCsvLines(rowCount) {
  return [
    'Title,Date',
    ...Array.from({ length: rowCount }, (_, index) => `Maths ${index},2027-05-12`),
  ];
}

describe.each(Object.entries(LINES_BY_FORMAT))('%s', (_, lines) => {
  it('gives every field of an exam', () => {
    expect(parseLines(lines)).toMatchObject({
      exams: [EXPECTED_EXAM],
      ignoredRows: [],
      ignoredRowCount: 0,
    });
  });

  it.each(['\r\n', '\r', '\r\r\n'])('accepts the line end %j', (lineEnd) => {
    expect(parseLines([lines.join(lineEnd)]).exams).toEqual([EXPECTED_EXAM]);
  });

  it('accepts a Markdown code fence', () => {
    expect(parseLines(['```text', ...lines, '```']).exams).toEqual([EXPECTED_EXAM]);
  });

  it('accepts a byte order mark', () => {
    expect(parseLines([`\ufeff${lines.join('\n')}`]).exams).toEqual([EXPECTED_EXAM]);
  });
});

it.each([
  ['prose', 'unknownFormat', ['Dear Sam,', 'Good luck on 12 May 2027, and "sleep well.']],
  ['unrelated JSON', 'unknownFormat', ['{ "fontSize": 12 }']],
  ['a PDF', 'binaryFile', ['%PDF-1.7']],
  ['a workbook', 'binaryFile', ['PK\u0003\u0004\u0014\u0000']],
  ['truncated JSON', 'invalidJson', ['{ "exams": [']],
  ['JSON below a comment', 'invalidJson', ['// Exams', ...LINES_BY_FORMAT.JSON]],
  ['a truncated calendar', 'incompleteCalendar', LINES_BY_FORMAT.iCalendar.slice(0, -1)],
  ['an open quote', 'unclosedQuote', ['Title,Date', '"Maths,2027-05-12', 'Art,2027-05-13']],
])('rejects %s as %s', (_, causeCode, lines) => {
  expect(getParseError(lines)).toMatchObject({ code: 'unreadable', causeCode });
});

it.each([
  ['a list of birthdays', 'noDateColumn', ['Name,Date of birth', 'Alex,2011-05-12']],
  ['a list of payments', 'noTitleColumn', ['Date,Amount', '2027-05-12,4.50']],
  ['a bank statement', 'unknownHeaders', ['Date,Payee,Amount', '2027-05-12,Bakery,-4.50']],
])('asks for the columns of %s', (_, causeCode, lines) => {
  expect(getParseError(lines)).toMatchObject({ code: 'unknownColumns', causeCode });
});

it.each([
  ['white space', 'blankFile', [' ', '']],
  ['a calendar with no events', 'noRows', buildCalendarLines()],
  ['an empty JSON list', 'noRows', ['{ "exams": [] }']],
  ['a header row alone', 'noRows', ['Title,Date']],
])('reports %s as %s', (_, causeCode, lines) => {
  expect(getParseError(lines)).toMatchObject({ code: 'empty', causeCode });
});

it('gives the reasons when every row is ignored', () => {
  expect(getParseError(['Title,Date', 'Art,TBC'])).toMatchObject({
    code: 'empty',
    causeCode: 'allRowsIgnored',
    details: { ignoredRows: [{ reasonCode: 'noDate', title: 'Art', text: 'TBC' }] },
  });
});

it('rejects text above MAX_FILE_BYTES', () => {
  const error = getParseError(['a'.repeat(MAX_FILE_BYTES + 1)]);

  expect(error).toMatchObject({ code: 'tooLarge', causeCode: 'tooManyBytes' });
});

it('accepts MAX_ROW_COUNT rows', () => {
  expect(parseLines(buildCsvLines(MAX_ROW_COUNT)).exams).toHaveLength(MAX_ROW_COUNT);
});

it.each([
  ['CSV', buildCsvLines(MAX_ROW_COUNT + 1)],
  ['JSON', [JSON.stringify(Array(MAX_ROW_COUNT + 1).fill({}))]],
  ['iCalendar', buildCalendarLines(...Array(MAX_ROW_COUNT + 1).fill([]))],
])('rejects %s above MAX_ROW_COUNT', (_, lines) => {
  expect(getParseError(lines)).toMatchObject({ code: 'tooLarge', causeCode: 'tooManyRows' });
});
