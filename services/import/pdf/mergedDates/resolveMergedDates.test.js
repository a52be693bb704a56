import { buildUnruledPdf } from '../../../../test/builders/pdfFiles';
import { listSittings, parseBytes } from '../../../../test/parseTimetable';

const HEADER = [60, 'Date', 'Time', 'Subject'];

async function readSittings(...pages) {
  return listSittings(await parseBytes(buildUnruledPdf(pages)));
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

  it('does not apply across a ruling', async () => {
    expect(await readSittings([HEADER, ...THREE_ROWS, [107]])).toEqual(['Law 2027-05-14 13:00']);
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

  it('counts the rows that it leaves undated as ignored', async () => {
    const page = [HEADER, [80, '13 May 2027', '11:00', 'Maths'], ...THREE_ROWS];

    const { ignoredRows } = await parseBytes(buildUnruledPdf([page]));

    expect(ignoredRows).toMatchObject([
      { reasonCode: 'noDate', title: 'Art' },
      { reasonCode: 'noDate', title: 'Latin' },
    ]);
  });

  it('does not give the date above to a row whose first line is joined to the row above', async () => {
    const page = [
      HEADER,
      [72, '', '09:00 -'],
      [77.5, '13 May 2027'],
      [83, '', '10:00', 'Maths'],
      [95, '', '', 'Principles of Electrical and'],
      [106, '', '09:00 -', 'Electronic Engineering for'],
      [117, '', '10:00', 'Scientists'],
      [129, '', '11:00 -'],
      [129.5, '14 May 2027'],
      [140, '', '12:00', 'Law'],
      [152, '', '13:00 -', 'Environmental Systems and'],
      [163, '', '14:00', 'Societies'],
    ];

    const { exams } = await parseBytes(buildUnruledPdf([page]));

    expect(exams.filter((exam) => exam.date === '2027-05-13')).toHaveLength(1);
  });

  it('applies to all of them when the dates wrap to different numbers of lines', async () => {
    const page = [
      HEADER,
      [80, '', '09:00', 'Maths'],
      [84.5, 'Thursday 13 May'],
      [95.5, '2027'],
      [100, '', '13:00', 'Art'],
      [120, 'Friday 14 May 2027', '09:00', 'Law'],
    ];

    expect(await readSittings(page)).toEqual([
      'Maths 2027-05-13 09:00',
      'Art 2027-05-13 13:00',
      'Law 2027-05-14 09:00',
    ]);
  });

  it('is not read as a heading when its column has no header', async () => {
    const page = [
      [80, '', 'Time', 'Subject'],
      ...TWO_ROWS,
      [140, '', '09:00', 'Music'],
      [150, '17 May 2027'],
      [160, '', '13:00', 'Drama'],
    ];

    expect(await readSittings(page)).toContain('Music 2027-05-17 09:00');
  });

  it.each([
    ['a date of birth above the header', [40, 'Name: Jo Bloggs', '', 'DOB: 23/02/2011']],
    ['a label in the date column', [80, 'Week 1']],
    ['a footer', [800, 'Hill School', '', '10:32']],
  ])('applies to all of them on a page with %s', async (_, line) => {
    expect(await readSittings([HEADER, ...THREE_ROWS, line])).toEqual(SECOND_DAY_SITTINGS);
  });

  it('does not give the date of the previous page to a row that may have the next', async () => {
    const secondPage = [[60, '', '10:00', 'Music'], [80, '', '10:30', 'Drama'], ...THREE_ROWS];

    expect(await readSittings(FIRST_DAY, secondPage)).toEqual([
      'Maths 2027-05-13 09:00',
      'Law 2027-05-14 13:00',
    ]);
  });

  it('leaves a row undated whose date is beyond a page break', async () => {
    const firstPage = [...FIRST_DAY, [87], ...TWO_ROWS, [127], [140, '', '15:00', 'Latin']];
    const secondPage = [
      [60, '17 May 2027', '16:00', 'Music'],
      [80, '', '17:00', 'Drama'],
    ];

    expect((await readSittings(firstPage, secondPage)).slice(3)).toEqual([
      'Music 2027-05-17 16:00',
      'Drama 2027-05-17 17:00',
    ]);
  });
});

it('gives a date at the bottom of its rows to those below the same ruling', async () => {
  const page = [
    HEADER,
    [80, '13 May 2027', '09:00', 'Maths'],
    [87],
    [100, '', '11:00', 'Art'],
    [120, '14 May 2027', '13:00', 'Law'],
  ];

  expect((await readSittings(page))[1]).toBe('Art 2027-05-14 11:00');
});

it('gives no row the date above when the date column holds other text', async () => {
  const page = [
    HEADER,
    [80, '13 May 2027', '09:00', 'Maths'],
    [100, '', '11:00', 'Art'],
    [120, 'See your tutor', '13:00', 'Law'],
    [140, '', '15:00', 'Latin'],
  ];

  expect(await readSittings(page)).toEqual(['Maths 2027-05-13 09:00']);
});

it('keeps an exam with a date and no time apart from a closely spaced row', async () => {
  const page = [
    HEADER,
    [71, '13 May 2027', '09:00', 'Maths'],
    [82, '14 May 2027', '', 'Art'],
    [93, '17 May 2027', '09:00', 'Law'],
    [104, '', '13:00', 'Latin'],
  ];

  expect(await readSittings(page)).toContain('Art 2027-05-14');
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

  it('does not pass a heading at the foot of a page', async () => {
    const firstPage = [HEADER, [80, '13 May 2027', '09:00', 'Maths'], [100, '14 May 2027']];

    const sittings = await readSittings(firstPage, [
      HEADER,
      [80, '', '13:00', 'Latin'],
      [100, '', '15:00', 'Art'],
    ]);

    expect(sittings).toEqual(['Maths 2027-05-13 09:00']);
  });

  it('does not pass a ruling that has another date below it', async () => {
    const page = [
      HEADER,
      [80, '12 May 2027', '09:00', 'Music'],
      [100, '13 May 2027', '09:00', 'Maths'],
      [107],
      [120, '', '11:00', 'Art'],
      [140, '14 May 2027', '13:00', 'Law'],
    ];

    const { ignoredRows } = await parseBytes(buildUnruledPdf([page]));

    expect(ignoredRows).toMatchObject([{ title: 'Art' }]);
  });

  it('ends at "TBC"', async () => {
    const page = [
      HEADER,
      [80, '13 May 2027', '09:00', 'Maths'],
      [100, '', '13:00', 'Art'],
      [120, 'TBC', '09:00', 'Law'],
      [140, '', '13:00', 'Latin'],
    ];

    expect(await readSittings(page)).toEqual(EXPECTED_SITTINGS.slice(0, 2));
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
