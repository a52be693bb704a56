import { act, screen } from '@testing-library/react-native';

import { createFakeFiles } from '../../../dev/standIns/createFakeFiles';
import { buildTimetableFile } from '../../builders/import';
import { renderApp } from '../../renderApp';
import { enterText, getTab, pressButton, flushUiUpdates } from '../../userActions';
import { queryPreviewRow, togglePreviewRow } from './importActions';

const VIEW_URL = 'content://documents/document/primary%3ADownload%2Fexams.json';
const SECOND_URL = 'content://media/external/downloads/42';

function buildFile(titles) {
  return buildTimetableFile(titles.map((title) => ({ title, date: '2027-05-04' })));
}

/** Launches the app with the options of `renderApp`. `sendUrl` hands a file over. */
async function launchApp(options) {
  const files = createFakeFiles();
  files.filesByUrl.set(VIEW_URL, buildFile(['Art', 'Law']));
  files.filesByUrl.set(SECOND_URL, buildFile(['Drama']));
  const app = await renderApp({ files, ...options });

  async function sendUrl(url) {
    act(() => files.emitHandOver(url));
    await flushUiUpdates();
  }

  return { ...app, sendUrl };
}

async function launchWithFile(url, options) {
  const app = await launchApp(options);
  await app.sendUrl(url);
  return app;
}

it('explains a hand-over whose file cannot be opened', async () => {
  await launchWithFile('content://mail/attachments/expired');

  expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
});

it('ends on Subjects when onboarding was open', async () => {
  await launchWithFile(VIEW_URL, { data: { appSettings: { onboardingCompleted: false } } });

  await pressButton('Import selected');

  expect(getTab('Subjects')).toBeSelected();
});

it('returns to a half-filled form after the import', async () => {
  const { sendUrl } = await launchApp({ path: '/subject/new' });
  await enterText('Name', 'Astronomy');

  await sendUrl(VIEW_URL);
  await pressButton('Import selected');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Astronomy');
});

describe('a second file', () => {
  async function sendFileToEditedPreview() {
    const app = await launchWithFile(VIEW_URL);
    await togglePreviewRow('Law');
    await app.sendUrl(SECOND_URL);
    return app;
  }

  it('replaces an untouched preview', async () => {
    const { sendUrl } = await launchWithFile(VIEW_URL);

    await sendUrl(SECOND_URL);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Drama/);
  });

  it('leaves an edited preview as it is', async () => {
    await sendFileToEditedPreview();

    expect(queryPreviewRow('Law')).not.toBeChecked();
  });

  it('replaces an edited preview on request', async () => {
    await sendFileToEditedPreview();

    await pressButton(/^Another file is waiting/);

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Drama/);
  });

  it('opens after the edited preview is imported', async () => {
    const { readCollection } = await sendFileToEditedPreview();

    await pressButton('Import selected');
    await pressButton('Import selected');

    expect(readCollection('exams')).toMatchObject([{ title: 'Art' }, { title: 'Drama' }]);
  });
});
