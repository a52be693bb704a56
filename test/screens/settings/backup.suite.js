import { screen } from '@testing-library/react-native';

import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { createMemoryStorage } from '../../../dev/standIns/createMemoryStorage';
import { MAX_BACKUP_BYTES } from '../../../services/backup/backupFormat';
import { buildBackupFile } from '../../builders/backup';
import { COLLECTION_NAMES } from '../../../services/storage/schemas';
import * as builders from '../../builders/records';
import { createStorageWith } from '../../createTestServices';
import { renderApp } from '../../renderApp';
import { getTab, getTopLayer, openTab, pressButton } from '../../userActions';

const BACKUP_DATA = builders.buildAppData({
  subjects: [builders.buildSubject()],
  exams: [builders.buildExam(), builders.buildExam({ title: 'Maths Paper 2' })],
  availabilitySlots: builders.buildWeekdaySlots(),
  availabilityExceptions: [builders.buildException('2027-04-16')],
  availabilityOverrides: [builders.buildOverride()],
  sessions: [builders.buildSession({ date: '2027-04-14' })],
  logs: [builders.buildLog()],
  timer: builders.buildTimer({ resumedAt: null }),
  planSettings: { breakMin: 5 },
  appSettings: { remindersOn: true, theme: 'dark' },
});
const BACKUP_TEXT = buildBackupFile(BACKUP_DATA).text;
const CURRENT_SUBJECTS = [builders.buildSubject({ name: 'Art' })];

function renderBackupScreen() {
  return renderApp({ path: '/backup', data: { subjects: CURRENT_SUBJECTS } });
}

function pickBackup(services, text, fileOverrides) {
  services.files.fileToPick = { ...createTextFile('backup.json', text), ...fileOverrides };
  return pressButton(/^Restore a backup/);
}

it('gives back equal data after a backup, Delete all data and a restore', async () => {
  const { services, readCollection } = await renderApp({ path: '/settings', data: BACKUP_DATA });
  const expectedCollections = COLLECTION_NAMES.map(readCollection);
  await pressButton('Backup and restore');
  await pressButton('Share a backup');
  const [{ text }] = services.files.sharedFiles;

  await pressButton('Back');
  await pressButton('Delete all data');
  await pressButton('Delete everything');
  await pressButton('Skip');

  await openTab('Settings');
  await pressButton('Backup and restore');
  await pickBackup(services, text);
  await pressButton('Replace and restore');

  expect(COLLECTION_NAMES.map(readCollection)).toEqual(expectedCollections);
});

it('shows what a backup holds', async () => {
  const { services } = await renderBackupScreen();

  await pickBackup(services, BACKUP_TEXT);

  expect(getTopLayer().getByText('Made on Tue 13 Apr 2027 at 12:00')).toBeOnTheScreen();
  expect(getTopLayer().getByLabelText('2 exams')).toBeOnTheScreen();
});

it('opens the plan after a restore', async () => {
  const { services, getPathname } = await renderApp({ path: '/settings' });
  await pressButton('Backup and restore');
  await pickBackup(services, BACKUP_TEXT);

  await pressButton('Replace and restore');

  expect(getPathname()).toBe('/');
  expect(screen.getByText('Backup restored')).toBeOnTheScreen();
});

it('changes nothing when the restore is cancelled', async () => {
  const { services, readCollection } = await renderBackupScreen();
  await pickBackup(services, BACKUP_TEXT);

  await pressButton('Cancel');

  expect(readCollection('subjects')).toEqual(CURRENT_SUBJECTS);
});

it.each([
  ['This file isn’t a Runup backup', 'Shopping list'],
  ['This backup is damaged', BACKUP_TEXT.slice(0, -20)],
  [
    'Update Runup to restore this backup',
    BACKUP_TEXT.replace('"formatVersion":2', '"formatVersion":3'),
  ],
])('says "%s" and changes nothing', async (expectedTitle, text) => {
  const { services, readCollection } = await renderBackupScreen();

  await pickBackup(services, text);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  expect(readCollection('subjects')).toEqual(CURRENT_SUBJECTS);
});

it('rejects an oversized file without reading it', async () => {
  const { services } = await renderBackupScreen();
  const readText = jest.fn();

  await pickBackup(services, '', { size: MAX_BACKUP_BYTES + 1, readText });

  expect(screen.getByText('This file isn’t a Runup backup')).toBeOnTheScreen();
  expect(readText).not.toHaveBeenCalled();
});

it('reports a file that cannot be read', async () => {
  const { services } = await renderBackupScreen();

  await pickBackup(services, '', { readText: () => Promise.reject(new Error('Read failed')) });

  expect(screen.getByText('Couldn’t open the file, try again')).toBeOnTheScreen();
});

it('reports a failed restore and keeps the data', async () => {
  const { services, readCollection } = await renderBackupScreen();
  await pickBackup(services, BACKUP_TEXT);
  services.storage.failAfterWrites(0);

  await pressButton('Replace and restore');

  expect(screen.getByText(/^Couldn’t restore the backup/)).toBeOnTheScreen();
  expect(readCollection('subjects')).toEqual(CURRENT_SUBJECTS);
});

it('reports a failed share', async () => {
  const { services } = await renderBackupScreen();
  jest.spyOn(services.files, 'shareText').mockRejectedValue(new Error('Share failed'));

  await pressButton('Share a backup');

  expect(screen.getByText('Couldn’t share the backup, try again')).toBeOnTheScreen();
});

it('restores from the recovery screen', async () => {
  const { services, readCollection } = await renderApp({
    storage: createStorageWith({ exams: 7 }),
  });

  await pickBackup(services, BACKUP_TEXT);
  await pressButton('Replace and restore');

  expect(getTab('Plan')).toBeSelected();
  expect(readCollection('exams')).toEqual(BACKUP_DATA.exams);
});

it('restores from the last page of onboarding', async () => {
  const { services, readCollection } = await renderApp({ storage: createMemoryStorage() });
  await pressButton('Next');
  await pressButton('Next');

  await pickBackup(services, BACKUP_TEXT);
  await pressButton('Replace and restore');

  expect(getTab('Plan')).toBeSelected();
  expect(readCollection('exams')).toEqual(BACKUP_DATA.exams);
});
