import { buildNumberedExams, buildPreview } from '../../../test/builders/import';
import { TODAY } from '../../../test/builders/records';

it('sorts rows by date', () => {
  const { rows } = buildPreview([{ date: '2027-05-04' }, { date: '2027-04-27' }]);

  expect(rows.map((row) => row.date)).toEqual(['2027-04-27', '2027-05-04']);
});

it('lists only exams before today in pastRows', () => {
  const preview = buildPreview([{ date: '2027-04-12' }, { date: TODAY }]);

  expect(preview).toMatchObject({ pastRows: [{ date: '2027-04-12' }], rows: [{ date: TODAY }] });
});

it.each([
  ['title', 80],
  ['subjectName', 60],
  ['code', 40],
  ['location', 120],
  ['externalRef', 255],
])('truncates %s to %i characters', (field, maxLength) => {
  const { rows } = buildPreview([{ [field]: 'x'.repeat(1000) }]);

  expect(rows[0][field]).toHaveLength(maxLength);
});

it('keeps long externalRefs distinct when they differ only at the end', () => {
  const prefix = 'x'.repeat(1000);

  const { rows } = buildPreview([{ externalRef: `${prefix}1` }, { externalRef: `${prefix}2` }]);

  expect(rows[0].externalRef).not.toBe(rows[1].externalRef);
});

it('truncates the importKey of a long title to 255 characters', () => {
  expect(buildPreview([{ title: 'x'.repeat(1000) }]).rows[0].importKey).toHaveLength(255);
});

describe('sharedWarnings', () => {
  it('has a warning that applies to every row', () => {
    const { sharedWarnings } = buildPreview([{ isYearAssumed: true }, { isYearAssumed: true }]);

    expect(sharedWarnings).toEqual([{ code: 'yearAssumed', value: 2027 }]);
  });

  it('lacks a warning that applies to some rows', () => {
    expect(buildPreview([{ isYearAssumed: true }, {}]).sharedWarnings).toEqual([]);
  });
});

describe('isBulkFile', () => {
  it.each([
    [false, 40],
    [true, 41],
  ])('is %s for %i upcoming rows', (expected, rowCount) => {
    expect(buildPreview(buildNumberedExams(rowCount)).isBulkFile).toBe(expected);
  });

  it.each([
    [false, 3],
    [true, 4],
  ])('is %s for one title on %i dates', (expected, dateCount) => {
    const lessons = buildNumberedExams(dateCount, (day) => ({ date: `2027-05-0${day}` }));

    expect(buildPreview(lessons).isBulkFile).toBe(expected);
  });

  it('is false for "Paper 1" in four subjects', () => {
    const papers = buildNumberedExams(4, (number) => ({
      title: 'Paper 1',
      subjectName: `Subject ${number}`,
      date: `2027-05-0${number}`,
    }));

    expect(buildPreview(papers).isBulkFile).toBe(false);
  });
});
