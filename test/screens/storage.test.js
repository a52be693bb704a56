import { act, screen } from '@testing-library/react-native';

import { FORMAT_VERSION_KEY, getCollectionKey } from '../../services/storage/storageKeys';
import { buildSubject } from '../builders/records';
import { createStorageWith } from '../createTestServices';
import { renderApp } from '../renderApp';
import { pressButton, flushUiUpdates } from '../userActions';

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

  it('says so and keeps the value', async () => {
    const { store } = await renderFailedWrite();

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(store.getState().appSettings.theme).toBe('dark');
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

  it('opens the recovery screen', async () => {
    await renderUnreadableData();

    expect(screen.getByRole('heading', { name: 'Runup can’t open your data' })).toBeOnTheScreen();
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

    expect(screen.getByRole('tab', { name: 'Plan' })).toBeOnTheScreen();
  });

  it('is shared as raw text', async () => {
    const { services } = await renderUnreadableData();

    await pressButton(/^Share the raw data/);

    expect(JSON.parse(services.files.sharedFiles[0].text)[EXAMS_KEY]).toBe(TRUNCATED_JSON);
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
  storage.values.set(FORMAT_VERSION_KEY, '2');

  await renderApp({ storage });

  expect(screen.getByText('Update Runup to open your data')).toBeOnTheScreen();
});
