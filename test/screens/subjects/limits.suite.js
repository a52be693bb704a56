import { screen } from '@testing-library/react-native';

import { buildExam } from '../../builders/records';
import { buildExams, buildNumberedSubjects, buildOrderedSubjects } from '../../builders/subjects';
import { renderApp } from '../../renderApp';
import { enterText, pickDate, pressButton } from '../../userActions';
import { addExam, renderMathsEditor, renderNewSubject } from './subjectActions';

const SUBJECT_LIMIT_MESSAGE = 'You can have up to 50 subjects. Delete one to add another.';
const EXAM_LIMIT_MESSAGE = 'You can have up to 500 exams. Delete one to add another.';

describe('with 50 subjects', () => {
  const data = { subjects: buildNumberedSubjects(50) };

  it('explains the limit instead of opening the editor', async () => {
    const { getPathname } = await renderApp({ path: '/subjects', data });

    await pressButton('Add subject');

    expect(screen.getByText(SUBJECT_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(getPathname()).toBe('/subjects');
  });

  it('refuses to save a new subject opened by a link', async () => {
    const { readCollection } = await renderApp({ path: '/subject/new', data });

    await enterText('Name', 'Art');
    await pressButton('Save subject');

    expect(screen.getByText(SUBJECT_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(readCollection('subjects')).toHaveLength(50);
  });
});

describe('with 499 exams', () => {
  const data = {
    subjects: buildOrderedSubjects(['Maths', 'Art']),
    exams: buildExams(499, { subjectId: 'art' }),
  };

  it('refuses a 501st from the subject editor', async () => {
    await renderNewSubject('Music', data);
    await addExam('Thursday 22 April');

    await pressButton('Add exam');

    expect(screen.getByText(EXAM_LIMIT_MESSAGE)).toBeOnTheScreen();
  });

  it('refuses a 501st after "Save and add another"', async () => {
    const { readCollection } = await renderMathsEditor(data);
    await pressButton('Add exam');
    await pickDate('Date', 'Thursday 22 April');
    await pressButton('Save and add another');

    await pickDate('Date', 'Friday 23 April');
    await pressButton('Save exam');

    expect(screen.getByText(EXAM_LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(readCollection('exams')).toHaveLength(500);
  });

  it('still saves an edit to the 500th', async () => {
    const { readCollection } = await renderMathsEditor({
      ...data,
      exams: [buildExam(), ...data.exams],
    });

    await pressButton(/^Maths Paper 1, /);
    await enterText('Title', 'Algebra');
    await pressButton('Save exam');

    expect(readCollection('exams')[0].title).toBe('Algebra');
  });
});
