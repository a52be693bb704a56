import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../utils/times';
import { buildExam, buildSubject } from '../../builders/records';
import { advanceTime, renderApp } from '../../renderApp';
import {
  enterText,
  pickDate,
  pickTime,
  pressButton,
  pressButtonTwice,
  pressControl,
} from '../../userActions';
import { addExam, renderMathsEditor, renderNewSubject } from './subjectActions';

describe('a new exam', () => {
  async function renderExamOn11May() {
    const app = await renderMathsEditor({ exams: [] });
    await pressButton('Add exam');
    await pickDate('Date', 'Tuesday 11 May', { monthCount: 1 });
    return app;
  }

  async function enterDetails() {
    await pickTime('Start time', '13:30');
    await pressControl('radio', '1 h 30 min');
    await enterText('Location (optional)', 'Main hall');
  }

  it('is stored at once for an existing subject', async () => {
    const { readCollection, getPathname } = await renderExamOn11May();

    await enterDetails();
    await pressButton('Save exam');

    expect(getPathname()).toBe('/subject/maths/edit');
    expect(readCollection('exams')).toMatchObject([
      { date: '2027-05-11', startTime: '13:30', durationMin: 90, location: 'Main hall' },
    ]);
  });

  it('passes its time, duration and location to the next', async () => {
    const { readCollection } = await renderExamOn11May();
    await enterDetails();

    await pressButton('Save and add another');
    await pickDate('Date', 'Friday 14 May');
    await pressButton('Save exam');

    expect(readCollection('exams')).toMatchObject([
      { date: '2027-05-11' },
      { date: '2027-05-14', startTime: '13:30', durationMin: 90, location: 'Main hall' },
    ]);
  });

  it('opens the next calendar at its month', async () => {
    await renderExamOn11May();

    await pressButton('Save and add another');
    await pressButton('Date, Choose a date');

    expect(screen.getByRole('heading', { name: 'May 2027' })).toBeOnTheScreen();
  });

  it.each(['Save exam', 'Save and add another'])(
    'is saved once by a double tap on %j',
    async (buttonName) => {
      const { readCollection } = await renderExamOn11May();

      await pressButtonTwice(buttonName);

      expect(readCollection('exams')).toHaveLength(1);
    },
  );

  it('shows each error beside its field', async () => {
    await renderExamOn11May();

    await enterText('Title', '');
    await enterText('Duration (minutes)', '0');
    await enterText('Location (optional)', 'a'.repeat(121));
    await pressButton('Save exam');

    expect(screen.getByHintText(/^Enter a title/)).toHaveAccessibleName('Title');
    expect(screen.getByHintText(/^Enter whole minutes/)).toHaveAccessibleName('Duration (minutes)');
    expect(screen.getByHintText(/^Shorten/)).toHaveAccessibleName('Location (optional)');
  });

  it('asks before its input is discarded', async () => {
    await renderExamOn11May();

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });

  it('is refused when its date has passed since it was picked', async () => {
    const now = new Date(2027, 3, 13, 23, 59);
    await renderApp({ path: '/subject/maths/exam', now, data: { subjects: [buildSubject()] } });
    await pickDate('Date', 'Tuesday 13 April');

    await advanceTime(MS_PER_MINUTE);
    await pressButton('Save exam');

    expect(screen.getByText('Pick today or a later date')).toBeOnTheScreen();
  });
});

describe('a stored exam', () => {
  async function renderExamEditor(exams) {
    const app = await renderMathsEditor({ exams });
    await pressButton(/^Maths Paper 1, /);
    return app;
  }

  it('can be renamed after its date', async () => {
    const exam = buildExam({ date: '2027-04-01' });
    const { readCollection } = await renderExamEditor([exam]);

    await enterText('Title', 'Mock');
    await pressButton('Save exam');

    expect(readCollection('exams')).toEqual([{ ...exam, title: 'Mock' }]);
  });

  it('cannot move to a past date', async () => {
    await renderExamEditor([buildExam()]);

    await pressButton(/^Date, /);

    expect(screen.getByRole('button', { name: 'Monday 12 April' })).toBeDisabled();
  });

  it('warns when its new time overlaps another exam', async () => {
    await renderExamEditor([buildExam(), buildExam({ title: 'Oral', startTime: '09:00' })]);

    await pickTime('Start time', '09:30');

    expect(screen.getByText('Overlaps Maths Oral')).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    const { readCollection, getPathname } = await renderExamEditor([buildExam()]);

    await pressButton('Delete exam');
    await pressButton('Delete exam');

    expect(readCollection('exams')).toEqual([]);
    expect(getPathname()).toBe('/subject/maths/edit');
  });
});

describe('an exam of a new subject', () => {
  async function renderFirstExamEditor() {
    const app = await renderNewSubject('Art');
    await addExam('Thursday 22 April');
    await pressButton(/^Art exam, /);
    return app;
  }

  it('can be edited', async () => {
    const { readCollection } = await renderFirstExamEditor();

    await enterText('Title', 'Portfolio');
    await pressButton('Save exam');
    await pressButton('Save subject');

    expect(readCollection('exams')).toMatchObject([{ title: 'Portfolio' }]);
  });

  it('can be deleted', async () => {
    await renderFirstExamEditor();

    await pressButton('Delete exam');
    await pressButton('Delete exam');

    expect(screen.getByText('Add an exam to get a study plan.')).toBeOnTheScreen();
  });
});
