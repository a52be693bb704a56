import { buildPdf, drawLine, drawText } from '../../../../test/builders/pdfFiles';
import { listSittings, parseBytes } from '../../../../test/parseTimetable';

const COLUMN_POSITIONS = [40, 180, 320, 460];
const HEADER = [60, 'Date', 'Time', 'Subject'];

/** Each of `lines` is its baseline, followed by its texts. A baseline alone is a ruling. */
function drawPage(lines) {
  return lines
    .flatMap(([y, ...texts]) =>
      texts.length > 0
        ? texts.map((text, index) => drawText(text, COLUMN_POSITIONS[index], y))
        : drawLine(30, y, 500, y),
    )
    .join('\n');
}

async function readSittings(...pages) {
  return listSittings(await parseBytes(buildPdf(pages.map(drawPage))));
}

describe('a date that is centred beside its rows', () => {
  const FIRST_DAY = [HEADER, [80, '13 May 2027', '09:00', 'Maths']];
  const SECOND_DAY_SITTINGS = [
    'Art 2027-05-14 11:00',
    'Law 2027-05-14 13:00',
    'Latin 2027-05-14 15:00',
  ];
  const THREE_ROWS = [
    [100, '', '11:00', 'Art'],
    [120, '14 May 2027', '13:00', 'Law'],
    [140, '', '15:00', 'Latin'],
  ];
  const TWO_ROWS = [
    [100, '', '11:00', 'Art'],
    [110, '14 May 2027'],
    [120, '', '13:00', 'Law'],
  ];

  it('applies to all of them when it lies between two', async () => {
    const sittings = await readSittings([...FIRST_DAY, ...TWO_ROWS]);

    expect(sittings.slice(1)).toEqual(SECOND_DAY_SITTINGS.slice(0, 2));
  });

  it('applies to all of them when they start the table', async () => {
    expect(await readSittings([HEADER, ...THREE_ROWS])).toEqual(SECOND_DAY_SITTINGS);
  });

  it('applies to all of them when a ruling separates the days', async () => {
    const sittings = await readSittings([...FIRST_DAY, [87], ...THREE_ROWS]);

    expect(sittings.slice(1)).toEqual(SECOND_DAY_SITTINGS);
  });

  it('does not apply to exams that have no time', async () => {
    const page = [
      [60, 'Date', 'Code', 'Subject'],
      [80, '', 'ART101', 'Art'],
      [100, '14 May 2027', 'LAW101', 'Law'],
      [120, '', 'LAT101', 'Latin'],
    ];

    expect(await readSittings(page)).toEqual(['Law 2027-05-14']);
  });

  it('leaves a row undated that may belong to either day', async () => {
    const page = [HEADER, [80, '13 May 2027', '11:00', 'Maths'], ...THREE_ROWS];

    expect(await readSittings(page)).toEqual(['Maths 2027-05-13 11:00', 'Law 2027-05-14 13:00']);
  });

  it('gives no row the date above its ruling when it is off centre', async () => {
    const page = [...FIRST_DAY, [87], ...THREE_ROWS.slice(0, 2)];

    expect((await readSittings(page)).slice(1)).toEqual(['Law 2027-05-14 13:00']);
  });

  it('leaves the rows of a day undated that a page break splits', async () => {
    const firstPage = [...FIRST_DAY, [87], ...TWO_ROWS, [127], [140, '', '15:00', 'Latin']];
    const secondPage = [
      [60, '17 May 2027', '16:00', 'Music'],
      [80, '', '17:00', 'Drama'],
    ];

    expect((await readSittings(firstPage, secondPage)).slice(3)).toEqual([
      'Music 2027-05-17 16:00',
    ]);
  });
});

describe('a date that starts its rows', () => {
  const EXPECTED_SITTINGS = [
    'Maths 2027-05-13 09:00',
    'Art 2027-05-13 13:00',
    'Law 2027-05-14 09:00',
    'Latin 2027-05-14 13:00',
  ];

  it('is not taken as centred when it is so by chance', async () => {
    const page = [
      HEADER,
      [80, '13 May 2027', '09:00', 'Maths'],
      [100, '', '13:00', 'Art'],
      [120, '14 May 2027', '09:00', 'Law'],
      [140, '', '13:00', 'Latin'],
    ];

    expect(await readSittings(page)).toEqual(EXPECTED_SITTINGS);
  });

  it('may be a heading', async () => {
    const page = [
      HEADER,
      [71, '13 May 2027'],
      [82, '', '09:00', 'Maths'],
      [93, '', '13:00', 'Art'],
      [104, '14 May 2027'],
      [115, '', '09:00', 'Law'],
      [126, '', '13:00', 'Latin'],
    ];

    expect(await readSittings(page)).toEqual(EXPECTED_SITTINGS);
  });

  it('may wrap past its first row', async () => {
    const page = [
      HEADER,
      [80, 'Thursday', '09:00', 'Maths'],
      [91, '13 May 2027', '13:00', 'Art'],
      [102, 'Friday', '09:00', 'Law'],
      [113, '14 May 2027', '13:00', 'Latin'],
    ];

    expect(await readSittings(page)).toEqual(EXPECTED_SITTINGS);
  });

  it('reaches a page whose date column is empty', async () => {
    const firstPage = [HEADER, [80, '13 May 2027', '09:00', 'Maths']];

    const sittings = await readSittings(firstPage, [
      [60, '', '13:00', 'Art'],
      [80, '', '15:00', 'Law'],
    ]);

    expect(sittings[1]).toBe('Art 2027-05-13 13:00');
  });
});

describe('a wrapped title among closely spaced rows', () => {
  const EXPECTED_SITTINGS = [
    'Maths 2027-05-13 09:00',
    'History of the Modern Middle East and of Northern Africa 2027-05-14 09:00',
    'Art 2027-05-17 09:00',
  ];

  function buildPage(dateTexts, timeTexts) {
    const titleTexts = ['History of the Modern', 'Middle East and of', 'Northern Africa'];
    return [
      HEADER,
      [71, '13 May 2027', '09:00', 'Maths'],
      ...titleTexts.map((text, index) => [
        82 + 11 * index,
        dateTexts[index],
        timeTexts[index],
        text,
      ]),
      [115, '17 May 2027', '09:00', 'Art'],
    ];
  }

  it.each([
    ['top', ['14 May 2027', '', ''], ['09:00', '', '']],
    ['middle', ['', '14 May 2027', ''], ['', '09:00', '']],
    ['bottom', ['', '', '14 May 2027'], ['', '', '09:00']],
  ])('stays whole when the other cells are at the %s', async (_, dateTexts, timeTexts) => {
    expect(await readSittings(buildPage(dateTexts, timeTexts))).toEqual(EXPECTED_SITTINGS);
  });

  it('stays whole beside a wrapped range of times', async () => {
    const page = buildPage(['14 May 2027', '', ''], ['09:00 -', '11:00', '']);

    expect(await readSittings(page)).toEqual(EXPECTED_SITTINGS);
  });
});

it('reads a row that is centred on its wrapped range of times', async () => {
  const page = [
    [...HEADER, 'Room'],
    [80, '13 May 2027', '09:00', 'Maths', 'Hall'],
    [100, '', '13:00 -'],
    [106, '', '', 'Art', 'Studio'],
    [112, '', '15:00'],
  ];

  expect(await readSittings(page)).toEqual(['Maths 2027-05-13 09:00', 'Art 2027-05-13 13:00']);
});
