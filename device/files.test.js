import NativeDocumentPicker from 'expo-document-picker/build/ExpoDocumentPicker';
import { File, Paths } from 'expo-file-system';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';

import { createNativeError } from '../test/integration/fakes/createNativeError';
import { files } from './files';

// The libraries' JavaScript runs unmocked. expo-file-system ships an in-memory native module.
jest.mock('expo-document-picker/build/ExpoDocumentPicker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

function createFile(pathSegments, content = 'Title,Date') {
  const file = new File(...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

describe('pickFile', () => {
  function pickDocument(content) {
    const { uri } = createFile([Paths.cache, 'DocumentPicker', '5f1c.csv'], content);
    // An Android provider may report no size.
    const assets = [{ uri, name: 'exams.csv', size: null, mimeType: 'text/csv' }];
    NativeDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets });
    return files.pickFile();
  }

  it('gives the original name and the size in bytes', async () => {
    expect(await pickDocument('Café')).toMatchObject({ name: 'exams.csv', size: 5 });
  });

  it('reads its text', async () => {
    const file = await pickDocument('Café');

    expect(await file.readText()).toBe('Café');
  });

  it('reads its bytes', async () => {
    const file = await pickDocument(Uint8Array.of(0x25, 0x00, 0xff));

    expect([...(await file.readBytes())]).toEqual([0x25, 0x00, 0xff]);
  });

  it('offers every type of file', async () => {
    await pickDocument();

    expect(NativeDocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ type: ['*/*'] }),
    );
  });

  it('copies the file only on iOS', async () => {
    await pickDocument();

    expect(NativeDocumentPicker.getDocumentAsync).toHaveBeenLastCalledWith(
      expect.objectContaining({ copyToCacheDirectory: Platform.OS === 'ios' }),
    );
  });

  it('resolves to null when cancelled', async () => {
    NativeDocumentPicker.getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  it('resolves to null while the picker is already open', async () => {
    const error = createNativeError('ERR_PICKING_IN_PROGRESS');
    NativeDocumentPicker.getDocumentAsync.mockRejectedValueOnce(error);

    expect(await files.pickFile()).toBeNull();
  });

  it('rejects when the document cannot be read', async () => {
    const error = createNativeError('ERR_FAILED_TO_READ_DOCUMENT');
    NativeDocumentPicker.getDocumentAsync.mockRejectedValueOnce(error);

    await expect(files.pickFile()).rejects.toBe(error);
  });
});

describe('openHandOver', () => {
  it.each([
    ['file:///app/Documents/Inbox/Summer%20exams.csv', 'Summer exams.csv'],
    ['content://documents/document/primary%3ADownload%2Fexams.csv', 'exams.csv'],
    ['content://media/external/downloads/42', null],
    ['content://mail/message_attachment_external/17/0.1', null],
  ])('reads %s under the name %s', async (url, expectedName) => {
    createFile([url]);

    const file = await files.openHandOver(url);

    expect([file.name, await file.readText()]).toEqual([expectedName, 'Title,Date']);
  });
});

describe('shareText', () => {
  it.each([
    ['Study plan.ics', 'Study%20plan.ics', 'text/calendar'],
    ['backup.json', 'backup.json', 'application/json'],
  ])('shares %s from the cache with its type', async (fileName, encodedName, mimeType) => {
    await files.shareText({ fileName, text: '' });

    expect(NativeSharing.shareAsync).toHaveBeenLastCalledWith(
      `${Paths.cache.uri}exports/${encodedName}`,
      expect.objectContaining({ mimeType }),
    );
  });

  it('replaces an earlier file of the same name', async () => {
    await files.shareText({ fileName: 'backup.json', text: 'first' });
    await files.shareText({ fileName: 'backup.json', text: 'second' });

    const [sharedUri] = NativeSharing.shareAsync.mock.lastCall;
    expect(await new File(sharedUri).text()).toBe('second');
  });

  it('resolves while the share sheet is already open', async () => {
    NativeSharing.shareAsync.mockRejectedValueOnce(createNativeError('ERR_SHARING_IN_PROGRESS'));

    await expect(files.shareText({ fileName: 'backup.json', text: '' })).resolves.toBeUndefined();
  });

  it('rejects when sharing fails', async () => {
    const error = createNativeError('ERR_SHARING_FAILED');
    NativeSharing.shareAsync.mockRejectedValueOnce(error);

    await expect(files.shareText({ fileName: 'backup.json', text: '' })).rejects.toBe(error);
  });
});

describe('clearCache', () => {
  it.each([
    ['exports', Paths.cache],
    ['DocumentPicker', Paths.cache],
    ['Print', Paths.cache],
    ['Inbox', Paths.document],
  ])('empties the %s directory', async (directoryName, parentDirectory) => {
    const file = createFile([parentDirectory, directoryName, 'exams.csv']);

    await files.clearCache();

    expect(file.exists).toBe(false);
  });

  it('keeps other cached files', async () => {
    const file = createFile([Paths.cache, 'font.ttf']);

    await files.clearCache();

    expect(file.exists).toBe(true);
  });
});
