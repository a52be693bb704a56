import { TODAY, buildExam, buildSession } from '../../test/builders/records';
import { getPlanRange } from './getPlanRange';

it('runs from a past session to an exam after the last session', () => {
  const sessions = [buildSession({ date: '2027-04-20' }), buildSession({ date: '2027-03-02' })];
  const exams = [buildExam({ date: '2027-06-04' })];

  expect(getPlanRange({ sessions, exams }, TODAY)).toEqual({
    startDate: '2027-03-02',
    endDate: '2027-06-04',
  });
});

it('excludes earlier seasons', () => {
  const sessions = ['2027-01-05', '2027-04-20'].map((date) => buildSession({ date }));

  const range = getPlanRange({ sessions, exams: [], seasonStart: '2027-02-01' }, TODAY);

  expect(range.startDate).toBe('2027-04-20');
});

it('is today for a plan with no records', () => {
  expect(getPlanRange({ sessions: [], exams: [] }, TODAY)).toEqual({
    startDate: TODAY,
    endDate: TODAY,
  });
});
