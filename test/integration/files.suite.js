import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import { buildSubject } from '../builders/records';
import { queryPreviewRow } from '../screens/import/importActions';
import { pressButton, pressControl } from '../userActions';
import { pickerState } from './fakes/documentPicker';
import { emitHandOver, setLaunchHandOver } from './fakes/linking';
import { allowLoggedError, launchApp, runSystemEvent, waitForTransitions } from './launchApp';

const HAND_OVER_ACTIONS = Platform.select({ android: ['view', 'send'], ios: ['view'] });
const URL_PREFIX = Platform.select({
  android: 'content://documents/document/primary%3ADownload%2F',
  ios: 'file:///app/Documents/Inbox/Summer%20',
});

/** Writes a timetable whose one exam is `title`, and returns its URL. */
function createTimetableFile(title) {
  const url = `${URL_PREFIX}${title}.csv`;
  const file = new File(url);
  file.create({ intermediates: true, overwrite: true });
  file.write(`Title,Date\n${title},2027-05-04`);
  return url;
}

describe.each(HAND_OVER_ACTIONS)('a hand-over by %s', (action) => {
  const createHandOver = (title) => ({ action, url: createTimetableFile(title) });

  it('opens the preview at a cold start', async () => {
    setLaunchHandOver(createHandOver('Art'));

    await launchApp();

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('goes back to Plan after a cold start', async () => {
    setLaunchHandOver(createHandOver('Art'));
    const { getPathname } = await launchApp();

    await pressButton('Back');

    expect(getPathname()).toBe('/');
  });

  it('opens the preview while the app runs', async () => {
    await launchApp();

    await runSystemEvent(() => emitHandOver(createHandOver('Art')));

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('opens a file that arrives after a kill, before JavaScript is ready', async () => {
    emitHandOver(createHandOver('Art'));

    await launchApp();

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('prefers a file sent after a kill to the one that first created the activity', async () => {
    setLaunchHandOver({ action: 'view', url: createTimetableFile('Law') });
    emitHandOver(createHandOver('Art'));

    await launchApp();

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('is not opened again when JavaScript restarts', async () => {
    setLaunchHandOver(createHandOver('Art'));
    await launchApp();
    screen.unmount();

    const { getPathname } = await launchApp();

    expect(getPathname()).toBe('/');
  });
});

describe('a hand-over above a changed form in a sheet', () => {
  async function sendFileToChangedForm() {
    const app = await launchApp({ path: '/history', data: { subjects: [buildSubject()] } });
    await pressButton('Add study time');
    await pressControl('radio', '30 min');
    await pressButton(/^Date, /);
    await runSystemEvent(() => emitHandOver({ action: 'view', url: createTimetableFile('Art') }));
    return app;
  }

  it('opens once the changes are discarded', async () => {
    await sendFileToChangedForm();

    await pressButton('Discard changes');
    await waitForTransitions();

    expect(screen.queryByTestId('modal', { includeHiddenElements: true })).toBeNull();
    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('waits while the learner keeps editing', async () => {
    const { getPathname } = await sendFileToChangedForm();

    await pressButton('Keep editing');
    await waitForTransitions();

    expect(getPathname()).toBe('/history');
  });

  it('opens once the form is saved', async () => {
    await sendFileToChangedForm();
    await pressButton('Keep editing');

    await pressButton('Save study time');
    await waitForTransitions();

    expect(queryPreviewRow('Art')).toBeChecked();
  });
});

describe('the document picker', () => {
  async function openPicker() {
    await launchApp({ path: '/import' });
    await pressButton(/^Choose a file/);
  }

  it('opens the preview of the picked file', async () => {
    await openPicker();

    const asset = { uri: createTimetableFile('Art'), name: 'exams.csv' };
    await runSystemEvent(() => pickerState.dialog.pickFile(asset));

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('can be opened again after a cancellation', async () => {
    await openPicker();
    await runSystemEvent(pickerState.dialog.cancel);

    await pressButton(/^Choose a file/);

    expect(pickerState.dialog).not.toBeNull();
  });

  it('reports a failure', async () => {
    allowLoggedError();
    await openPicker();

    await runSystemEvent(pickerState.dialog.fail);

    expect(screen.getByText(/^Couldn’t open/)).toBeOnTheScreen();
  });
});
