import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';

import { EXPORT_DIRECTORY_NAME, prepareExportFile, shareFile } from './exportedFiles';

/** Every directory in which the app or a library leaves a copy of the learner's data. */
function listCacheDirectories() {
  return [
    new Directory(Paths.cache, EXPORT_DIRECTORY_NAME),
    new Directory(Paths.cache, 'DocumentPicker'),
    new Directory(Paths.cache, 'Print'),
    // iOS copies a file that is opened with the app to here.
    new Directory(Paths.document, 'Inbox'),
  ];
}

export const files = {
  /** Resolves to `{ name, size, readText }`, or to null when the learner cancels. */
  async pickFile() {
    // Providers label .ics and .csv files inconsistently, so the picker filters by no type.
    const { canceled, assets } = await DocumentPicker.getDocumentAsync();
    if (canceled) return null;

    const [{ uri, name }] = assets;
    const file = new File(uri);
    return { name, size: file.size, readText: () => file.text() };
  },

  /** Shares `text` as a file. `fileName` ends in .ics or .json. */
  async shareText({ fileName, text }) {
    const file = prepareExportFile(fileName);
    file.create();
    file.write(text);
    await shareFile(file);
  },

  async clearCache() {
    for (const directory of listCacheDirectories()) {
      if (directory.exists) directory.list().forEach((entry) => entry.delete());
    }
  },
};
