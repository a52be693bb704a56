import { buildCalendarLines, parseEvents, parseLines } from '../../../test/parseTimetable';

const START = 'DTSTART:20270512T090000';
const MATHS_EVENT = ['SUMMARY:Maths', START];

function parseExam(...lines) {
  return parseEvents(lines).exams[0];
}

describe('content lines', () => {
  it('unfolds a line', () => {
    expect(parseExam('SUMMARY:Geo', ' gra', '\tphy', START).title).toBe('Geography');
  });

  it('unescapes text', () => {
    expect(parseExam('SUMMARY:A\\, B\\;\\nC\\\\n', START).title).toBe('A, B; C\\n');
  });

  it('skips a colon in a quoted parameter', () => {
    expect(parseExam('SUMMARY;ALTREP="cid:a":Maths', START).title).toBe('Maths');
  });

  it('accepts lower case', () => {
    const lines = buildCalendarLines(MATHS_EVENT).map((line) => line.toLowerCase());

    expect(parseLines(lines).exams).toMatchObject([{ title: 'maths', startTime: '09:00' }]);
  });

  it('accepts indented components', () => {
    const lines = buildCalendarLines(MATHS_EVENT).map((line) => `  ${line}`);

    expect(parseLines(lines).exams).toMatchObject([{ title: 'Maths' }]);
  });

  it('takes no property from an alarm', () => {
    const exam = parseExam(
      'BEGIN:VALARM',
      'SUMMARY:Get up',
      'DURATION:PT5M',
      'END:VALARM',
      ...MATHS_EVENT,
    );

    expect(exam).toMatchObject({ title: 'Maths', durationMin: null });
  });

  it('takes no property from a time zone', () => {
    const [firstLine, ...otherLines] = buildCalendarLines(MATHS_EVENT);
    const zoneLines = [
      'BEGIN:VTIMEZONE',
      'DTSTART:19701025T020000',
      'RRULE:FREQ=YEARLY',
      'END:VTIMEZONE',
    ];

    const { exams } = parseLines([firstLine, ...zoneLines, ...otherLines]);

    expect(exams).toMatchObject([{ date: '2027-05-12', isRepeating: false }]);
  });
});

describe('start, on a device in Europe/London', () => {
  it.each([
    [':20270512T233000Z', '2027-05-13', '00:30'],
    [':20270112T090000Z', '2027-01-12', '09:00'],
    [';TZID=Asia/Tokyo:20270512T070000', '2027-05-11', '23:00'],
    [';TZID="Eastern Standard Time":20270512T090000', '2027-05-12', '14:00'],
    [';TZID=/example.org/1/Europe/Paris:20270512T090000', '2027-05-12', '08:00'],
    [';TZID="UTC+05:30":20270512T090000', '2027-05-12', '04:30'],
    // New York skips 02:00 to 03:00 on 14 March, and repeats 01:00 to 02:00 on 7 November.
    [';TZID=America/New_York:20270314T090000', '2027-03-14', '13:00'],
    [';TZID=America/New_York:20270314T023000', '2027-03-14', '07:30'],
    [';TZID=America/New_York:20271107T013000', '2027-11-07', '05:30'],
  ])('converts DTSTART%s', (suffix, date, startTime) => {
    expect(parseExam('SUMMARY:Maths', `DTSTART${suffix}`)).toMatchObject({ date, startTime });
  });

  it.each(['School Time', 'BST'])('keeps and marks a time in the zone %s', (zoneName) => {
    const exam = parseExam('SUMMARY:Maths', `DTSTART;TZID=${zoneName}:20270512T090000`);

    expect(exam).toMatchObject({ startTime: '09:00', unresolvedTimeZone: zoneName });
  });

  it.each([
    ['DTSTART;VALUE=DATE:20270512', 'DTEND;VALUE=DATE:20270513'],
    ['DTSTART;TZID=Asia/Tokyo:20270512T000000', 'DTEND;TZID=Asia/Tokyo:20270513T000000'],
    ['DTSTART:20270511T230000Z', 'DURATION:P1D'],
  ])('reads %s and %s as a whole day', (startLine, endLine) => {
    const exam = parseExam('SUMMARY:Art', startLine, endLine);

    expect(exam).toMatchObject({ date: '2027-05-12', startTime: null, durationMin: null });
  });
});

it.each([
  ['DTEND:20270512T104500', 105],
  ['DURATION:PT2H15M', 135],
  ['DTEND:20270512T090000', null],
  ['DTEND:20270512T080000', null],
  ['DURATION:P2D', null],
])('reads %s as the duration %s', (line, expected) => {
  expect(parseExam(...MATHS_EVENT, line).durationMin).toBe(expected);
});

it.each([
  ['cancelled', ['SUMMARY:Art', START, 'STATUS:CANCELLED']],
  ['cancelled', ['SUMMARY:Canceled: Art', START]],
  ['noDate', ['SUMMARY:Art']],
  ['invalidDate', ['SUMMARY:Art', 'DTSTART:20270231']],
  ['noTitle', [START]],
])('ignores an event as %s: %j', (reasonCode, lines) => {
  expect(parseEvents(MATHS_EVENT, lines).ignoredRows).toMatchObject([{ reasonCode }]);
});

describe('learning platform feeds', () => {
  it('takes the subject from the course after the title', () => {
    const exam = parseExam('UID:event-assignment-1', 'SUMMARY:Cells quiz [Biology]', START);

    expect(exam.subjectName).toBe('Biology');
  });

  it('takes the subject from the course in CATEGORIES', () => {
    const [firstLine, ...otherLines] = buildCalendarLines([
      'SUMMARY:Cells quiz',
      'CATEGORIES:Biology',
      START,
    ]);

    const { exams } = parseLines([firstLine, 'PRODID:-//Moodle//EN', ...otherLines]);

    expect(exams[0].subjectName).toBe('Biology');
  });

  it('ignores CATEGORIES in other calendars', () => {
    expect(parseExam(...MATHS_EVENT, 'CATEGORIES:School').subjectName).toBe('Maths');
  });
});

it('reads a start whose unquoted zone name holds a colon', () => {
  const { exams } = parseEvents(['SUMMARY:Art', 'DTSTART;TZID=(UTC+01:00) Oslo:20270513T090000']);

  expect(exams).toMatchObject([
    { date: '2027-05-13', startTime: '09:00', unresolvedTimeZone: '(UTC+01:00) Oslo' },
  ]);
});
