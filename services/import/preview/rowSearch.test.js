import { buildPreviewRows } from '../../../test/builders/import';
import { createSearchIndex, findMatchingIndices } from './rowSearch';

const ROWS = buildPreviewRows([
  { title: 'ECO-101 Économie', subjectName: 'Economics', location: 'Main hall' },
  { title: 'Listening', subjectName: 'French', location: 'Sports hall' },
]);

it.each([
  ['', [0, 1]],
  ['ECONOMIE', [0]],
  ['eco 101', [0]],
  ['hall fren', [1]],
  ['biology', []],
])('finds the rows that match "%s"', (query, expectedIndices) => {
  expect(findMatchingIndices(createSearchIndex(ROWS), query)).toEqual(expectedIndices);
});

it('finds a subject by its short form', () => {
  const rows = buildPreviewRows([{ title: 'Pure', subjectName: 'Further Mathematics' }]);

  expect(findMatchingIndices(createSearchIndex(rows), 'maths')).toEqual([0]);
});
