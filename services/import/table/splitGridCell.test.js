import { splitGridCell } from './splitGridCell';

it.each([
  ['Maths\nArt', ['Maths', 'Art']],
  ['Maths\nPaper 1', ['Maths Paper 1']],
  ['Design and\nTechnology', ['Design and Technology']],
  ['Maths P1 (3hrs) Art P1 (2hrs)', ['Maths P1', 'Art P1']],
  ['MA101/ PH102, CH103', ['MA101', 'PH102', 'CH103']],
  ['MA101 Algebra\nDr. Noether\nBS(CS) (A,B)\nPH102 Optics', ['MA101 Algebra', 'PH102 Optics']],
  ['Latin\nEach paper starts with a reading period.', ['Latin']],
  ['No exams', []],
  ['Bank holiday', []],
  ['Students must bring a pen', []],
])('splits %j into its exams', (text, titles) => {
  expect(splitGridCell(text).map((entry) => entry.title)).toEqual(titles);
});

it('reads the time, length and room of an exam', () => {
  expect(splitGridCell('Maths (2 hours)\n9:30\nRoom 4')).toMatchObject([
    { title: 'Maths', startTime: '9:30', duration: '2 hours', location: 'Room 4' },
  ]);
});
