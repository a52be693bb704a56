import { getParseError, listSittings, parseLines } from '../../../test/parseTimetable';

const EXPECTED_SITTINGS = ['Maths 2027-05-13 09:00', 'Art 2027-05-14 13:00'];

it.each([
  [
    'date headings below the header',
    ['Time,Subject', '13 May 2027', '09:00,Maths', 'Friday,14 May 2027', '13:00,Art'],
  ],
  [
    'a date and a time above each header',
    [
      'Date: 13 May 2027 Time: 9am',
      'Subject,Room',
      'Maths,B1',
      'Date:,14 May 2027,Time:,1pm',
      'Subject,Room',
      'Art,B2',
    ],
  ],
  [
    'a time above each header',
    [
      'Timing: 9am to 11am',
      'Date,Subject',
      '13 May 2027,Maths',
      'Timing: 1pm to 3pm',
      'Date,Subject',
      '14 May 2027,Art',
    ],
  ],
  [
    'sessions over repeated columns',
    [
      ',Morning 9:00,,Afternoon 1:00,',
      'Date,Subject,Room,Subject,Room',
      '13 May 2027,Maths,B1,,',
      '14 May 2027,,,Art,B2',
    ],
  ],
  [
    'dates down and times across',
    ['Week 1,09:00,13:00', '13 May 2027,Maths,', '14 May 2027,-,Art'],
  ],
  ['dates across and times down', ['Time,13 May 2027,14 May 2027', '09:00,Maths,', '13:00,,Art']],
  [
    'dates and times across',
    [
      ',13 May 2027,,14 May 2027,',
      ',Thursday,,Friday,',
      'Room,09:00,13:00,09:00,13:00',
      'B1,Maths,,,Art',
    ],
  ],
  ['times inside the cells of a grid', ['13 May 2027,"9am\nMaths",', '14 May 2027,,"Art\n1pm"']],
  [
    'a second week with one day',
    ['Time,12 May 2027,13 May 2027', '09:00,,Maths', ',14 May 2027,', '13:00,Art,'],
  ],
  [
    'a Markdown table',
    [
      '| Subject | Date | Time |',
      '|---|---|---|',
      '| Maths | 13 May 2027 | 9am |',
      '| Art | 14 May 2027 | 1pm |',
    ],
  ],
  [
    'columns aligned with spaces',
    ['Subject   Date          Time', 'Maths     13 May 2027   9am', 'Art       14 May 2027   1pm'],
  ],
])('reads %s', (_, lines) => {
  expect(listSittings(parseLines(lines))).toEqual(EXPECTED_SITTINGS);
});

it.each(['14-15 May 2027', 'Date to be confirmed', 'Friday', '14 Mya 2027', 'Issued 2 March 2027'])(
  'ends a date heading at the line %s',
  (line) => {
    const result = parseLines(['Time,Subject', '13 May 2027', '09:00,Maths', line, '13:00,Art']);

    expect(listSittings(result)).toEqual([EXPECTED_SITTINGS[0]]);
    expect(result.ignoredRows).toMatchObject([{ title: 'Art' }]);
  },
);

it('ends a date heading at a table with other headers', () => {
  const lines = ['13 May 2027', 'Time,Subject', '09:00,Maths', 'Subject,Room,Time', 'Art,B2,13:00'];

  expect(listSittings(parseLines(lines))).toEqual([EXPECTED_SITTINGS[0]]);
});

it('ignores a row whose weekday is not that of its date heading', () => {
  const lines = ['Day,Time,Subject', '13 May 2027', 'Thursday,09:00,Maths', 'Friday,13:00,Art'];

  expect(parseLines(lines).ignoredRows).toMatchObject([
    { reasonCode: 'invalidDate', title: 'Art' },
  ]);
});

it('does not give the date of a letter to a list of subjects', () => {
  const error = getParseError(['2 March 2027', 'Subject,Room', 'Maths,B1', 'Art,B2']);

  expect(error).toMatchObject({ causeCode: 'noDateColumn' });
});

it('does not fill down dates that are in the middle of their rows', () => {
  const lines = [
    'Date,Time,Subject',
    ',08:00,Law',
    '13 May 2027,09:00,Maths',
    ',08:00,Latin',
    '14 May 2027,13:00,Art',
  ];

  expect(listSittings(parseLines(lines))).toEqual(EXPECTED_SITTINGS);
});

it('does not give a mistyped date across a grid the date before it', () => {
  const lines = [
    ',13 May 2027,,145 May 2027,,17 May 2027',
    'Room,09:00,13:00,09:00,13:00,09:00',
    'B1,Maths,,Law,Art,',
  ];

  expect(listSittings(parseLines(lines))).toEqual([EXPECTED_SITTINGS[0]]);
});

it('reads a grid with a column for each class', () => {
  const result = parseLines(['Date,Day,Class IX,Class X', '13 May 2027,Thursday,Maths,Art']);

  expect(listSittings(result)).toEqual(['Maths 2027-05-13', 'Art 2027-05-13']);
});

it('does not give a date across a grid to an earlier time on its right', () => {
  const lines = [',,13 May 2027,,14 May 2027', 'Room,08:00,09:00,08:00,13:00', 'B1,,Maths,Law,Art'];

  expect(listSittings(parseLines(lines))).toEqual(EXPECTED_SITTINGS);
});

it('does not give the date of a week to its weekdays', () => {
  const lines = [
    'Date,Mon,Tue,Wed',
    '10 May 2027,MA101,PH102,CH103',
    '17 May 2027,MA104,PH105,CH106',
  ];

  expect(getParseError(lines)).toMatchObject({ code: 'unknownColumns' });
});

it('reads a date heading with a remark beside it', () => {
  const lines = [
    'Time,Subject,Room',
    '13 May 2027',
    '09:00,Maths,B1',
    '14 May 2027,,Annexe',
    '13:00,Art,B2',
  ];

  expect(listSittings(parseLines(lines))).toEqual(EXPECTED_SITTINGS);
});

it('starts a second table at unknown headers above other columns', () => {
  const { tables } = parseLines([
    'Title,Date',
    'Maths,2027-05-13',
    'Kurssi,Ryhmä,Milloin',
    'Fysiikka,A,14.05.2027',
  ]);

  expect(tables).toMatchObject([{ isRead: true }, { isRead: false }]);
});

it.each([
  ['words of a header', 'Subject,Date,Type,Room', 'Exam,Hall'],
  ['the times of a grid', 'Subject,Date,Start,End', '9:00,11:00'],
])('counts undated rows whose cells look like %s', (_, header, cells) => {
  const result = parseLines([
    header,
    `Maths,2027-05-13,${cells}`,
    `Art,,${cells}`,
    `Law,,${cells}`,
  ]);

  expect(result.ignoredRows).toMatchObject([{ title: 'Art' }, { title: 'Law' }]);
});

it.each(['Signed: A Head', 'Date', 'Issued on', 'Fdo.: El Director'])(
  'skips the date beside "%s" below a table',
  (label) => {
    const result = parseLines(['Subject,Date', 'Maths,14/05/2027', `${label},20/04/2027`]);

    expect(listSittings(result)).toEqual(['Maths 2027-05-14']);
  },
);

it('reads a subject whose name starts like the label of a signature', () => {
  const result = parseLines(['Subject,Date', 'Signed Languages,14/05/2027']);

  expect(listSittings(result)).toEqual(['Signed Languages 2027-05-14']);
});

it('starts a table at unknown headers above a date in the time column', () => {
  const result = parseLines([
    'Exam,Date,Time',
    'Maths,14/05/2027,9:00',
    'Ders,Kayit,Sinav',
    'Fizik,20/04/2027,18/05/2027',
  ]);

  expect(listSittings(result)).toEqual(['Maths 2027-05-14 09:00']);
});
