import { screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../utils/times';
import { TODAY, buildExam, buildSubject } from '../../builders/records';
import { buildOrderedSubjects, listNames } from '../../builders/subjects';
import { advanceTime, renderApp } from '../../renderApp';
import { enterText, pressButton } from '../../userActions';

function renderSubjectsTab(exams) {
  return renderApp({ path: '/subjects', data: { subjects: [buildSubject()], exams } });
}

describe('the Subjects tab', () => {
  it('starts empty, with both buttons', async () => {
    await renderApp({ path: '/subjects' });

    expect(screen.getByRole('heading', { name: 'No subjects yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add subject' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import exams' })).toBeOnTheScreen();
  });

  it('does not ask for study times when every exam is over', async () => {
    await renderSubjectsTab([buildExam({ date: '2027-04-01' })]);

    expect(screen.getByText('No exams ahead')).toBeOnTheScreen();
    expect(screen.queryByText('Next, when can you study?')).not.toBeOnTheScreen();
  });

  it('counts down to the next exam', async () => {
    await renderSubjectsTab([
      buildExam({ date: '2027-04-22', startTime: '09:00', location: 'Gym' }),
    ]);

    const name = 'Next exam, Maths Paper 1 in 9 days, Thu 22 Apr · 09:00 · Gym';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('collapses a subject once its last exam ends', async () => {
    await renderSubjectsTab([buildExam({ date: TODAY, startTime: '11:00', durationMin: 61 })]);
    expect(screen.getByRole('button', { name: /^Maths, / })).toBeOnTheScreen();

    await advanceTime(MS_PER_MINUTE);

    expect(screen.queryByRole('button', { name: /^Maths, / })).not.toBeOnTheScreen();
  });

  it('shows finished subjects on request', async () => {
    const subjects = buildOrderedSubjects(['Art', 'Maths']);
    const exams = [buildExam({ date: '2027-04-01' })];
    await renderApp({ path: '/subjects', data: { subjects, exams } });

    await pressButton('Finished, 1 subject');

    expect(screen.getByRole('button', { name: 'Maths, Exams finished' })).toBeOnTheScreen();
  });

  it('moves a subject past a finished one', async () => {
    const subjects = buildOrderedSubjects(['Art', 'Maths', 'French']);
    const exams = [buildExam({ date: '2027-04-01' })];
    const { readCollection } = await renderApp({ path: '/subjects', data: { subjects, exams } });

    await pressButton('Reorder Art');
    await pressButton('Move down');

    expect(listNames(readCollection('subjects'))).toEqual(['Maths', 'French', 'Art']);
  });
});

describe('the list of all exams', () => {
  it('opens from the countdown, in date order', async () => {
    await renderSubjectsTab([
      buildExam({ title: 'Paper 2', date: '2027-05-11' }),
      buildExam({ title: 'Paper 1', date: '2027-04-22' }),
    ]);

    await pressButton(/^Next exam/);

    const [firstRow, secondRow] = screen.getAllByRole('button', { name: /^Maths Paper \d, / });
    expect(firstRow).toHaveAccessibleName(/^Maths Paper 1, Thursday 22 April/);
    expect(secondRow).toHaveAccessibleName(/^Maths Paper 2, Tuesday 11 May/);
  });

  it('stays reachable when every exam has finished', async () => {
    await renderSubjectsTab([buildExam({ date: '2027-04-01' })]);

    await pressButton(/See all exams$/);

    expect(screen.getByRole('heading', { name: 'Finished' })).toBeOnTheScreen();
  });

  it('flags overlapping exams', async () => {
    await renderSubjectsTab([
      buildExam({ title: 'Written', startTime: '09:00', durationMin: 90 }),
      buildExam({ title: 'Oral', startTime: '10:00' }),
    ]);

    await pressButton(/^Next exam/);

    expect(screen.getByText('2 exams overlap')).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: /^Maths Oral, .*Overlaps Maths Written$/ }),
    ).toBeOnTheScreen();
  });

  it('shows an exam’s change on return from its editor', async () => {
    const { getPathname } = await renderSubjectsTab([buildExam()]);
    await pressButton(/^Next exam/);

    await pressButton(/^Maths Paper 1, /);
    await enterText('Title', 'Algebra');
    await pressButton('Save exam');

    expect(getPathname()).toBe('/exams');
    expect(screen.getByRole('button', { name: /^Maths Algebra, / })).toBeOnTheScreen();
  });
});
