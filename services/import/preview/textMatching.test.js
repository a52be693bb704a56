import { buildPreviewRows } from '../../../test/builders/import';
import { buildSubject } from '../../../test/builders/records';
import { createSubjectNameResolver, findMatchingIndices, getSubjectKey } from './textMatching';

describe('createSubjectNameResolver', () => {
  function createResolver(...savedNames) {
    const resolveSubjectName = createSubjectNameResolver(
      savedNames.map((name) => buildSubject({ name })),
    );
    return (name) => resolveSubjectName(name, getSubjectKey(name));
  }

  it.each([
    ['BIOLOGY', 'Biology'],
    ['Francais', 'Français'],
    ['Mathematics', 'Maths'],
    ['Math', 'Mathematics'],
    ['Further Mathematics', 'Further Maths'],
    ['Art & Design', 'Art and design'],
    ['English Literature', 'Eng. Lit.'],
    ['Physical Education', 'P.E.'],
  ])('matches %s to the saved subject %s', (name, savedName) => {
    expect(createResolver(savedName)(name)).toBe(savedName);
  });

  it.each([
    ['Further Maths', 'Maths'],
    ['English Literature', 'English'],
    ['English Language', 'English Literature'],
    ['Biochemistry', 'Bio'],
    ['Engineering', 'Eng'],
    ['Art History', 'History'],
    ['Calculus II', 'Calculus I'],
    ['C++', 'C#'],
    ['数学', '化学'],
  ])('keeps %s apart from the saved subject %s', (name, savedName) => {
    expect(createResolver(savedName)(name)).toBe(name);
  });

  it('prefers the saved subject with the same spelling', () => {
    expect(createResolver('Maths', 'Mathematics')('mathematics')).toBe('Mathematics');
  });

  it('gives every spelling of a new subject the first one', () => {
    const resolveSubjectName = createResolver();

    expect(['Maths', 'MATHEMATICS'].map(resolveSubjectName)).toEqual(['Maths', 'Maths']);
  });
});

describe('findMatchingIndices', () => {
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
    expect(findMatchingIndices(ROWS, query)).toEqual(expectedIndices);
  });

  it.each(['PSY2010', 'psy 2010', 'PSY-2010', '2010'])('finds a code typed as %s', (query) => {
    const rows = buildPreviewRows([{ code: 'SOC 1001' }, { code: 'PSY 2010' }]);

    expect(findMatchingIndices(rows, query)).toEqual([1]);
  });

  it('finds a subject by its short form', () => {
    const rows = buildPreviewRows([{ title: 'Pure', subjectName: 'Further Mathematics' }]);

    expect(findMatchingIndices(rows, 'maths')).toEqual([0]);
  });
});
