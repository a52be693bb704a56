import { parseEvents } from '../../../test/parseTimetable';

const EVENT = ['UID:a', 'SUMMARY:Maths', 'DTSTART;TZID=Europe/London:20270510T090000'];
const SERIES = [...EVENT, 'RRULE:FREQ=WEEKLY'];
const SECOND_OVERRIDE = ['UID:a', 'RECURRENCE-ID:20270517T080000Z', 'DTSTART:20270518T090000'];

it.each([
  ['RRULE:FREQ=WEEKLY;COUNT=10', true],
  ['RDATE:20270517T090000', true],
  ['RRULE:FREQ=DAILY;COUNT=1', false],
])('lists an event with %s once, with isRepeating %s', (line, isRepeating) => {
  expect(parseEvents([...EVENT, line]).exams).toMatchObject([{ date: '2027-05-10', isRepeating }]);
});

it('shows the new date of a moved first occurrence', () => {
  const override = ['UID:a', 'RECURRENCE-ID:20270510T080000Z', 'DTSTART:20270511T090000'];

  expect(parseEvents(SERIES, override).exams).toMatchObject([
    { title: 'Maths', date: '2027-05-11', isRepeating: true },
  ]);
});

it('lists a series once when a later occurrence has moved', () => {
  expect(parseEvents(SERIES, SECOND_OVERRIDE).exams).toMatchObject([{ date: '2027-05-10' }]);
});

it('lists an occurrence with its own title as a single exam', () => {
  const { exams } = parseEvents(SERIES, [...SECOND_OVERRIDE, 'SUMMARY:Maths test']);

  expect(exams[1]).toMatchObject({ title: 'Maths test', date: '2027-05-18', isRepeating: false });
});
