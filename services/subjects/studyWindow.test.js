import { buildExam, buildSubject } from '../../test/builders/records';
import { t } from '../../test/textContext';
import {
  describeWindowReset,
  fitWindowToExams,
  listLateWindowFields,
  resetLateWindowDates,
} from './studyWindow';

const EXAMS = [buildExam({ date: '2027-04-27' }), buildExam({ date: '2027-04-20' })];

describe('listLateWindowFields', () => {
  it.each([
    [null, []],
    ['2027-04-26', []],
    ['2027-04-27', ['windowStart']],
    ['2027-04-28', ['windowStart', 'windowEnd']],
  ])('for %s and a last exam on 27 April is %j', (date, expected) => {
    expect(listLateWindowFields({ windowStart: date, windowEnd: date }, EXAMS)).toEqual(expected);
  });

  it('is empty when there is no exam', () => {
    expect(listLateWindowFields(buildSubject({ windowEnd: '2027-04-28' }), [])).toEqual([]);
  });
});

describe('fitWindowToExams', () => {
  it('unsets a late end and keeps the start', () => {
    const subject = buildSubject({ windowStart: '2027-04-15', windowEnd: '2027-04-30' });

    expect(fitWindowToExams(subject, EXAMS)).toEqual({ ...subject, windowEnd: null });
  });

  it('unsets a start that would leave no day to study', () => {
    const subject = buildSubject({ windowStart: '2027-04-28' });

    expect(fitWindowToExams(subject, EXAMS).windowStart).toBeNull();
  });

  it('returns the same object when the window fits', () => {
    const subject = buildSubject({ windowEnd: '2027-04-27' });

    expect(fitWindowToExams(subject, EXAMS)).toBe(subject);
  });
});

describe('resetLateWindowDates', () => {
  it('resets and reports only the subjects whose own exams end too early', () => {
    const maths = buildSubject({ windowEnd: '2027-04-30' });
    const art = buildSubject({ name: 'Art', windowEnd: '2027-04-30' });
    const exams = [...EXAMS, buildExam({ subjectId: 'art', date: '2027-05-10' })];

    expect(resetLateWindowDates([maths, art], exams)).toEqual({
      subjects: [{ ...maths, windowEnd: null }, art],
      resetSubjects: [maths],
    });
  });
});

describe('describeWindowReset', () => {
  it.each([
    [{ windowEnd: '2027-04-30' }, /^The study end date was/],
    [{ windowStart: '2027-04-28' }, /^The study start date left/],
    [{ windowStart: '2027-04-28', windowEnd: '2027-04-30' }, /^The study dates were/],
  ])('names what is unset in %j', (windowDates, expected) => {
    expect(describeWindowReset(buildSubject(windowDates), EXAMS, t)).toMatch(expected);
  });

  it('is null when the window fits', () => {
    expect(describeWindowReset(buildSubject(), EXAMS, t)).toBeNull();
  });
});
