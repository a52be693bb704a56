import { getParseError, parseLines } from '../../../test/parseTimetable';

function buildLines(...dateTexts) {
  return ['Title,Date', ...dateTexts.map((text) => `Maths,"${text}"`)];
}

function parseDates(lines, options) {
  return parseLines(lines, options).exams.map((exam) => exam.date);
}

it.each([
  '2027-05-13',
  '2027/5/13',
  '20270513',
  '2027年5月13日',
  '13/05/2027',
  '5/13/27',
  '13.05.27',
  '13-MAY-27',
  'Thursday the 13th of May 2027',
  'Thu., May 13, 2027',
  "May 13 '27",
  '13. Mai 2027',
  '13 de mayo de 2027',
  '13 May 2027 (provisional)',
  '46520',
  '1810198800000',
])('reads the date %s', (text) => {
  expect(parseLines(buildLines(text)).exams).toMatchObject([
    { date: '2027-05-13', isYearAssumed: false },
  ]);
});

it.each([
  ['a day that does not exist', '29 February 2027'],
  ['the wrong weekday', 'Monday 13 May 2027'],
  ['a range', '12-14 May 2027'],
  ['a range after the month', 'May 27-28'],
  ['a numeric range', '12.05.-14.05.2027'],
  ['two dates', '13 May or 20 May'],
  ['a week', 'w/c 10 May 2027'],
  ['a month', 'May 2027'],
  ['a mistyped year', '13 May 20277'],
  ['another calendar system', '13/05/2570'],
])('ignores a row with %s', (_, text) => {
  expect(parseLines(buildLines('2027-05-13', text)).ignoredRows).toEqual([
    { reasonCode: 'invalidDate', title: 'Maths', text },
  ]);
});

it.each([
  ['13 May', '2027-05-13'],
  ['20 December', '2027-12-20'],
  ['12 February', '2027-02-12'],
  ['11 February', '2028-02-11'],
  ['Sunday 20 December', '2026-12-20'],
  ['Monday 20 December', '2027-12-20'],
  ['29 Feb', '2028-02-29'],
  ['13 May 10am', '2027-05-13'],
])('assumes on 13 April 2027 that %s is %s', (text, date) => {
  expect(parseLines(buildLines(text)).exams).toMatchObject([{ date, isYearAssumed: true }]);
});

describe('day and month order', () => {
  it('is day first when another row requires it', () => {
    expect(parseDates(buildLines('04/06/2027', '17/06/2027'))[0]).toBe('2027-06-04');
  });

  it('is month first when another row requires it', () => {
    expect(parseDates(buildLines('04/06/2027', '04/17/2027'))[0]).toBe('2027-04-06');
  });

  it('follows the weekday in the next column', () => {
    expect(parseDates(['Title,Day,Date', 'Maths,Fri,04/06/2027'])).toEqual(['2027-06-04']);
  });

  it('is asked for with both readings when nothing settles it', () => {
    expect(getParseError(buildLines('05/05/2027', '04/06/2027'))).toMatchObject({
      code: 'ambiguousDateOrder',
      details: { text: '04/06/2027', dayFirstDate: '2027-06-04', monthFirstDate: '2027-04-06' },
    });
  });

  it('is not asked for when both readings agree', () => {
    expect(parseDates(buildLines('05/05/2027'))).toEqual(['2027-05-05']);
  });

  it('follows dateOrder in an ambiguous file', () => {
    expect(parseDates(buildLines('04/06/2027'), { dateOrder: 'monthFirst' })).toEqual([
      '2027-04-06',
    ]);
  });

  it('follows the file when dateOrder contradicts it', () => {
    const lines = buildLines('04/06/2027', '17/06/2027');

    expect(parseDates(lines, { dateOrder: 'monthFirst' })[0]).toBe('2027-06-04');
  });

  it('cannot differ between rows', () => {
    expect(getParseError(buildLines('17/06/2027', '06/18/2027'))).toMatchObject({
      causeCode: 'mixedDateOrder',
      details: { dayFirstText: '17/06/2027', monthFirstText: '06/18/2027' },
    });
  });
});

it.each(['Mar 18/05/27', 'mar. 18 mayo 2027', 'mar., 18 de mayo de 2027', '18/05/2027 (mar)'])(
  'reads "mar" as Tuesday in %s',
  (text) => {
    expect(parseDates(buildLines(text))).toEqual(['2027-05-18']);
  },
);

describe('a date with no year', () => {
  it.each([
    ['Summer exams 2028', '13 May', '2028-05-13'],
    ['Summer exams 2026', '13 May', '2026-05-13'],
    ['Exam timetable 2027/28', '13 May', '2028-05-13'],
    ['Exam timetable 2026-2027', '13 December', '2026-12-13'],
    ['December 2026', '8 January', '2027-01-08'],
    ['Exams for the class of 2029', '13 May', '2027-05-13'],
    ['Issued 2 December 2025', '13 May', '2027-05-13'],
  ])('below the heading "%s", %s is %s', (heading, text, date) => {
    expect(parseDates([heading, ...buildLines(text)])).toEqual([date]);
  });

  it('is in the year after the next when only that fits its weekday', () => {
    expect(parseDates(buildLines('Monday 15 May'))).toEqual(['2028-05-15']);
  });

  it('is ignored when its weekday fits only a date over 450 days ahead', () => {
    expect(getParseError(buildLines('Monday 29 January'))).toMatchObject({ code: 'empty' });
  });

  it('is ignored when its weekday puts it a year from the others', () => {
    const lines = buildLines('Thursday 13 May', 'Thursday 14 May', 'Monday 17 May');

    expect(parseLines(lines).ignoredRows).toMatchObject([{ text: 'Thursday 14 May' }]);
  });
});
