import { buildPreview } from '../../../test/builders/import';
import { buildExam, buildSubject } from '../../../test/builders/records';

const SUBJECTS = [buildSubject(), buildSubject({ name: 'Art', sortIndex: 1 })];

function matchRows(fileExams, savedExams) {
  return buildPreview(fileExams, { subjects: SUBJECTS, exams: savedExams.map(buildExam) }).rows;
}

function listStatuses(fileExams, savedExams) {
  return matchRows(fileExams, savedExams).map((row) => row.status);
}

describe('a duplicate', () => {
  it('has the title and date of a saved exam, in any letter case', () => {
    expect(listStatuses([{ title: 'MATHS - paper 1' }], [{}])).toEqual(['duplicate']);
  });

  it('has the externalRef of a saved exam', () => {
    const fileExam = { title: 'Algebra', date: '2027-05-04', externalRef: 'a1' };

    expect(listStatuses([fileExam], [{ externalRef: 'a1' }])).toEqual(['duplicate']);
  });

  it('has the title and date of a saved exam, even with another code', () => {
    const fileExam = { code: 'MA102', startTime: '13:30' };

    expect(listStatuses([fileExam], [{ code: 'MA101', startTime: '09:00' }])).toEqual([
      'duplicate',
    ]);
  });

  it('may say only "AM" for the time of the saved exam', () => {
    const fileExam = { period: 'am', startTime: '09:00' };

    expect(listStatuses([fileExam], [{ startTime: '09:15' }])).toEqual(['duplicate']);
  });

  it('may lack the time and room of the saved exam', () => {
    expect(listStatuses([{}], [{ startTime: '09:00', location: 'Hall' }])).toEqual(['duplicate']);
  });

  it('refers to the saved exam with the same time', () => {
    const savedExams = [{ startTime: '09:00' }, { id: 'afternoon', startTime: '13:30' }];

    const [row] = matchRows([{ startTime: '13:30' }], savedExams);

    expect(row.savedExam.id).toBe('afternoon');
  });
});

describe('a changed exam that was saved without an importKey', () => {
  it('has a new date', () => {
    expect(listStatuses([{ date: '2027-04-29' }], [{}])).toEqual(['changed']);
  });

  it.each([
    ['startTime', '13:30'],
    ['durationMin', 120],
    ['location', 'Gym'],
  ])('has a new %s, even under a new UID', (field, value) => {
    const savedExam = { startTime: '09:00', durationMin: 90, location: 'Hall', externalRef: 'a1' };
    const fileExam = { ...savedExam, externalRef: 'b1', [field]: value };

    expect(listStatuses([fileExam], [savedExam])).toEqual(['changed']);
  });

  it('has moved to the other half of the day', () => {
    const fileExam = { period: 'pm', startTime: '13:30' };

    expect(listStatuses([fileExam], [{ startTime: '09:15' }])).toEqual(['changed']);
  });

  it('is paired by externalRef when it was saved under another subject', () => {
    const [row] = matchRows(
      [{ date: '2027-04-29', externalRef: 'a1' }],
      [{ subjectId: 'art', externalRef: 'a1' }],
    );

    expect(row).toMatchObject({ status: 'changed', subjectName: 'Art' });
  });

  it('is paired after exact matches are excluded', () => {
    const rows = matchRows(
      [{ date: '2027-04-27' }, { date: '2027-05-06' }],
      [{ date: '2027-04-27' }, { id: 'second', date: '2027-05-04' }],
    );

    expect(rows).toMatchObject([
      { status: 'duplicate' },
      { status: 'changed', savedExam: { id: 'second' } },
    ]);
  });

  it('is found when two subjects swap the dates of papers with one title', () => {
    const statuses = listStatuses(
      [
        { title: 'Paper 1', subjectName: 'Art', date: '2027-04-27' },
        { title: 'Paper 1', subjectName: 'Maths', date: '2027-05-04' },
      ],
      [
        { title: 'Paper 1', subjectId: 'maths', date: '2027-04-27' },
        { title: 'Paper 1', subjectId: 'art', date: '2027-05-04' },
      ],
    );

    expect(statuses).toEqual(['changed', 'changed']);
  });

  it('is not assumed when two rows could replace one saved exam', () => {
    const fileExams = [{ date: '2027-04-29' }, { date: '2027-05-06' }];

    expect(listStatuses(fileExams, [{}])).toEqual(['new', 'new']);
  });

  it('is not assumed when one row could replace two saved exams', () => {
    expect(listStatuses([{ date: '2027-05-06' }], [{}, { date: '2027-05-04' }])).toEqual(['new']);
  });

  it('is never paired with a past exam', () => {
    expect(listStatuses([{}], [{ date: '2027-01-12' }])).toEqual(['new']);
  });

  it('is never paired by its title alone', () => {
    expect(listStatuses([{ date: '2027-04-29' }], [{ subjectId: 'art' }])).toEqual(['new']);
  });
});
