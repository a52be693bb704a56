import {
  buildAnnotatedPdf,
  buildEncryptedPdf,
  buildPdf,
  buildTablePdf,
  drawText,
  MERGED_CELL,
} from '../../../test/builders/pdfFiles';
import { listSittings, parseBytes } from '../../../test/parseTimetable';
import { loadPdfLibrary } from '../lazyLibraries';

const HEADER = ['Date', 'Time', 'Subject'];
const MATHS_ROW = ['13 May 2027', '09:00', 'Maths'];
const ART_ROW = ['14 May 2027', '13:00', 'Art'];
const EXPECTED_SITTINGS = ['Maths 2027-05-13 09:00', 'Art 2027-05-14 13:00'];
const GRID_ROWS = [
  ['Date', '09:00', '13:00'],
  ['13 May 2027', 'Maths', ''],
  ['14 May 2027', '', 'Art'],
];

async function readSittings(pages, options) {
  return listSittings(await parseBytes(buildTablePdf(pages, options)));
}

describe.each([
  ['with rulings', { isRuled: true }],
  ['without rulings', { isRuled: false }],
])('a table %s', (_, options) => {
  it('continues on a page that has no header', async () => {
    expect(await readSittings([[HEADER, MATHS_ROW], [ART_ROW]], options)).toEqual(
      EXPECTED_SITTINGS,
    );
  });

  it('joins the lines of a wrapped title', async () => {
    const wrappedRow = ['13 May 2027', '09:00', 'History of the Modern\nMiddle East'];

    const sittings = await readSittings([[HEADER, wrappedRow, ART_ROW]], options);

    expect(sittings[0]).toBe('History of the Modern Middle East 2027-05-13 09:00');
  });

  it('joins the lines of a wrapped date', async () => {
    const wrappedRow = ['Thursday 13\nMay 2027', '09:00', 'Maths'];

    expect(await readSittings([[HEADER, wrappedRow, ART_ROW]], options)).toEqual(EXPECTED_SITTINGS);
  });

  it('leaves out the dates of issue and signature', async () => {
    const page = ['2 March 2027', HEADER, MATHS_ROW, ART_ROW, 'Signed 3 March 2027, 10:00'];

    expect(await readSittings([page], options)).toEqual(EXPECTED_SITTINGS);
  });

  it('keeps a date heading past the print date in a footer', async () => {
    const pages = [
      ['Thursday 13 May 2027', ['Time', 'Subject'], ['09:00', 'Maths'], '2 March 2027'],
      [['13:00', 'Art'], '2 March 2027'],
    ];

    expect((await readSittings(pages, options))[1]).toBe('Art 2027-05-13 13:00');
  });

  it('gives the text and the page of each exam', async () => {
    const { exams } = await parseBytes(buildTablePdf([[HEADER, MATHS_ROW], [ART_ROW]], options));

    expect(exams[1].source).toEqual({ text: '14 May 2027 · 13:00 · Art', page: 2, sheet: null });
  });
});

it('gives a merged date to each of its rows', async () => {
  const page = [HEADER, MATHS_ROW, [MERGED_CELL, '14:00', 'Latin'], ART_ROW];

  expect((await readSittings([page]))[1]).toBe('Latin 2027-05-13 14:00');
});

it('does not give the date above to a merged cell whose date is on the next page', async () => {
  const pages = [
    [HEADER, MATHS_ROW, [MERGED_CELL, '14:00', 'Latin'], ['', '09:00', 'Law']],
    [ART_ROW],
  ];

  const { ignoredRows } = await parseBytes(buildTablePdf(pages));

  expect(ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Law' }]);
});

it('gives a date to the next page past a footer that ends in "1/2"', async () => {
  const pages = [
    [HEADER, MATHS_ROW, ['Hill School', '', '1/2']],
    [
      ['', '13:00', 'Art'],
      ['Hill School', '', '2/2'],
    ],
  ];

  expect((await readSittings(pages, { isRuled: false }))[1]).toBe('Art 2027-05-13 13:00');
});

it('does not remove similar exams at the foot of each page as a footer', async () => {
  const pages = [
    [['Time', 'Subject'], '13 May 2027', ['09:00', 'Maths'], ['15:00', 'Latin Paper 1']],
    ['14 May 2027', ['13:00', 'Art'], ['15:00', 'Latin Paper 2']],
  ];

  expect(await readSittings(pages, { isRuled: false })).toContain('Latin Paper 2 2027-05-14 15:00');
});

it('keeps the columns on a page that has one exam between a header and a footer', async () => {
  const buildPage = (rows, pageText) => [
    ['02/03/2027, 10:32', '', 'Exams'],
    ...rows,
    ['Hill School', '', '', pageText],
  ];
  const pages = [buildPage([HEADER, MATHS_ROW], '1/2'), buildPage([['', '13:00', 'Art']], '2/2')];

  expect((await readSittings(pages, { isRuled: false }))[1]).toBe('Art 2027-05-13 13:00');
});

it('reads a grid with rulings', async () => {
  expect(await readSittings([GRID_ROWS])).toEqual(EXPECTED_SITTINGS);
});

it('rejects a grid without rulings', async () => {
  await expect(readSittings([GRID_ROWS], { isRuled: false })).rejects.toMatchObject({
    code: 'unreadable',
  });
});

it('reads a table that is drawn sideways', async () => {
  const operators = [HEADER, MATHS_ROW, ART_ROW].flatMap((cells, rowIndex) =>
    cells.map((text, index) => drawText(text, 100 * (index + 1), 20 * (rowIndex + 1))),
  );

  const result = await parseBytes(buildPdf([`0 1 -1 0 842 0 cm ${operators.join(' ')}`]));

  expect(listSittings(result)).toEqual(EXPECTED_SITTINGS);
});

it('reads a text box in the cell that it covers', async () => {
  const bytes = buildAnnotatedPdf([HEADER, MATHS_ROW, ['14 May 2027', '13:00', '']], 'Art');

  expect(listSittings(await parseBytes(bytes))).toEqual(EXPECTED_SITTINGS);
});

it('reads the lines of a letter', async () => {
  const page = ['Dear parents,', 'Maths is on 13 May at 9am.', 'Art is on 14 May at 1pm.'];

  expect(await readSittings([page])).toEqual(EXPECTED_SITTINGS);
});

describe('the PDF.js document', () => {
  const BYTES = buildTablePdf([[HEADER, MATHS_ROW], [ART_ROW]]);
  let destroySpy;

  beforeEach(async () => {
    // PDF.js does not export the class of a loading task.
    const loadingTask = (await loadPdfLibrary()).getDocument({ data: BYTES.slice(), verbosity: 0 });
    await loadingTask.promise;
    await loadingTask.destroy();
    destroySpy = jest.spyOn(Object.getPrototypeOf(loadingTask), 'destroy');
  });

  afterEach(() => destroySpy.mockRestore());

  it('is destroyed when the read is aborted', async () => {
    const promise = parseBytes(BYTES, { signal: AbortSignal.abort() });

    await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
    await expect(destroySpy.mock.results[0].value).resolves.toBeUndefined();
  });

  it('is destroyed when the file is rejected', async () => {
    await expect(parseBytes(buildEncryptedPdf())).rejects.toMatchObject({ code: 'unreadable' });

    await expect(destroySpy.mock.results[0].value).resolves.toBeUndefined();
  });
});
