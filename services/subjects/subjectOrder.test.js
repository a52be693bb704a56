import { buildSubject } from '../../test/builders/records';
import { buildOrderedSubjects, listNames } from '../../test/builders/subjects';
import { insertByPriority, reindexSubjects, reorderSubjects, upsertSubject } from './subjectOrder';

const SUBJECTS = buildOrderedSubjects([
  { name: 'Maths', priority: 'high' },
  { name: 'Art', priority: 'medium' },
  { name: 'French', priority: 'low' },
]);
const [MATHS, ART, FRENCH] = SUBJECTS;

describe('reindexSubjects', () => {
  it('numbers the subjects from 0', () => {
    expect(reindexSubjects([FRENCH, MATHS])).toMatchObject([{ sortIndex: 0 }, { sortIndex: 1 }]);
  });

  it('keeps the identity of a subject whose index is unchanged', () => {
    expect(reindexSubjects([FRENCH, ART, MATHS])[1]).toBe(ART);
  });
});

describe('insertByPriority', () => {
  it.each([
    ['high', ['Maths', 'Music', 'Art', 'French']],
    ['medium', ['Maths', 'Art', 'Music', 'French']],
    ['low', ['Maths', 'Art', 'French', 'Music']],
  ])('inserts a %s subject after the last of the same priority', (priority, expected) => {
    const subjects = insertByPriority(SUBJECTS, buildSubject({ name: 'Music', priority }));

    expect(listNames(subjects)).toEqual(expected);
  });

  it('inserts first when every other priority is lower', () => {
    expect(listNames(insertByPriority([ART, FRENCH], MATHS))).toEqual(['Maths', 'Art', 'French']);
  });

  it('inserts after a higher priority that was dragged to the end', () => {
    expect(listNames(insertByPriority([FRENCH, MATHS], ART))).toEqual(['French', 'Maths', 'Art']);
  });
});

describe('reorderSubjects', () => {
  it('sets each sortIndex', () => {
    expect(reorderSubjects(SUBJECTS, 'french', 0)).toMatchObject([
      { name: 'French', sortIndex: 0 },
      { name: 'Maths', sortIndex: 1 },
      { name: 'Art', sortIndex: 2 },
    ]);
  });

  it('changes no priority', () => {
    const subjects = reorderSubjects(SUBJECTS, 'french', 0);

    expect(subjects.map(({ priority }) => priority)).toEqual(['low', 'high', 'medium']);
  });

  it('moves a subject down', () => {
    expect(listNames(reorderSubjects(SUBJECTS, 'maths', 1))).toEqual(['Art', 'Maths', 'French']);
  });
});

describe('upsertSubject', () => {
  it('keeps the dragged index of a subject whose priority is unchanged', () => {
    const draggedSubjects = reorderSubjects(SUBJECTS, 'french', 0);

    const subjects = upsertSubject(draggedSubjects, { ...FRENCH, name: 'German' });

    expect(subjects[0]).toMatchObject({ name: 'German', sortIndex: 0 });
  });

  it('does not move a promoted subject down', () => {
    const subjects = upsertSubject([ART, FRENCH, MATHS], { ...ART, priority: 'high' });

    expect(listNames(subjects)).toEqual(['Art', 'French', 'Maths']);
  });

  it('does not move a demoted subject up', () => {
    const subjects = upsertSubject([ART, FRENCH, MATHS], { ...MATHS, priority: 'medium' });

    expect(listNames(subjects)).toEqual(['Art', 'French', 'Maths']);
  });

  it('moves a subject whose priority has changed', () => {
    const subjects = upsertSubject(SUBJECTS, { ...FRENCH, priority: 'high' });

    expect(listNames(subjects)).toEqual(['Maths', 'French', 'Art']);
  });
});
