import { act, screen } from '@testing-library/react-native';

import { buildLog, buildSession } from '../../builders/records';
import { pressButton, pressControl, flushUiUpdates } from '../../userActions';
import { renderMathsEditor } from './subjectActions';

async function deleteAndConfirm() {
  await pressButton('Delete subject');
  await pressButton('Delete subject');
}

it('names what is removed with the subject', async () => {
  await renderMathsEditor({ sessions: [buildSession()], logs: [buildLog({ minutes: 30 })] });

  await pressButton('Delete subject');

  expect(
    screen.getByText('Its 1 exam, 1 session and 30 min of logged study will be removed too.'),
  ).toBeOnTheScreen();
});

it('keeps the subject after "Keep it"', async () => {
  const { readCollection } = await renderMathsEditor();

  await pressButton('Delete subject');
  await pressButton('Keep it');

  expect(readCollection('subjects')).toHaveLength(1);
});

it('does not ask about unsaved edits', async () => {
  const { getPathname } = await renderMathsEditor();
  await pressControl('radio', 'High');

  await deleteAndConfirm();

  expect(getPathname()).toBe('/subjects');
});

it('keeps the editor on screen between the deletion and the end of the transition', async () => {
  const { store } = await renderMathsEditor();

  act(() => store.getState().deleteSubject('maths'));
  await flushUiUpdates();

  expect(screen.getByRole('heading', { name: 'Edit subject' })).toBeOnTheScreen();
});
