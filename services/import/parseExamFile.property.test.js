import fc from 'fast-check';

import { NOW } from '../../test/builders/records';
import { buildCalendarLines } from '../../test/parseTimetable';
import { isValidDateString } from '../../utils/dates';
import { EXAM_MINUTES_RANGE } from '../limits';
import { ImportError } from './ImportError';
import { parseExamFile } from './parseExamFile';

const PROPERTY_OPTIONS = { seed: 20270512, numRuns: 3000 };

const VALID_FILES = [
  buildCalendarLines(
    ['UID:a', 'SUMMARY:Maths', 'DTSTART;TZID=Asia/Tokyo:20270512T090000', 'RRULE:FREQ=DAILY'],
    ['UID:a', 'RECURRENCE-ID:20270512T000000Z', 'DTSTART:20270531T233000Z', 'DURATION:PT1H'],
  ).join('\r\n'),
  'Day,Date,Subject,Paper,Time,Length\nThu,13/05/2027,Maths,1,9-11am,\n,,"Art, oral",2,1.30,1h30',
  'Maths,2027-05-12 09:00,2027-05-12 11:00\nArt,2027-05-31 13:00,2027-05-31 14:00',
  '{"exams":[{"title":"Maths","start":"2027-05-31T23:00:00-05:00","durationMin":90}]}',
];

const KEYS = [
  'subject',
  'paper',
  'day',
  'start',
  'end',
  'endDate',
  'session',
  'duration',
  'tz',
  'exams',
];
const TOKENS = [
  ...'0123456789 ,;:"\\/-+.TZ()[]{}\n\t',
  ...[
    '2027',
    '2027-05-31',
    '13/05',
    'Feb',
    'Mon',
    '09:00',
    '00:00',
    '24',
    'pm',
    'h',
    'UTC',
    'null',
  ],
];

const fragmentArbitrary = fc.string({ unit: fc.constantFrom(...TOKENS), maxLength: 4 });

const editArbitrary = fc.record({
  index: fc.nat(),
  deleteCount: fc.nat(3),
  insertedText: fragmentArbitrary,
});

function applyEdit(text, { index, deleteCount, insertedText }) {
  const startIndex = index % text.length;
  return text.slice(0, startIndex) + insertedText + text.slice(startIndex + deleteCount);
}

const mutatedFileArbitrary = fc
  .tuple(fc.constantFrom(...VALID_FILES), fc.array(editArbitrary, { maxLength: 4 }))
  .map(([text, edits]) => edits.reduce(applyEdit, text));

const randomCellsArbitrary = fc
  .tuple(
    fragmentArbitrary,
    fc.dictionary(fc.constantFrom(...KEYS), fc.oneof(fragmentArbitrary, fc.jsonValue())),
  )
  .map(([suffix, cells]) =>
    JSON.stringify([{ title: 'Maths', date: `2027-05-12 ${suffix}`, ...cells }]),
  );

function parseExamsOrNone(text) {
  try {
    return parseExamFile(text, { now: NOW }).exams;
  } catch (error) {
    if (error instanceof ImportError) return [];
    throw error;
  }
}

function isValidExam({ title, date, startTime, durationMin }) {
  const { min, max } = EXAM_MINUTES_RANGE;
  return (
    title.trim() !== '' &&
    isValidDateString(date) &&
    (startTime === null || /^(?:[01]\d|2[0-3]):[0-5]\d$/.test(startTime)) &&
    (durationMin === null ||
      (Number.isInteger(durationMin) && durationMin >= min && durationMin <= max))
  );
}

it.each([
  ['random text', fc.string({ unit: 'binary', maxLength: 200 })],
  ['random JSON', fc.json()],
  ['a row of random cells', randomCellsArbitrary],
  ['a mutated timetable', mutatedFileArbitrary],
])('gives valid exams or an ImportError for %s', (_, textArbitrary) => {
  const property = fc.property(textArbitrary, (text) => {
    expect(parseExamsOrNone(text).filter((exam) => !isValidExam(exam))).toEqual([]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
