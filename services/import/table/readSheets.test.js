import { getParseError, listSittings, parseLines } from '../../../test/parseTimetable';

const UNKNOWN_LINES = [
  'Nr;Lehrveranstaltung;Gruppe;Termin;Beginn',
  'MA101;Algebra;A;14.05.27;09:30',
  'PH102;Optik;B;17.05.27;14:00',
];

function assignRoles(lines, rolesByIndex) {
  const { tables } = getParseError(lines)?.details ?? parseLines(lines);
  return { columnRoles: { [tables[0].id]: rolesByIndex } };
}

describe('a table with unknown headers', () => {
  it('is rejected', () => {
    expect(getParseError(UNKNOWN_LINES).code).toBe('unknownColumns');
  });

  it('is described by its columns and their guessed roles', () => {
    const { details } = getParseError(UNKNOWN_LINES);

    expect(details.tables[0].columns).toEqual([
      { index: 0, header: 'Nr', samples: ['MA101', 'PH102'], role: 'code' },
      { index: 1, header: 'Lehrveranstaltung', samples: ['Algebra', 'Optik'], role: 'title' },
      { index: 2, header: 'Gruppe', samples: ['A', 'B'], role: null },
      { index: 3, header: 'Termin', samples: ['14.05.27', '17.05.27'], role: 'date' },
      { index: 4, header: 'Beginn', samples: ['09:30', '14:00'], role: 'startTime' },
    ]);
  });

  it('is read once its roles are confirmed', () => {
    const result = parseLines(UNKNOWN_LINES, assignRoles(UNKNOWN_LINES, {}));

    expect(result.exams[0]).toMatchObject({ title: 'Algebra', code: 'MA101', date: '2027-05-14' });
  });

  it('needs no further check once its roles are confirmed', () => {
    expect(parseLines(UNKNOWN_LINES, assignRoles(UNKNOWN_LINES, {})).needsColumnCheck).toBe(false);
  });

  it('is rejected again when the roles have no date', () => {
    const error = getParseError(UNKNOWN_LINES, assignRoles(UNKNOWN_LINES, { 3: null }));

    expect(error).toMatchObject({ code: 'unknownColumns', causeCode: 'noDateColumn' });
  });
});

it('asks for a check when only the name column is a guess', () => {
  const result = parseLines(['Predmet,Datum,Time', 'Optika,14.05.2027,09:00']);

  expect(result).toMatchObject({ exams: [{ title: 'Optika' }], needsColumnCheck: true });
});

it('replaces a known column with the one that is assigned', () => {
  const lines = ['Title,Topic,Date', 'Exam,Optics,2027-05-13'];

  const result = parseLines(lines, assignRoles(lines, { 0: null, 1: 'title' }));

  expect(listSittings(result)).toEqual(['Optics 2027-05-13']);
});

it('reads each of several name columns as an exam', () => {
  const lines = ['Date,Science,Arts', '2027-05-13,Optics,Drama'];

  const result = parseLines(lines, assignRoles(lines, { 1: 'title', 2: 'title' }));

  expect(listSittings(result)).toEqual(['Optics 2027-05-13', 'Drama 2027-05-13']);
});

describe('a second date with an unknown header', () => {
  const lines = ['Subject,Date,Nachtermin', 'Optics,2027-05-13,2027-06-20'];

  it('is counted as ignored', () => {
    expect(parseLines(lines).ignoredRows).toEqual([
      { reasonCode: 'otherDate', title: 'Optics', text: '2027-06-20' },
    ]);
  });

  it('is a second sitting when it is assigned', () => {
    const { exams } = parseLines(lines, assignRoles(lines, { 2: 'date' }));

    expect(exams.map((exam) => exam.date)).toEqual(['2027-05-13', '2027-06-20']);
  });
});

it('counts the exams in every column towards the limit', () => {
  const row = [
    '2027-05-13',
    ...Array.from({ length: 199 }, (_, index) => `History ${index}`),
  ].join();

  const error = getParseError([`Date${',Exam'.repeat(199)}`, ...Array(51).fill(row)]);

  expect(error).toMatchObject({ code: 'tooLarge', causeCode: 'tooManyRows' });
});

describe('a column of bare numbers without a header', () => {
  const lines = ['Optics,46520', 'Drama,46521'];

  it('is not guessed to hold dates', () => {
    expect(getParseError(lines).code).toBe('unknownColumns');
  });

  it('is read as dates when it is assigned', () => {
    const result = parseLines(lines, assignRoles(lines, { 1: 'date' }));

    expect(listSittings(result)).toEqual(['Optics 2027-05-13', 'Drama 2027-05-14']);
  });
});

it('asks for no check of a list without headers', () => {
  expect(parseLines(['Maths,2027-05-13', 'Art,2027-05-14']).needsColumnCheck).toBe(false);
});

it('takes the date to which a remark moves an exam', () => {
  const { exams } = parseLines(['Subject,Date,Notes', 'Art,14/05/2027,Moved to 20/05/2027']);

  expect(exams).toMatchObject([{ date: '2027-05-20' }]);
});

it('counts any other date in a remark as ignored', () => {
  const { ignoredRows } = parseLines(['Subject,Date,Notes', 'Art,14/05/2027,Resit on 17/06/2027']);

  expect(ignoredRows).toMatchObject([{ reasonCode: 'otherDate', text: '17/06/2027' }]);
});
