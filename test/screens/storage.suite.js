import { act, screen } from '@testing-library/react-native';

import { createTextFile } from '../../dev/standIns/createFakeFiles';
import { FORMAT_VERSION_KEY, getCollectionKey } from '../../services/storage/storageKeys';
import { buildSubject } from '../builders/records';
import { createStorageWith } from '../createTestServices';
import { renderApp } from '../renderApp';
import { getTab, pressButton, flushUiUpdates } from '../userActions';

const EXAMS_KEY = getCollectionKey('exams');
const TRUNCATED_JSON = '[{"id":';

describe('a failed write', () => {
  async function renderFailedWrite() {
    const app = await renderApp();
    app.services.storage.failAfterWrites(0);
    act(() => app.store.getState().updateAppSettings({ theme: 'dark' }));
    await flushUiUpdates();
    return app;
  }

  it('is reported', async () => {
    await renderFailedWrite();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('shows no success message beside it', async () => {
    const { store } = await renderFailedWrite();

    act(() => store.getState().showToast('Art saved'));

    expect(screen.queryByText('Art saved')).not.toBeOnTheScreen();
  });

  it('is saved by Retry', async () => {
    const { services, readCollection } = await renderFailedWrite();
    services.storage.allowWrites();

    await pressButton(/Retry$/);

    expect(readCollection('appSettings').theme).toBe('dark');
    expect(screen.queryByText("Couldn't save, try again")).not.toBeOnTheScreen();
  });
});

describe('an unreadable key', () => {
  function renderUnreadableData() {
    const storage = createStorageWith({ subjects: [buildSubject()] });
    storage.values.set(EXAMS_KEY, TRUNCATED_JSON);
    return renderApp({ storage });
  }

  async function openReadableData() {
    await pressButton('Open what can be read');
    await pressButton('Open my data');
  }

  it('opens the recovery screen', async () => {
    await renderUnreadableData();

    expect(screen.getByRole('heading', { name: 'Some data can’t be read' })).toBeOnTheScreen();
  });

  it('is not overwritten by trying again', async () => {
    const { services } = await renderUnreadableData();

    await pressButton('Try again');

    expect(services.storage.values.get(EXAMS_KEY)).toBe(TRUNCATED_JSON);
  });

  it('opens the app once it can be read', async () => {
    const { services } = await renderUnreadableData();
    services.storage.values.set(EXAMS_KEY, '[]');

    await pressButton('Try again');

    expect(getTab('Plan')).toBeOnTheScreen();
  });

  it('is shared as raw text', async () => {
    const { services } = await renderUnreadableData();

    await pressButton(/^Share the raw data/);

    expect(JSON.parse(services.files.sharedFiles[0].text)[EXAMS_KEY]).toBe(TRUNCATED_JSON);
  });

  it('is named before the rest is opened', async () => {
    await renderUnreadableData();

    await pressButton('Open what can be read');

    expect(screen.getByText('Exams that can’t be read')).toBeOnTheScreen();
  });

  it('does not prevent opening the rest', async () => {
    const { store } = await renderUnreadableData();

    await openReadableData();

    expect(store.getState()).toMatchObject({ loadStatus: 'ready', subjects: [buildSubject()] });
  });

  it('is kept under a key of its own when the rest is opened', async () => {
    const { services } = await renderUnreadableData();

    await openReadableData();

    expect(services.storage.values.get('runup.damaged.exams')).toBe(TRUNCATED_JSON);
  });

  it('is left out when the raw-data file is restored', async () => {
    const { services, store } = await renderUnreadableData();
    await pressButton(/^Share the raw data/);
    const [{ fileName, text }] = services.files.sharedFiles;
    services.files.fileToPick = createTextFile(fileName, text);

    await pressButton(/^Restore a backup/);
    await pressButton('Replace and restore');

    expect(store.getState()).toMatchObject({
      loadStatus: 'ready',
      subjects: [buildSubject()],
      exams: [],
    });
  });

  it('is removed by starting afresh', async () => {
    const { services } = await renderUnreadableData();

    await pressButton(/^Start afresh/);
    await pressButton('Delete and start afresh');

    expect(services.storage.values.size).toBe(0);
  });
});

it('asks for an update when the data has a newer format', async () => {
  const storage = createStorageWith();
  storage.values.set(FORMAT_VERSION_KEY, '3');

  await renderApp({ storage });

  expect(screen.getByText('Update Runup to open your data')).toBeOnTheScreen();
});
