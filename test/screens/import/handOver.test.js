import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { createFakeFiles } from '../../../dev/standIns/createFakeFiles';
import { buildTimetableFile } from '../../builders/import';
import { renderApp } from '../../renderApp';
import { enterText, pressButton, flushUiUpdates } from '../../userActions';
import { queryPreviewRow, togglePreviewRow } from './importActions';

const VIEW_URL = 'content://documents/document/primary%3ADownload%2Fexams.json';
const SEND_URL = 'runup://expo-sharing';
const INBOX_URL = 'file:///app/Documents/Inbox/Summer%20exams.json';
const SECOND_URL = 'content://media/external/downloads/42';

// Expo Router's test library replaces this module.
const expoLinking = jest.requireMock('expo-linking');

function buildFile(titles) {
  return buildTimetableFile(titles.map((title) => ({ title, date: '2027-05-04' })));
}

/** Launches the app as the system does with `launchUrl`. `sendUrl` then reaches the running app. */
async function launchApp(launchUrl, data) {
  const files = createFakeFiles();
  for (const url of [VIEW_URL, SEND_URL, INBOX_URL]) {
    files.filesByUrl.set(url, buildFile(['Art', 'Law']));
  }
  files.filesByUrl.set(SECOND_URL, buildFile(['Drama']));

  // The router asks expo-linking on iOS and React Native on Android.
  jest.spyOn(expoLinking, 'getLinkingURL').mockReturnValue(launchUrl);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const addEventListener = jest.spyOn(expoLinking, 'addEventListener');
  const app = await renderApp({ path: null, files, data });
  await flushUiUpdates();

  async function sendUrl(url) {
    const [, listener] = addEventListener.mock.lastCall;
    await act(() => listener({ url }));
    await flushUiUpdates();
  }

  return { ...app, sendUrl };
}

describe.each([VIEW_URL, SEND_URL, INBOX_URL])('the hand-over %s', (url) => {
  it('opens the preview at a cold start', async () => {
    await launchApp(url);

    expect(queryPreviewRow('Art')).toBeChecked();
  });

  it('opens the preview while the app runs', async () => {
    const { sendUrl } = await launchApp(null);

    await sendUrl(url);

    expect(queryPreviewRow('Art')).toBeChecked();
  });
});

it('goes back to Plan after a cold start', async () => {
  const { getPathname } = await launchApp(VIEW_URL);

  await pressButton('Back');

  expect(getPathname()).toBe('/');
});

it('explains a hand-over whose file cannot be opened', async () => {
  await launchApp('content://mail/attachments/expired');

  expect(screen.getByText('Couldn’t open this file')).toBeOnTheScreen();
});

describe('an import before onboarding is complete', () => {
  const data = { appSettings: { onboardingCompleted: false } };

  it('ends on Subjects after a cold start', async () => {
    await launchApp(VIEW_URL, data);

    await pressButton('Import selected');

    expect(screen.getByRole('tab', { name: 'Subjects' })).toBeSelected();
  });

  it('ends on Subjects when onboarding was open', async () => {
    const { sendUrl } = await launchApp(null, data);
    await sendUrl(VIEW_URL);

    await pressButton('Import selected');

    expect(screen.getByRole('tab', { name: 'Subjects' })).toBeSelected();
  });
});

it('returns to a half-filled form after the import', async () => {
  const { sendUrl } = await launchApp('runup://subject/new');
  await enterText('Name', 'Astronomy');

  await sendUrl(VIEW_URL);
  await pressButton('Import selected');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Astronomy');
});

describe('a second file', () => {
  async function sendFileToEditedPreview() {
    const app = await launchApp(VIEW_URL);
    await togglePreviewRow('Law');
    await app.sendUrl(SECOND_URL);
    return app;
  }

  it('replaces an untouched preview', async () => {
    const { sendUrl } = await launchApp(VIEW_URL);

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
