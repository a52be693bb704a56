import { screen } from '@testing-library/react-native';

import { buildSubject } from '../../builders/records';
import { pickDate, pressButton } from '../../userActions';
import { addExam, renderMathsEditor, renderNewSubject } from './subjectActions';

const RESET_MESSAGE = /The study end date was after the last exam, so it now follows the last exam/;
const LATE_END_ERROR = 'Pick 27 Apr (the last exam) or earlier';
const LATE_START_ERROR = 'Pick 25 Apr (the end date) or earlier';

function renderWindowUntil25April() {
  return renderMathsEditor({ subjects: [buildSubject({ windowEnd: '2027-04-25' })] });
}

async function moveExamTo20April() {
  await pressButton(/^Maths Paper 1, /);
  await pickDate('Date', 'Tuesday 20 April');
  await pressButton('Save exam');
}

it('leaves an unset end unset as exams change', async () => {
  const { readCollection } = await renderMathsEditor();

  await moveExamTo20April();
  await pressButton('Save subject');

  expect(readCollection('subjects')[0].windowEnd).toBeNull();
});

it('refuses an end after the last exam', async () => {
  const { readCollection } = await renderMathsEditor();

  await pickDate('Until', 'Wednesday 28 April');
  await pressButton('Save subject');

  expect(screen.getByText(LATE_END_ERROR)).toBeOnTheScreen();
  expect(readCollection('subjects')[0].windowEnd).toBeNull();
});

it('removes the error of a late end when a later exam is added', async () => {
  await renderMathsEditor();
  await pickDate('Until', 'Wednesday 28 April');

  await addExam('Friday 30 April');

  expect(screen.queryByText(LATE_END_ERROR)).not.toBeOnTheScreen();
});

it('refuses a start after the end as soon as it is picked', async () => {
  await renderWindowUntil25April();

  await pickDate('Study from', 'Monday 26 April');

  expect(screen.getByText(LATE_START_ERROR)).toBeOnTheScreen();
});

it('removes the error of a late start when the end is cleared', async () => {
  await renderWindowUntil25April();
  await pickDate('Study from', 'Monday 26 April');

  await pressButton('Clear Until');

  expect(screen.queryByText(LATE_START_ERROR)).not.toBeOnTheScreen();
});

describe('an end that an exam change leaves too late', () => {
  it('is unset in the form', async () => {
    await renderWindowUntil25April();

    await moveExamTo20April();

    expect(screen.getByRole('button', { name: 'Until, Last exam' })).toBeOnTheScreen();
  });

  it('is reported', async () => {
    await renderWindowUntil25April();

    await moveExamTo20April();

    expect(screen.getByText(RESET_MESSAGE)).toBeOnTheScreen();
  });

  it('does not count as an unsaved change', async () => {
    const { getPathname } = await renderWindowUntil25April();
    await moveExamTo20April();

    await pressButton('Back');

    expect(getPathname()).toBe('/subject/maths');
  });

  it('is reported only once', async () => {
    await renderWindowUntil25April();
    await moveExamTo20April();

    await addExam('Monday 19 April');

    expect(screen.getByText('Maths exam added')).toBeOnTheScreen();
  });

  it('is also unset for an unsaved subject', async () => {
    await renderNewSubject('Art');
    await pickDate('Until', 'Sunday 25 April');

    await addExam('Tuesday 20 April');

    expect(screen.getByRole('button', { name: 'Until, Last exam' })).toBeOnTheScreen();
    expect(screen.getByText(RESET_MESSAGE)).toBeOnTheScreen();
  });
});
