import { buildExam, buildSubject } from '../../test/builders/records';
import { t } from '../../test/textContext';
import { describeExamOverlap, findExamOverlaps } from './examOverlaps';

const MORNING_EXAM = buildExam({ date: '2027-04-27', startTime: '09:00', durationMin: 120 });

describe('findExamOverlaps', () => {
  it('flags both exams of an overlap', () => {
    const laterExam = buildExam({ startTime: '10:59' });

    const overlapsById = findExamOverlaps([laterExam, MORNING_EXAM]);

    expect(overlapsById.get(MORNING_EXAM.id)).toEqual([laterExam]);
    expect(overlapsById.get(laterExam.id)).toEqual([MORNING_EXAM]);
  });

  it.each([
    ['starts as the other ends', { startTime: '11:00' }],
    ['has no start time', { startTime: null }],
    ['is on another day', { date: '2027-04-28', startTime: '09:00' }],
  ])('does not flag an exam that %s', (_description, fields) => {
    const exam = buildExam(fields);

    expect(findExamOverlaps([MORNING_EXAM, exam]).get(exam.id)).toEqual([]);
  });

  it('finds a long exam that spans an intervening one', () => {
    const firstOral = buildExam({ startTime: '09:10', durationMin: 10 });
    const secondOral = buildExam({ startTime: '10:00', durationMin: 10 });

    const overlapsById = findExamOverlaps([MORNING_EXAM, firstOral, secondOral]);

    expect(overlapsById.get(secondOral.id)).toEqual([MORNING_EXAM]);
  });

  it.each([
    ['2027-04-26', 1],
    ['2027-04-25', 0],
  ])('gives a 24-hour exam from noon on %s an overlap count of %i', (date, expected) => {
    const exam = buildExam({ date, startTime: '12:00', durationMin: 1440 });

    expect(findExamOverlaps([MORNING_EXAM, exam]).get(exam.id)).toHaveLength(expected);
  });
});

describe('describeExamOverlap', () => {
  it.each([
    [0, null],
    [1, 'Overlaps Maths Paper 1'],
    [2, 'Overlaps Maths Paper 1 and 1 other exam'],
    [3, 'Overlaps Maths Paper 1 and 2 other exams'],
  ])('describes %i exams as %j', (examCount, expected) => {
    expect(describeExamOverlap(Array(examCount).fill(MORNING_EXAM), [buildSubject()], t)).toBe(
      expected,
    );
  });

  it('names the subject of the other exam', () => {
    const exam = buildExam({ subjectId: 'pe', title: 'Paper 1' });

    expect(describeExamOverlap([exam], [buildSubject({ name: 'PE' })], t)).toBe(
      'Overlaps PE Paper 1',
    );
  });
});
