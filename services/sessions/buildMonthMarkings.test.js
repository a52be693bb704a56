import { TODAY, buildSession, buildSubject } from '../../test/builders/records';
import { buildMonthMarkings } from './buildMonthMarkings';

const MATHS = buildSubject();

function markSessions(sessions) {
  return buildMonthMarkings({ visibleDate: TODAY, subjects: [MATHS], sessions, exams: [] });
}

it('gives two sessions of one subject a single colour', () => {
  const markings = markSessions([buildSession(), buildSession({ startTime: '18:00' })]);

  expect(markings[TODAY]).toMatchObject({ sessionCount: 2, subjectColours: [MATHS.colour] });
});

it('does not mark a skipped session', () => {
  expect(markSessions([buildSession({ status: 'skipped' })])).toEqual({});
});

it('marks only the days of the visible month', () => {
  const dates = ['2027-03-31', '2027-04-01', '2027-04-30', '2027-05-01'];

  const markings = markSessions(dates.map((date) => buildSession({ date })));

  expect(Object.keys(markings)).toEqual(['2027-04-01', '2027-04-30']);
});
