import { screen } from '@testing-library/react-native';

import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { buildBackupFile } from '../../builders/backup';
import { MAX_FILE_BYTES } from '../../../services/import/importLimits';
import { buildExam, buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { pressButton } from '../../userActions';
import { queryPreviewRow, renderImport } from './importActions';

const NOTES_FILE = createTextFile('notes.txt', 'Remember to buy pens');
const AMBIGUOUS_FILE = createTextFile('exams.csv', 'Title,Date\nArt,05/06/2027');

it('acceptance check 7: refuses a text file and changes no data', async () => {
  const data = { subjects: [buildSubject()], exams: [buildExam()] };

  const { readCollection } = await renderImport(NOTES_FILE, data);

  expect(screen.getByText("This file isn't an exam timetable")).toBeOnTheScreen();
  expect({ subjects: readCollection('subjects'), exams: readCollection('exams') }).toEqual(data);
});

it('finds no exams in an empty file', async () => {
  await renderImport(createTextFile('exams.ics', ''));

  expect(screen.getByText('No exams found')).toBeOnTheScreen();
});

it('refuses a file above 10 MB without reading it', async () => {
  const file = { name: 'lecture.mp4', size: MAX_FILE_BYTES + 1, readText: jest.fn() };

  await renderImport(file);

  expect(screen.getByText(/^“lecture.mp4” is over 10 MB/)).toBeOnTheScreen();
  expect(file.readText).not.toHaveBeenCalled();
});

it('shows progress while the file is read', async () => {
  await renderImport({ ...NOTES_FILE, readText: () => new Promise(() => {}) });

  expect(screen.getByText('Reading your timetable…')).toBeOnTheScreen();
});

it('opens another file after a bad one', async () => {
  const { services } = await renderImport(NOTES_FILE);
  services.files.fileToPick = createTextFile('exams.csv', 'Title,Date\nArt,2027-05-04');

  await pressButton('Choose another file');

  expect(queryPreviewRow('Art')).toBeChecked();
});

it('stays on Subjects when the picker is cancelled', async () => {
  const { getPathname } = await renderImport(null);

  expect(getPathname()).toBe('/subjects');
});

it('says so when the picker fails', async () => {
  const { services } = await renderApp({ path: '/import' });
  jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('Provider unavailable'));

  await pressButton('Choose a file');

  expect(screen.getByText('Couldn’t open that file, try again')).toBeOnTheScreen();
});

it('logs the error of a failed picker', async () => {
  const { services } = await renderApp({ path: '/import' });
  const error = new Error('Provider unavailable');
  jest.spyOn(services.files, 'pickFile').mockRejectedValue(error);

  await pressButton('Choose a file');

  expect(services.system.loggedErrors).toEqual([error]);
});

it('offers a backup as a restore', async () => {
  const subjects = [buildSubject()];
  const { fileName, text } = buildBackupFile({ subjects });
  const { readCollection } = await renderImport(createTextFile(fileName, text));

  await pressButton('Restore this backup');
  await pressButton('Replace and restore');

  expect(readCollection('subjects')).toEqual(subjects);
});

describe('dates that can be read two ways', () => {
  it.each([
    ['Saturday 5 June, Day, then month', '2027-06-05'],
    ['Thursday 6 May, Month, then day', '2027-05-06'],
  ])('follow the answer %s', async (answer, expectedDate) => {
    const { readCollection } = await renderImport(AMBIGUOUS_FILE);

    await pressButton(answer);
    await pressButton('Import selected');

    expect(readCollection('exams')).toMatchObject([{ date: expectedDate }]);
  });

  it('can be answered again from the preview', async () => {
    await renderImport(AMBIGUOUS_FILE);
    await pressButton(/^Saturday 5 June/);

    await pressButton('Dates are read day first, Change');
    await pressButton(/^Thursday 6 May/);

    expect(queryPreviewRow('Art')).toHaveAccessibleName('Art, Thu 6 May');
  });
});
