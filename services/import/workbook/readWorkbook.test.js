import { buildFormattedCell, buildWorkbook } from '../../../test/builders/workbookFiles';
import { listSittings, parseBytes } from '../../../test/parseTimetable';

const HEADER = ['Subject', 'Date', 'Start', 'Duration'];
const JUNE_4_SERIAL = 46542;
const DAYS_FROM_1900_TO_1904 = 1462;
const TWO_SHEETS = {
  May: [HEADER, ['Maths', '2027-05-13']],
  June: [HEADER, ['Art', '2027-06-14']],
};

async function parseExam(cells, options) {
  const { exams } = await parseBytes(buildWorkbook({ Exams: [HEADER, cells] }, options));
  return exams[0];
}

describe.each(['xlsx', 'xls', 'ods'])('an .%s file', (bookType) => {
  it('gives typed dates, times and durations by their values', async () => {
    const cells = [
      'Maths',
      buildFormattedCell(JUNE_4_SERIAL, 'm/d/yy'),
      buildFormattedCell(0.5625, 'h:mm'),
      buildFormattedCell(0.0625, '[h]:mm'),
    ];

    expect(await parseExam(cells, { bookType })).toMatchObject({
      date: '2027-06-04',
      startTime: '13:30',
      durationMin: 90,
    });
  });

  it('gives a merged date to each of its rows', async () => {
    const rows = [HEADER, ['Maths', '2027-05-13'], ['Art']];

    const result = await parseBytes(
      buildWorkbook({ Exams: rows }, { bookType, mergedRanges: ['B2:B3'] }),
    );

    expect(listSittings(result)).toEqual(['Maths 2027-05-13', 'Art 2027-05-13']);
  });
});

it('reads the time in a typed date', async () => {
  const exam = await parseExam(['Maths', buildFormattedCell(JUNE_4_SERIAL + 0.375, 'm/d/yy h:mm')]);

  expect(exam).toMatchObject({ date: '2027-06-04', startTime: '09:00' });
});

it('counts dates from 1904 when the workbook does', async () => {
  const dateCell = buildFormattedCell(JUNE_4_SERIAL - DAYS_FROM_1900_TO_1904, 'd-mmm');

  expect((await parseExam(['Maths', dateCell], { is1904: true })).date).toBe('2027-06-04');
});

it('reads every sheet and names it as the source', async () => {
  const { exams } = await parseBytes(buildWorkbook(TWO_SHEETS));

  expect(exams.map((exam) => exam.source.sheet)).toEqual(['May', 'June']);
});

it('skips a hidden sheet', async () => {
  const result = await parseBytes(buildWorkbook(TWO_SHEETS, { hiddenSheetNames: ['June'] }));

  expect(listSittings(result)).toEqual(['Maths 2027-05-13']);
});

it('takes the date from the name of a sheet', async () => {
  const rows = [
    ['Time', 'Subject'],
    ['09:00', 'Maths'],
  ];

  const result = await parseBytes(buildWorkbook({ '13 May 2027': rows }));

  expect(listSittings(result)).toEqual(['Maths 2027-05-13 09:00']);
});

it('reads every sheet of a workbook that takes several batches', async () => {
  const notes = Array(40).fill('Notes '.repeat(5000));
  const buildSheet = (subject) => [HEADER, [subject, '2027-05-13', '', '', ...notes]];

  const { exams } = await parseBytes(
    buildWorkbook({ A: buildSheet('Art'), B: buildSheet('Law'), C: buildSheet('Maths') }),
  );

  expect(exams.map((exam) => exam.title)).toEqual(['Art', 'Law', 'Maths']);
});
