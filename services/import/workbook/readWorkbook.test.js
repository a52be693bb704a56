import {
  buildFormattedCell,
  buildWorkbook,
  editArchiveFile,
} from '../../../test/builders/workbookFiles';
import { listSittings, parseBytes } from '../../../test/parseTimetable';
import { MAX_LINE_COUNT } from '../importLimits';
import { readZippedWorkbook } from './readWorkbook';

const HEADER = ['Subject', 'Date', 'Start', 'Duration'];
const JUNE_4_SERIAL = 46542;
const DAYS_FROM_1900_TO_1904 = 1462;
const SHEET_PATH = 'xl/worksheets/sheet1.xml';
// A row with these cells fills a batch.
const LONG_NOTES = Array(20).fill('Notes '.repeat(5000));
const TWO_SHEETS = {
  May: [HEADER, ['Maths', '2027-05-13']],
  June: [HEADER, ['Art', '2027-06-14']],
};

async function parseExam(cells, options) {
  const { exams } = await parseBytes(buildWorkbook({ Exams: [HEADER, cells] }, options));
  return exams[0];
}

describe.each(['xlsx', 'xls', 'ods'])('an .%s file', (bookType) => {
  it('gives a typed date by its value', async () => {
    const cells = ['Maths', buildFormattedCell(JUNE_4_SERIAL, 'm/d/yy')];

    expect((await parseExam(cells, { bookType })).date).toBe('2027-06-04');
  });

  it('gives a typed time by its value', async () => {
    const cells = ['Maths', '2027-06-04', buildFormattedCell(0.5625, 'h:mm')];

    expect((await parseExam(cells, { bookType })).startTime).toBe('13:30');
  });

  it('gives a typed duration by its value', async () => {
    const cells = ['Maths', '2027-06-04', '13:30', buildFormattedCell(0.0625, '[h]:mm')];

    expect((await parseExam(cells, { bookType })).durationMin).toBe(90);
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

it('reads the first date with a regional built-in format by its value', async () => {
  const rows = [HEADER, ['Maths', buildFormattedCell(JUNE_4_SERIAL, 'm/d/yy')]];
  const bytes = editArchiveFile(buildWorkbook({ Exams: rows }), 'xl/styles.xml', (xml) =>
    xml.replace('numFmtId="14"', 'numFmtId="31"'),
  );

  const result = await parseBytes(bytes, { dateOrder: 'dayFirst' });

  expect(listSittings(result)).toEqual(['Maths 2027-06-04']);
});

it('keeps the column of a cell that has no address and follows an empty cell', async () => {
  const bytes = editArchiveFile(
    buildWorkbook({ Exams: [HEADER, ['Maths', '2027-05-13', null, 90]] }),
    SHEET_PATH,
    (xml) => xml.replace('<c r="D2">', '<c r="C2" s="0"/><c>'),
  );

  const { exams } = await parseBytes(bytes);

  expect(exams).toMatchObject([{ startTime: null, durationMin: 90 }]);
});

it('names the sheet of each exam in its source', async () => {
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

describe('a workbook of several batches', () => {
  const ROWS = [
    HEADER,
    ['Art', '2027-05-13', '', '', ...LONG_NOTES],
    ['Français', '2027-05-14', '', '', ...LONG_NOTES],
    ['Maths', '2027-05-15'],
  ];

  it('gives the rows of every sheet in order', async () => {
    const { exams } = await parseBytes(buildWorkbook({ May: ROWS, June: TWO_SHEETS.June }));

    expect(exams.map((exam) => exam.title)).toEqual(['Art', 'Français', 'Maths', 'Art']);
  });

  it('gives a merged date to a row in the next batch', async () => {
    const result = await parseBytes(buildWorkbook({ May: ROWS }, { mergedRanges: ['B3:B4'] }));

    expect(listSittings(result)[2]).toBe('Maths 2027-05-14');
  });

  it('reports progress within a sheet', async () => {
    const reportProgress = jest.fn();

    await readZippedWorkbook(buildWorkbook({ May: ROWS }), reportProgress);

    expect(reportProgress).toHaveBeenCalledWith({ unit: 'row', completedCount: 2, totalCount: 4 });
  });

  it('is rejected after its first batch when it has too many rows', async () => {
    const rowsXml = Array.from(
      { length: MAX_LINE_COUNT },
      (_, index) => `<row r="${index + 2}"><c><v>1</v></c></row>`,
    ).join('');
    const bytes = editArchiveFile(buildWorkbook({ May: [HEADER] }), SHEET_PATH, (xml) =>
      xml.replace('</sheetData>', `${rowsXml}</sheetData>`),
    );
    const reportProgress = jest.fn();

    const promise = readZippedWorkbook(bytes, reportProgress);

    await expect(promise).rejects.toMatchObject({ causeCode: 'tooManyRows' });
    expect(reportProgress).not.toHaveBeenCalledWith(expect.objectContaining({ unit: 'row' }));
  });
});
