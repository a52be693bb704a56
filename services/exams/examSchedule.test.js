import { TODAY, buildExam } from '../../test/builders/records';
import {
  findNextExam,
  getExamRange,
  getLastExamDate,
  getSubjectExams,
  isExamUpcoming,
} from './examSchedule';

const NOON = { date: TODAY, minuteOfDay: 720 };
const PAST_EXAM = buildExam({ date: '2027-04-01' });
const APRIL_EXAM = buildExam({ date: '2027-04-22' });
const MAY_EXAM = buildExam({ date: '2027-05-11' });

describe('getSubjectExams', () => {
  it('omits the exams of other subjects', () => {
    expect(getSubjectExams([buildExam({ subjectId: 'art' })], 'maths')).toEqual([]);
  });

  it('sorts the exams by date', () => {
    expect(getSubjectExams([MAY_EXAM, APRIL_EXAM], 'maths')).toEqual([APRIL_EXAM, MAY_EXAM]);
  });
});

describe('getLastExamDate', () => {
  it('returns the latest date', () => {
    expect(getLastExamDate([MAY_EXAM, APRIL_EXAM])).toBe('2027-05-11');
  });

  it('returns null for no exams', () => {
    expect(getLastExamDate([])).toBeNull();
  });
});

describe('getExamRange', () => {
  it.each([
    ['09:00', 90, { startMinute: 540, endMinute: 630 }],
    ['09:00', null, { startMinute: 540, endMinute: 600 }],
    [null, 90, null],
  ])('for the start %s and duration %s is %j', (startTime, durationMin, expected) => {
    expect(getExamRange(buildExam({ startTime, durationMin }))).toEqual(expected);
  });
});

describe('isExamUpcoming', () => {
  it.each([
    [null, true],
    ['11:01', true],
    ['11:00', false],
  ])('at noon, for a one-hour exam today at %s, is %s', (startTime, expected) => {
    const exam = buildExam({ date: TODAY, startTime, durationMin: 60 });

    expect(isExamUpcoming(exam, NOON)).toBe(expected);
  });
});

describe('findNextExam', () => {
  it('returns the earliest upcoming exam', () => {
    expect(findNextExam([MAY_EXAM, PAST_EXAM, APRIL_EXAM], NOON)).toBe(APRIL_EXAM);
  });

  it('returns a timed exam before an untimed one of the same day', () => {
    const timedExam = buildExam({ startTime: '09:00' });
    const wallClock = { date: timedExam.date, minuteOfDay: 0 };

    expect(findNextExam([buildExam(), timedExam], wallClock)).toBe(timedExam);
  });

  it('returns null when every exam has ended', () => {
    expect(findNextExam([PAST_EXAM], NOON)).toBeNull();
  });
});
