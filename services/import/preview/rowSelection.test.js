import {
  buildNumberedExams,
  buildParsedExam,
  buildPreviewRows,
} from '../../../test/builders/import';
import { buildExam, buildSubject } from '../../../test/builders/records';
import {
  assignSubject,
  copyRowEdits,
  getBulkSelection,
  setRowActions,
  summarizeSelection,
} from './rowSelection';

const SAVED_DATA = { exams: [buildExam()] };

it.each([
  ['new', { title: 'Maths Paper 2' }, 'add'],
  ['duplicate', {}, null],
  ['changed', { date: '2027-04-29' }, null],
  ['postponed', { title: 'Maths Paper 2', notice: 'postponed' }, null],
  ['withdrawn', { title: 'Maths Paper 2', notice: 'withdrawn' }, null],
  ['repeating', { title: 'Maths club', isRepeating: true }, null],
])('sets the initial action of a %s row', (_, fileExam, expectedAction) => {
  expect(buildPreviewRows([fileExam], SAVED_DATA)[0].action).toBe(expectedAction);
});

it('ticks no row of a bulk file', () => {
  const rows = buildPreviewRows(buildNumberedExams(41));

  expect(rows.filter((row) => row.action)).toEqual([]);
});

it('keeps the identity of rows whose action is not set', () => {
  const rows = buildPreviewRows(buildNumberedExams(2));

  expect(setRowActions(rows, [0], null)[1]).toBe(rows[1]);
});

describe('copyRowEdits', () => {
  it('keeps an unticked row unticked', () => {
    const editedRows = setRowActions(buildPreviewRows([{}]), [0], null);

    expect(copyRowEdits(editedRows, buildPreviewRows([{}]))[0].action).toBeNull();
  });

  it('follows a row whose id has shifted', () => {
    const editedRows = setRowActions(buildPreviewRows([{}]), [0], null);
    const insertedExam = { title: 'Art', source: { text: 'Art · 27 April' } };

    const rows = copyRowEdits(editedRows, buildPreviewRows([insertedExam, {}]));

    expect(rows.map((row) => row.action)).toEqual(['add', null]);
  });

  it('follows a row whose title is read from another column', () => {
    const source = { text: 'Maths | Algebra | 27 April', page: null, sheet: null };
    const editedRows = setRowActions(buildPreviewRows([{ title: 'Maths', source }]), [0], null);

    const [row] = copyRowEdits(editedRows, buildPreviewRows([{ title: 'Algebra', source }]));

    expect(row.action).toBeNull();
  });

  it('keeps a subject that the learner chose', () => {
    const choice = { rowIds: [0], name: 'Pure', savedSubjects: [] };
    const editedRows = assignSubject(buildPreviewRows([{}]), choice);

    expect(copyRowEdits(editedRows, buildPreviewRows([{}]))[0].subjectName).toBe('Pure');
  });

  it('takes a newly read subject when the learner chose none', () => {
    const [row] = copyRowEdits(buildPreviewRows([{}]), buildPreviewRows([{ subjectName: 'Pure' }]));

    expect(row.subjectName).toBe('Pure');
  });

  it('adds a row whose saved exam was deleted, instead of updating it', () => {
    const fileExams = [{ date: '2027-04-29' }];
    const editedRows = setRowActions(buildPreviewRows(fileExams, SAVED_DATA), [0], 'update');

    expect(copyRowEdits(editedRows, buildPreviewRows(fileExams))[0].action).toBe('add');
  });
});

describe('getBulkSelection', () => {
  const rows = buildPreviewRows([{}, { title: 'Maths Paper 2' }], SAVED_DATA);

  it('ticks every row but the duplicates', () => {
    const unselectedRows = setRowActions(rows, [0, 1], null);

    expect(getBulkSelection(unselectedRows, 'exams')).toEqual({ rowIds: [1], action: 'add' });
  });

  it('excludes a postponed exam', () => {
    const postponedRows = buildPreviewRows([{ notice: 'postponed' }]);

    expect(getBulkSelection(postponedRows, 'exams').rowIds).toEqual([]);
  });

  it('unticks every row once the new ones are ticked', () => {
    const selectedRows = setRowActions(rows, [0, 1], 'add');

    expect(getBulkSelection(selectedRows, 'exams')).toEqual({ rowIds: [0, 1], action: null });
  });
});

describe('assignSubject', () => {
  function assignFirstRow(fileExams, name) {
    const options = { rowIds: [0], name, savedSubjects: [buildSubject()] };
    return assignSubject(buildPreviewRows(fileExams), options).map((row) => row.subjectName);
  }

  it('changes only the given rows', () => {
    expect(assignFirstRow([{}, {}], 'Mechanics')).toEqual(['Mechanics', 'Maths']);
  });

  it('matches a typed name to a saved subject', () => {
    expect(assignFirstRow([{ subjectName: null }], 'mathematics')).toEqual(['Maths']);
  });

  it('respells a new subject instead of creating it twice', () => {
    const fileExams = [{ subjectName: null }, { subjectName: 'CHEM' }];

    expect(assignFirstRow(fileExams, 'Chemistry')).toEqual(['Chemistry', 'Chemistry']);
  });
});

describe('summarizeSelection', () => {
  function summarizeRows(rowOverrides, savedExamCount = 0) {
    const rows = rowOverrides.map((overrides) => buildParsedExam({ action: 'add', ...overrides }));
    return summarizeSelection(rows, { savedSubjects: [buildSubject()], savedExamCount });
  }

  it('counts a new subject of two rows once', () => {
    expect(summarizeRows([{ subjectName: 'Art' }, { subjectName: 'Art' }]).newSubjectCount).toBe(1);
  });

  it('does not count the new subject of an unticked row', () => {
    expect(summarizeRows([{ subjectName: 'Law', action: null }]).newSubjectCount).toBe(0);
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
});
