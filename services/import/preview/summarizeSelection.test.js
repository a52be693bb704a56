import { buildNumberedExams, buildParsedExam } from '../../../test/builders/import';
import { buildSubject } from '../../../test/builders/records';
import { summarizeSelection } from './summarizeSelection';

function summarizeRows(rowOverrides, savedExamCount = 0) {
  const rows = rowOverrides.map((overrides) => buildParsedExam({ action: 'add', ...overrides }));
  return summarizeSelection(rows, { savedSubjects: [buildSubject()], savedExamCount });
}

it('counts each new subject of the ticked rows once', () => {
  const rows = [
    { subjectName: 'Art' },
    { subjectName: 'Art' },
    { subjectName: 'Law', action: null },
  ];

  expect(summarizeRows(rows).newSubjectCount).toBe(1);
});

it('requires a subject only for ticked rows', () => {
  const rows = [{ subjectName: null }, { subjectName: null, action: null }];

  expect(summarizeRows(rows).rowsWithoutSubject).toMatchObject([{ action: 'add' }]);
});

it.each([
  [49, null],
  [50, { collectionName: 'subjects', count: 51, maxCount: 50 }],
])('checks one saved and %i new subjects against the limit', (newCount, expected) => {
  const rows = buildNumberedExams(newCount, (number) => ({ subjectName: `Module ${number}` }));

  expect(summarizeRows(rows).exceededLimit).toEqual(expected);
});

it.each([
  ['add', { collectionName: 'exams', count: 501, maxCount: 500 }],
  ['update', null],
])('checks the action %s against a full exam collection', (action, expected) => {
  expect(summarizeRows([{ action }], 500).exceededLimit).toEqual(expected);
});
