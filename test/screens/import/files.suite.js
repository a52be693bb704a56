import { screen } from '@testing-library/react-native';

import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { buildBackupFile } from '../../builders/backup';
import { buildSubject } from '../../builders/records';
import { renderApp } from '../../renderApp';
import { enterText, flushUiUpdates, pickTime, pressButton, pressControl } from '../../userActions';
import { queryPreviewRow, renderImport, togglePreviewRow } from './importActions';

const NOTES_FILE = createTextFile('notes.txt', 'Remember to buy pens');
const AMBIGUOUS_FILE = createTextFile('exams.csv', 'Title,Date\nArt,05/06/2027');

it('shows progress while the file is read', async () => {
  await renderImport({ ...NOTES_FILE, readBytes: () => new Promise(() => {}) });

  expect(screen.getByText('Reading your timetable…')).toBeOnTheScreen();
});

it('opens another file after a bad one', async () => {
  const { services } = await renderImport(NOTES_FILE);
  services.files.fileToPick = createTextFile('exams.csv', 'Title,Date\nArt,2027-05-04');

  await pressButton('Choose another file');

  expect(queryPreviewRow('Art')).toBeChecked();
});

it('stays on the start screen when the picker is cancelled', async () => {
  await renderImport(null);

  expect(screen.getByText('Bring in your timetable')).toBeOnTheScreen();
});

it('ignores a file whose read ends after Cancel', async () => {
  let finishRead;
  const readBytes = () => new Promise((resolve) => (finishRead = resolve));
  await renderImport({ ...AMBIGUOUS_FILE, readBytes });

  await pressButton('Cancel');
  finishRead(await AMBIGUOUS_FILE.readBytes());
  await flushUiUpdates();

  expect(screen.getByText('Bring in your timetable')).toBeOnTheScreen();
});

describe('a picker failure', () => {
  const error = new Error('Provider unavailable');

  async function renderPickerFailure() {
    const { services } = await renderApp({ path: '/import' });
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(error);
    await pressButton(/^Choose a file/);
    return services;
  }

  it('is reported', async () => {
    await renderPickerFailure();

    expect(screen.getByText('Couldn’t open that file, try again')).toBeOnTheScreen();
  });

  it('is logged', async () => {
    const { system } = await renderPickerFailure();

    expect(system.loggedErrors).toEqual([error]);
  });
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

  it('keep their answer when the reopened question is left', async () => {
    await renderImport(AMBIGUOUS_FILE);
    await pressButton(/^Saturday 5 June/);
    await pressButton('Dates are read day first, Change');

    await pressButton('Back');

    expect(queryPreviewRow('Art')).toHaveAccessibleName('Art, Sat 5 Jun');
  });

  it('can be answered again from the preview', async () => {
    await renderImport(AMBIGUOUS_FILE);
    await pressButton(/^Saturday 5 June/);

    await pressButton('Dates are read day first, Change');
    await pressButton(/^Thursday 6 May/);

    expect(queryPreviewRow('Art')).toHaveAccessibleName('Art, Thu 6 May');
  });
});

it('keeps the selection when a question is answered again', async () => {
  await renderImport(AMBIGUOUS_FILE);
  await pressButton(/^Saturday 5 June/);
  await togglePreviewRow('Art');

  await pressButton('Dates are read day first, Change');
  await pressButton(/^Thursday 6 May/);

  expect(queryPreviewRow('Art')).not.toBeChecked();
});

describe('pasted text', () => {
  const EMAIL_TEXT = 'Your Biology exam is on 14 May 2027 at 9:00.';

  async function pasteText(text) {
    await renderApp({ path: '/import' });
    await pressButton(/^Paste text/);
    await enterText('A copied table, or one exam a line', text);
  }

  it('opens in the preview', async () => {
    await pasteText(EMAIL_TEXT);

    await pressButton('Find exams');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Biology.*Fri 14 May · 09:00/);
  });

  it.each([
    ['an exam', EMAIL_TEXT],
    ['no exams', 'Remember to buy pens'],
  ])('can be edited after it gave %s', async (_, text) => {
    await pasteText(text);
    await pressButton('Find exams');

    await pressButton('Edit the text');

    expect(screen.getByDisplayValue(text)).toBeOnTheScreen();
  });

  it('is not left without a question', async () => {
    await pasteText(EMAIL_TEXT);

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('goes back to the start screen while it is empty', async () => {
    await pasteText('');

    await pressButton('Back');

    expect(screen.getByText('Bring in your timetable')).toBeOnTheScreen();
  });
});

describe('"Check the columns"', () => {
  const KNOWN_FILE = createTextFile('exams.csv', 'Title,Date,Where to go\nArt,2027-05-04,Studio');

  it('comes before the preview when the headers are unknown', async () => {
    const text = 'Kurssi,Milloin\nAlgebra,2027-05-14\nOptiikka,2027-05-17';
    await renderImport(createTextFile('exams.csv', text));

    await pressButton('Show 2 exams');

    expect(queryPreviewRow('Optiikka')).toBeChecked();
  });

  it('applies a role that is chosen from the preview', async () => {
    await renderImport(KNOWN_FILE);
    await pressButton('Check the columns');

    await pressButton(/^Where to go/);
    await pressControl('radio', 'Code');
    await pressButton('Show 1 exam');

    expect(queryPreviewRow('Art')).toHaveAccessibleName('Art, Studio · Tue 4 May');
  });

  it('needs a date column', async () => {
    await renderImport(KNOWN_FILE);
    await pressButton('Check the columns');

    await pressButton(/^Date, Date/);
    await pressControl('radio', 'Not used');

    expect(screen.getByText('Choose the column that holds the date')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  it('asks before a changed role is discarded', async () => {
    await renderImport(KNOWN_FILE);
    await pressButton('Check the columns');
    await pressButton(/^Where to go/);
    await pressControl('radio', 'Code');

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('goes back to the preview that opened it', async () => {
    await renderImport(KNOWN_FILE);
    await pressButton('Check the columns');

    await pressButton('Back');

    expect(queryPreviewRow('Art')).toBeChecked();
  });
});

it('asks once for the start times of morning and afternoon exams', async () => {
  const text = 'Title,Date,Time\nArt,2027-05-04,AM\nLaw,2027-05-05,Afternoon\nPE,2027-05-06,AM';
  const { readCollection } = await renderImport(createTextFile('exams.csv', text));

  await pickTime('Morning exams', '08:45');
  await pressButton('Use these times');
  await pressButton('Import selected');

  expect(readCollection('exams').map((exam) => exam.startTime)).toEqual([
    '08:45',
    '13:30',
    '08:45',
  ]);
});
