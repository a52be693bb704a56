import { NOW, TODAY } from '../../../test/builders/records';
import { buildWorkbook } from '../../../test/builders/workbookFiles';
import { decodeFile } from '../decodeFile';
import { decodeText } from '../decodeText';
import { tryReadTimetable } from './importFile';
import { confirmTableRoles, findOpenQuestion } from './questions';

async function findQuestion(content) {
  return findOpenQuestion(await tryReadTimetable(content, { now: NOW }), {}, TODAY);
}

it.each([
  ['a clear table', 'Title,Date,Time\nArt,2027-05-04,09:00'],
  ['a past exam with only a half of the day', 'Title,Date,Time\nArt,2027-01-12,AM'],
])('asks nothing about %s', async (_, text) => {
  expect(await findQuestion(decodeText(text))).toBeNull();
});

it.each([
  ['dateOrder', 'Title,Date\nArt,05/06/2027'],
  ['periodStartTimes', 'Title,Date,Time\nArt,2027-05-04,AM'],
  ['columnRoles', 'Kurssi,Milloin\nAlgebra,2027-05-14\nOptiikka,2027-05-17'],
])('asks for %s', async (name, text) => {
  expect(await findQuestion(decodeText(text))).toMatchObject({ name });
});

describe('a sheet with unknown headers beside a readable one', () => {
  const bytes = buildWorkbook({
    Resits: [
      ['Title', 'Date'],
      ['Art', '2027-05-04'],
    ],
    Kevät: [
      ['Kurssi', 'Milloin'],
      ['Algebra', '2027-05-14'],
      ['Optiikka', '2027-05-17'],
    ],
  });

  it('is the first to be checked', async () => {
    const { table } = await findQuestion(await decodeFile(bytes));

    expect(table.sheet).toBe('Kevät');
  });

  it('is read once its guessed roles are confirmed', async () => {
    const content = await decodeFile(bytes);
    const answers = confirmTableRoles({}, (await findQuestion(content)).table);

    const { timetable } = await tryReadTimetable(content, { ...answers, now: NOW });

    expect(timetable.exams.map((exam) => exam.title)).toEqual(['Art', 'Algebra', 'Optiikka']);
  });
});
