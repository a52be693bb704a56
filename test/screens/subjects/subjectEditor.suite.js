import { screen } from '@testing-library/react-native';

import { SUBJECT_COLORS } from '../../../theme/colors';
import { buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import {
  enterText,
  pickDate,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../../userActions';
import { addExam, renderMathsEditor, renderNewSubject } from './subjectActions';

describe('a new subject', () => {
  it('needs only its name and six taps to be stored with an exam', async () => {
    const { readCollection } = await renderApp({ path: '/subjects' });

    await pressButton('Add subject');
    await enterText('Name', 'Biology');
    await pressButton('Add exam');
    await pressButton('Date, Choose a date');
    await pressButton('Thursday 22 April');
    await pressButton('Save exam');
    await pressButton('Save subject');

    const [{ id: subjectId }] = readCollection('subjects');
    expect(readCollection('exams')).toMatchObject([
      { subjectId, title: 'Biology exam', date: '2027-04-22', source: 'manual' },
    ]);
  });

  it('survives a restart with its exam', async () => {
    const { restart } = await renderNewSubject(' 🧪 化学 ');
    await addExam('Thursday 22 April');
    await pressButton('Save subject');

    await restart({ path: '/subjects' });

    expect(screen.getByRole('button', { name: '🧪 化学, 1 exam · next 22 Apr' })).toBeOnTheScreen();
  });

  it('takes the next unused colour', async () => {
    await renderNewSubject('Art', { subjects: [buildSubject()] });

    expect(screen.getByRole('radio', { name: 'Green' })).toBeChecked();
  });

  it('is saved once by a double tap', async () => {
    const { readCollection, getPathname } = await renderNewSubject('Art');
    await addExam('Thursday 22 April');

    await pressButtonTwice('Save subject');

    expect(readCollection('subjects')).toHaveLength(1);
    expect(readCollection('exams')).toHaveLength(1);
    expect(getPathname()).toBe('/subjects');
  });

  it('is refused with the name of another subject', async () => {
    const { readCollection } = await renderNewSubject('MATHS', { subjects: [buildSubject()] });

    await pressButton('Save subject');

    expect(screen.getByText('You already have a subject called Maths')).toBeOnTheScreen();
    expect(readCollection('subjects')).toHaveLength(1);
  });

  it('keeps its draft after "Keep editing"', async () => {
    await renderNewSubject('Art');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Art');
  });

  it('is stored by its first exam', async () => {
    const { restart } = await renderNewSubject('Art');
    await addExam('Thursday 22 April');

    await restart({ path: '/subjects' });

    expect(screen.getByRole('button', { name: 'Art, 1 exam · next 22 Apr' })).toBeOnTheScreen();
  });

  it('is left without a question once its first exam has stored it', async () => {
    const { getPathname } = await renderNewSubject('Art ');
    await addExam('Thursday 22 April');

    await pressButton('Back');

    expect(getPathname()).toBe('/subjects');
  });

  it('needs its name before an exam', async () => {
    await renderNewSubject('');

    await pressButton('Add exam');

    expect(screen.getByText('Enter a name for this subject')).toBeOnTheScreen();
  });

  it('starts with the session length that was chosen last', async () => {
    await renderNewSubject('Art');
    await pressControl('radio', '1 h 30 min');
    await pressButton('Save subject');

    await pressButton('Add subject');

    expect(screen.getByRole('radio', { name: '1 h 30 min' })).toBeChecked();
  });
});

describe('an existing subject', () => {
  it('stores every edited field', async () => {
    const { readCollection } = await renderMathsEditor();

    await enterText('Name', 'Algebra');
    await pressControl('radio', 'Teal');
    await pressControl('radio', 'Low');
    await pressButton('Increase Session length');
    await enterText('Target in hours (optional)', '300');
    await pickDate('Study from', 'Thursday 15 April');
    await pickDate('Until', 'Sunday 25 April');
    await pressButton('Save subject');

    expect(readCollection('subjects')).toEqual([
      buildSubject({
        id: 'maths',
        name: 'Algebra',
        colour: SUBJECT_COLORS.find(({ name }) => name === 'teal').light,
        priority: 'low',
        sessionMinutes: 50,
        targetMinutes: 18_000,
        windowStart: '2027-04-15',
        windowEnd: '2027-04-25',
      }),
    ]);
  });

  it('is left without a question after only an exam was stored', async () => {
    const { getPathname } = await renderMathsEditor();
    await addExam('Thursday 22 April');

    await pressButton('Back');

    expect(getPathname()).toBe('/subject/maths');
  });

  it('keeps an unsaved edit, and asks about it, after an exam was stored', async () => {
    await renderMathsEditor();
    await enterText('Name', 'Algebra');
    await addExam('Thursday 22 April');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Algebra');
  });

  it('stores an edit made after an exam was stored', async () => {
    const { readCollection } = await renderMathsEditor();
    await addExam('Thursday 22 April');

    await enterText('Name', 'Algebra');
    await pressButton('Save subject');

    expect(readCollection('subjects')[0].name).toBe('Algebra');
  });
});

it.each(['/subject/unknown', '/subject/maths/exam?examId=unknown'])(
  'shows the not-found screen at %s',
  async (path) => {
    await renderApp({ path, data: { subjects: [buildSubject()] } });

    expect(screen.getByRole('heading', { name: 'This page isn’t here' })).toBeOnTheScreen();
  },
);
