import { parseJsonValue } from '../../../test/parseTimetable';

function parseExam(cells) {
  return parseJsonValue([{ title: 'Maths', date: '2027-05-13', ...cells }]).exams[0];
}

describe('start time', () => {
  it.each([
    ['9:00', '09:00'],
    ['9.25am', '09:25'],
    ['7 p.m.', '19:00'],
    ['12:30 PM', '12:30'],
    ['Noon', '12:00'],
    ['18:00:00', '18:00'],
    ['0.375', '09:00'],
    ['0930', '09:30'],
    ['14h30', '14:30'],
    ['1.30', '13:30'],
    ['01:30', '01:30'],
    ['9:00 (2 hours)', '09:00'],
  ])('reads %s as %s', (time, expected) => {
    expect(parseExam({ time }).startTime).toBe(expected);
  });

  it.each(['25:00', 'TBC', 'Evening', '2'])('reports %s as unread', (time) => {
    expect(parseExam({ time })).toMatchObject({
      startTime: null,
      unreadValues: [{ field: 'startTime', text: time }],
    });
  });

  it('is not invented for a session', () => {
    expect(parseExam({ session: 'PM' })).toMatchObject({
      startTime: null,
      period: 'pm',
      unreadValues: [],
    });
  });

  it('takes its half of the day from the session', () => {
    expect(parseExam({ session: 'Afternoon', time: '02:00' }).startTime).toBe('14:00');
  });

  it('is read from the label of a session', () => {
    expect(parseExam({ session: 'Shift 2 (2:00 PM to 5:00 PM)' }).startTime).toBe('14:00');
  });

  it('is absent from an all-day row', () => {
    expect(parseExam({ time: '12:00:00 AM', allDayEvent: 'True' }).startTime).toBeNull();
  });
});

describe('duration', () => {
  it.each([
    90,
    '01:30',
    '1:30:00',
    '1h30',
    '1 hour and 30 minutes',
    '1.5',
    '0.0625',
    '1,5 h',
    '1½ hrs',
    '90 mins',
    'PT1H30M',
  ])('reads %s as 90 minutes', (duration) => {
    expect(parseExam({ duration }).durationMin).toBe(90);
  });

  it.each(['1.30', '0', '2 days', '5400'])('reports %s as unread', (duration) => {
    expect(parseExam({ duration })).toMatchObject({
      durationMin: null,
      unreadValues: [{ field: 'durationMin', text: duration }],
    });
  });

  it('takes its unit from the column name', () => {
    expect(parseExam({ 'Duration (mins)': 5 }).durationMin).toBe(5);
  });

  it('is measured to an end time', () => {
    expect(parseExam({ start: '11:30', end: '1:15' }).durationMin).toBe(105);
  });

  it('is unread when the end precedes the start', () => {
    expect(parseExam({ start: '09:00', end: '08:00' }).unreadValues).toEqual([
      { field: 'durationMin', text: '08:00' },
    ]);
  });

  it.each([
    ['09:00–11:00', '09:00'],
    ['7-9pm', '19:00'],
    ['11 to 1 p.m.', '11:00'],
  ])('is measured across the range %s', (time, startTime) => {
    expect(parseExam({ time })).toMatchObject({ startTime, durationMin: 120 });
  });
});

describe('date and time in one cell, on a device in Europe/London', () => {
  it.each([
    '2027-05-13T14:00',
    '2027-05-13T13:00:00.000Z',
    '2027-05-14T01:00:00+12:00',
    '2027-05-13 14:00-16:00',
    '2027-05-13 15:00 Europe/Paris',
    '5/13/2027 2:00 PM',
    'May 13, 2027 at 2pm',
    'Thu, 13 May 2027 13:00:00 GMT',
  ])('reads %s', (date) => {
    expect(parseExam({ date })).toMatchObject({ date: '2027-05-13', startTime: '14:00' });
  });

  it('keeps and marks a time with a zone abbreviation', () => {
    expect(parseExam({ date: '13 May 2027 9am CST' })).toMatchObject({
      startTime: '09:00',
      unresolvedTimeZone: 'CST',
    });
  });

  it('applies a time zone column', () => {
    expect(parseExam({ date: '2027-05-13T09:00', timeZone: 'Europe/Paris' }).startTime).toBe(
      '08:00',
    );
  });

  it('reports a start cell that contradicts the date column', () => {
    const start = '2027-05-20 09:00';

    expect(parseExam({ start }).unreadValues).toEqual([{ field: 'startTime', text: start }]);
  });

  it('prefers a time column to the time in the date cell', () => {
    expect(parseExam({ date: '2027-05-13T12:00:00Z', time: '09:00' }).startTime).toBe('09:00');
  });

  it.each(['2027-05-13 00:00:00', '2027-05-12T23:00:00Z'])(
    'reads local midnight, %s, as a date',
    (date) => {
      expect(parseExam({ date })).toMatchObject({
        date: '2027-05-13',
        startTime: null,
        unreadValues: [],
      });
    },
  );

  it('keeps the date of midnight in another zone and reports the time', () => {
    const date = '2027-05-13T00:00:00+09:00';

    expect(parseExam({ date })).toMatchObject({
      date: '2027-05-13',
      unreadValues: [{ field: 'startTime', text: date }],
    });
  });

  it('converts midnight in another zone when the exam has an end', () => {
    const exam = parseExam({ date: '2027-05-13T00:00+09:00', end: '2027-05-13T02:00+09:00' });

    expect(exam).toMatchObject({ date: '2027-05-12', startTime: '16:00', durationMin: 120 });
  });
});
