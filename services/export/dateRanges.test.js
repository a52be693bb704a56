import { TODAY, buildExam, buildSession } from '../../test/builders';
import { THIS_WEEK } from '../../test/exportBuilders';
import { getMonthRange, getPlanRange, getWeekRange, moveRangeStart } from './dateRanges';

it.each([
  ['2027-04-13', 1, '2027-04-12', '2027-04-18'],
  ['2027-04-18', 1, '2027-04-12', '2027-04-18'],
  ['2027-04-18', 7, '2027-04-18', '2027-04-24'],
  ['2027-01-01', 6, '2026-12-26', '2027-01-01'],
])('finds the week of %s that starts on weekday %i', (date, firstWeekday, startDate, endDate) => {
  expect(getWeekRange(date, firstWeekday)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-04-13', '2027-04-01', '2027-04-30'],
  ['2027-12-31', '2027-12-01', '2027-12-31'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
])('finds the month of %s', (date, startDate, endDate) => {
  expect(getMonthRange(date)).toEqual({ startDate, endDate });
});

describe('getPlanRange', () => {
  it('runs from a past session to an exam after the last session', () => {
    const sessions = [buildSession({ date: '2027-04-20' }), buildSession({ date: '2027-03-02' })];
    const exams = [buildExam({ date: '2027-06-04' })];

    expect(getPlanRange({ sessions, exams }, TODAY)).toEqual({
      startDate: '2027-03-02',
      endDate: '2027-06-04',
    });
  });

  it('is today for a plan with no records', () => {
    expect(getPlanRange({ sessions: [], exams: [] }, TODAY)).toEqual({
      startDate: TODAY,
      endDate: TODAY,
    });
  });
});

describe('moveRangeStart', () => {
  it('keeps an end that follows the new start', () => {
    expect(moveRangeStart(THIS_WEEK, '2027-04-15').endDate).toBe(THIS_WEEK.endDate);
  });

  it('moves an end that would precede the new start', () => {
    expect(moveRangeStart(THIS_WEEK, '2027-04-20').endDate).toBe('2027-04-20');
  });
});
