import { act, screen } from '@testing-library/react-native';

import { createFakeScreenReader } from '../../dev/standIns/createFakeScreenReader';
import { MS_PER_MINUTE } from '../../utils/times';
import { advanceTime, renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function renderUndoToast(options) {
  const app = await renderApp(options);
  await act(async () => app.store.getState().commitWithUndo({ logs: [] }, 'Entry deleted'));
  return app;
}

it('announces its message', async () => {
  const { services } = await renderUndoToast();

  expect(services.screenReader.announcements).toContain('Entry deleted');
});

it('times out', async () => {
  await renderUndoToast();

  await advanceTime(MS_PER_MINUTE);

  expect(screen.queryByText('Entry deleted')).not.toBeOnTheScreen();
});

it('keeps Undo under a screen reader', async () => {
  await renderUndoToast({ screenReader: createFakeScreenReader({ isEnabled: true }) });

  await advanceTime(MS_PER_MINUTE);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('can be dismissed', async () => {
  await renderUndoToast();

  await pressButton('Dismiss');

  expect(screen.queryByText('Entry deleted')).not.toBeOnTheScreen();
});

it('withdraws Undo when an editor opens', async () => {
  await renderUndoToast({ path: '/subjects' });

  await pressButton('Add subject');

  expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
});
