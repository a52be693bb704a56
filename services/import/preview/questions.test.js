import { NOW, TODAY } from '../../../test/builders/records';
import { decodeText } from '../decodeText';
import { tryReadTimetable } from './importFile';
import { confirmTableRoles, findOpenQuestion } from './questions';

const TWO_TABLES_HTML = `
  <table><tr><th>Title<th>Date<tr><td>Art<td>2027-05-04</table>
  <table>
    <tr><th>Kurssi<th>Ryhmä<th>Milloin
    <tr><td>Algebra<td>A<td>2027-05-14
    <tr><td>Optiikka<td>B<td>2027-05-17
  </table>`;

function readText(text, answers) {
  return tryReadTimetable(decodeText(text), { ...answers, now: NOW });
}

async function findQuestion(text, answers = {}) {
  return findOpenQuestion(await readText(text, answers), answers, TODAY);
}

it.each([
  ['a clear table', 'Title,Date,Time\nArt,2027-05-04,09:00'],
  ['a past exam with only a half of the day', 'Title,Date,Time\nArt,2027-01-12,AM'],
])('asks nothing about %s', async (_, text) => {
  expect(await findQuestion(text)).toBeNull();
});

it.each([
  ['dateOrder', 'Title,Date\nArt,05/06/2027'],
  ['periodStartTimes', 'Title,Date,Time\nArt,2027-05-04,AM'],
  ['columnRoles', 'Kurssi,Milloin\nAlgebra,2027-05-14\nOptiikka,2027-05-17'],
])('asks for %s', async (name, text) => {
  expect(await findQuestion(text)).toMatchObject({ name });
});

it('opens the column check on the table with unknown headers', async () => {
  const { table } = await findQuestion(TWO_TABLES_HTML);

  expect(table.columns[0].header).toBe('Kurssi');
});

it('reads a table once its guessed roles are confirmed', async () => {
  const { table } = await findQuestion(TWO_TABLES_HTML);

  const { timetable } = await readText(TWO_TABLES_HTML, confirmTableRoles({}, table));

  expect(timetable.exams.map((exam) => exam.title)).toEqual(['Art', 'Algebra', 'Optiikka']);
});
