import { parseLines } from '../../../test/parseTimetable';

function buildObservance(name, [earlierOffset, offset], rule) {
  const offsetLines = [`TZOFFSETFROM:${earlierOffset}`, `TZOFFSETTO:${offset}`];
  const ruleLines = rule ? [`RRULE:FREQ=YEARLY;${rule}`] : [];
  return [`BEGIN:${name}`, 'DTSTART:16010101T020000', ...offsetLines, ...ruleLines, `END:${name}`];
}

function parseExam(observanceLines, start) {
  return parseLines([
    ...['BEGIN:VCALENDAR', 'BEGIN:VTIMEZONE', 'TZID:Custom', ...observanceLines, 'END:VTIMEZONE'],
    ...[
      'BEGIN:VEVENT',
      'SUMMARY:Law',
      `DTSTART;TZID=Custom:${start}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ],
  ]).exams[0];
}

it.each([
  ['20270313T090000', '14:00'],
  ['20270314T090000', '13:00'],
  ['20270513T090000', '14:00'],
  ['20271107T090000', '14:00'],
])('converts %s by the yearly rules of its zone', (start, startTime) => {
  const observanceLines = [
    ...buildObservance('STANDARD', ['-0400', '-0500'], 'BYDAY=1SU;BYMONTH=11'),
    ...buildObservance('DAYLIGHT', ['-0500', '-0400'], 'BYDAY=2SU;BYMONTH=3'),
  ];

  expect(parseExam(observanceLines, start)).toMatchObject({ startTime, unresolvedTimeZone: null });
});

it('converts by a fixed offset', () => {
  const observanceLines = buildObservance('STANDARD', ['+0530', '+0530']);

  expect(parseExam(observanceLines, '20270513T140000').startTime).toBe('09:30');
});

it('marks a time whose zone has another kind of rule', () => {
  const observanceLines = buildObservance('STANDARD', ['+0430', '+0330'], 'BYYEARDAY=264');

  expect(parseExam(observanceLines, '20270513T140000')).toMatchObject({
    startTime: '14:00',
    unresolvedTimeZone: 'Custom',
  });
});
