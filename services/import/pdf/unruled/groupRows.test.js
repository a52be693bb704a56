import { buildUnruledPdf } from '../../../../test/builders/pdfFiles';
import { listSittings, parseBytes } from '../../../../test/parseTimetable';

const HEADER = [60, 'Date', 'Time', 'Subject'];

async function readSittings(...pages) {
  return listSittings(await parseBytes(buildUnruledPdf(pages)));
}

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

it('keeps a cell in the row whose first line it overlaps', async () => {
  const page = [
    [...HEADER, 'Room'],
    [80, '13 May 2027', '09:00 -', 'History of the Modern'],
    [85.5, '', '', '', 'Hall'],
    [91, '', '11:00', 'Middle East'],
    [102, '', '13:00 -'],
    [107.5, '14 May 2027', '', 'Art', 'Studio'],
    [113, '', '15:00'],
  ];

  const { exams } = await parseBytes(buildUnruledPdf([page]));

  expect(exams.map((exam) => exam.location)).toEqual(['Hall', 'Studio']);
});
