import { listSittings, parseLines } from '../../../test/parseTimetable';

const HEADER = '<tr><th>Date<th>Time<th>Subject';

function readSittings(...rows) {
  return listSittings(parseLines(['<table>', HEADER, ...rows, '</table>']));
}

it('gives a cell to every row that it spans', () => {
  const sittings = readSittings(
    '<tr><td rowspan="2">13 May 2027<td>09:00<td>Maths',
    '<tr><td>13:00<td>Art',
  );

  expect(sittings).toEqual(['Maths 2027-05-13 09:00', 'Art 2027-05-13 13:00']);
});

it('joins the text around an entity', () => {
  const sittings = readSittings('<tr><td>13&nbsp;May 2027<td>09&#58;00<td>Fran&ccedil;ais');

  expect(sittings).toEqual(['Français 2027-05-13 09:00']);
});

it('joins the text around an inline tag', () => {
  const sittings = readSittings('<tr><td>13<sup>th</sup> May 2027<td>09:00<td><b>M</b>aths');

  expect(sittings).toEqual(['Maths 2027-05-13 09:00']);
});

it('skips a date that is struck out', () => {
  const sittings = readSittings('<tr><td><del>12 May 2027</del> 13 May 2027<td>09:00<td>Maths');

  expect(sittings).toEqual(['Maths 2027-05-13 09:00']);
});

it('takes the date from a heading between tables', () => {
  const buildDay = (date, subject) =>
    `<h2>${date}</h2><table><tr><th>Time<th>Subject<tr><td>09:00<td>${subject}</table>`;

  const result = parseLines([buildDay('13 May 2027', 'Maths'), buildDay('14 May 2027', 'Art')]);

  expect(listSittings(result)).toEqual(['Maths 2027-05-13 09:00', 'Art 2027-05-14 09:00']);
});

it('reads a table inside a layout table', () => {
  const innerTable = `<table>${HEADER}<tr><td>13 May 2027<td>09:00<td>Maths</table>`;

  const result = parseLines([`<table><tr><td>Menu</td><td>${innerTable}</td></tr></table>`]);

  expect(listSittings(result)).toEqual(['Maths 2027-05-13 09:00']);
});

it('does not read a table with unknown headers by the columns of the one above', () => {
  const result = parseLines([
    '<table><tr><th>Exam<th>Date<tr><td>Maths<td>14/05/2027</table>',
    '<table><tr><th>Ders<th>Kayit<tr><td>Fizik<td>20/04/2027</table>',
  ]);

  expect(result.tables.map((table) => table.isRead)).toEqual([true, false]);
});
