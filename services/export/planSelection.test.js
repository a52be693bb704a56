import { THIS_WEEK, buildSelection } from '../../test/builders/export';
import { buildExam, buildSession } from '../../test/builders/records';

function selectWeekDays(records) {
  return buildSelection({ range: THIS_WEEK, ...records }).days;
}

it('includes both ends of the range and nothing beyond them', () => {
  const dates = ['2027-04-11', '2027-04-12', '2027-04-18', '2027-04-19'];

  const days = selectWeekDays({ sessions: dates.map((date) => buildSession({ date })) });

  expect(days.map((day) => day.date)).toEqual(['2027-04-12', '2027-04-18']);
});

it('orders a day that has only an exam among the study days', () => {
  const days = selectWeekDays({
    exams: [buildExam({ date: '2027-04-15' })],
    sessions: [buildSession({ date: '2027-04-16' }), buildSession({ date: '2027-04-14' })],
  });

  expect(days.map((day) => day.date)).toEqual(['2027-04-14', '2027-04-15', '2027-04-16']);
});

it('orders the sessions of a day by start time', () => {
  const sessions = [buildSession({ startTime: '18:00' }), buildSession({ startTime: '09:00' })];

  const [day] = selectWeekDays({ sessions });

  expect(day.sessions.map((session) => session.startTime)).toEqual(['09:00', '18:00']);
});
