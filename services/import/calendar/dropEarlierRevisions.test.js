import { listSittings, parseEvents } from '../../../test/parseTimetable';

function buildRevision(date, ...lines) {
  return ['UID:law', 'SUMMARY:Law', `DTSTART:${date}`, ...lines];
}

it.each([
  ['SEQUENCE:10', 'SEQUENCE:9'],
  ['LAST-MODIFIED:20270302T090000Z', 'LAST-MODIFIED:20270301T090000Z'],
])('prefers %s to %s', (laterLine, earlierLine) => {
  const result = parseEvents(
    buildRevision('20270514', laterLine),
    buildRevision('20270513', earlierLine),
  );

  expect(listSittings(result)).toEqual(['Law 2027-05-14']);
});

it('cancels an event whose latest revision is cancelled', () => {
  const result = parseEvents(
    buildRevision('20270513'),
    buildRevision('20270513', 'SEQUENCE:1', 'STATUS:CANCELLED'),
    ['SUMMARY:Art', 'DTSTART:20270514'],
  );

  expect(result).toMatchObject({
    exams: [{ title: 'Art' }],
    cancelledExams: [{ importKey: 'id:law' }],
  });
});
