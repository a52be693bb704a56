import { getParseError, parseLines } from '../../../test/parseTimetable';

const EXPECTED_RESULT = {
  exams: [
    { title: 'Maths', date: '2027-05-13' },
    { title: 'Art', date: '2027-05-14' },
  ],
  ignoredRows: [],
};
const [HEADER, MATHS_ROW, ART_ROW] = ['Title,Date', 'Maths,2027-05-13', 'Art,2027-05-14'];

it.each([
  ['semicolons', ['Title;Date', 'Maths;May 13, 2027', 'Art;May 14, 2027']],
  ['tabs and an empty first column', ['\tTitle\tDate', '\tMaths\t2027-05-13', '\tArt\t2027-05-14']],
  ['a sep= line', ['sep=;', 'Title;Date', 'Maths;2027-05-13', 'Art;2027-05-14']],
  ['spaces before quotes', [HEADER, 'Maths, "May 13, 2027"', 'Art, "May 14, 2027"']],
  [
    'title rows',
    ['[Draft] Exams; summer', 'Name:,Sam,Date:,01/03/2027', HEADER, MATHS_ROW, ART_ROW],
  ],
  ['empty rows', [HEADER, '', MATHS_ROW, ' , ', ART_ROW]],
  ['a repeated header', [HEADER, MATHS_ROW, HEADER, ART_ROW]],
  ['a second header in another order', [HEADER, MATHS_ROW, 'Date,Title', '2027-05-14,Art']],
  ['tables side by side', [`${HEADER},${HEADER}`, `${MATHS_ROW},${ART_ROW}`]],
  ['no header', [MATHS_ROW, ART_ROW]],
])('reads a file with %s', (_, lines) => {
  expect(parseLines(lines)).toMatchObject(EXPECTED_RESULT);
});

it('gives sessions side by side their shared date', () => {
  const { exams } = parseLines(['Date,Exam,Time,Exam,Time', '2027-05-13,Maths,09:00,Art,13:00']);

  expect(exams[1]).toMatchObject({ title: 'Art', date: '2027-05-13', startTime: '13:00' });
});

describe('a file with no header', () => {
  it('can hold a start and an end', () => {
    const { exams } = parseLines([
      'Maths,2027-05-13 09:00,2027-05-13 11:00',
      'Art,2027-05-14 13:00,2027-05-14 14:00',
    ]);

    expect(exams[0]).toMatchObject({ startTime: '09:00', durationMin: 120 });
  });

  it('needs its columns assigned when its rows name two days', () => {
    const error = getParseError([`${MATHS_ROW},2027-08-19`, `${ART_ROW},2027-08-19`]);

    expect(error).toMatchObject({ code: 'unknownColumns' });
  });
});

describe('a blank date cell', () => {
  const GROUPED_LINES = ['Date,Time,Exam', '2027-05-13,09:00,Maths', ',13:00,Art'];

  it('takes the date above in a table grouped by date', () => {
    expect(parseLines(GROUPED_LINES).exams[1].date).toBe('2027-05-13');
  });

  it('is marked when it takes the date above', () => {
    expect(parseLines(GROUPED_LINES).exams[1].isDateInherited).toBe(true);
  });

  it('takes the date of a heading row', () => {
    const result = parseLines(['Date,Time,Exam', '2027-05-13,,', ',09:00,Maths']);

    expect(result).toMatchObject({ exams: [{ date: '2027-05-13' }], ignoredRows: [] });
  });

  it('stays blank in a row with no time', () => {
    const { ignoredRows } = parseLines(['Date,Time,Exam', '2027-05-13,09:00,Maths', ',,Art']);

    expect(ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Art' }]);
  });

  it('stays blank in a table listed by exam', () => {
    const { ignoredRows } = parseLines(['Exam,Date,Time', 'Maths,2027-05-13,09:00', 'Art,,13:00']);

    expect(ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Art' }]);
  });
});
