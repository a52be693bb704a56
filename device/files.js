import * as DocumentPicker from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { EXPORT_DIRECTORY_NAME, prepareExportFile, shareFile } from './exportedFiles';
import { subscribeToHandOver } from './handOver';

// Providers label .ics and .csv files inconsistently, so there is no `type` filter.
const PICKER_OPTIONS = {
  // Android would copy a file of any size on the main thread, and can read it in place instead.
  copyToCacheDirectory: Platform.OS === 'ios',
};

// A content URI may end in an id, such as 42 or 0.1, instead of a file name.
const FILE_EXTENSION_PATTERN = /^\.[a-z][a-z\d]*$/i;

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

function toReadableFile(file, name) {
  return { name, size: file.size, readBytes: () => file.bytes(), readText: () => file.text() };
}

export const files = {
  /** Resolves to `{ name, size, readBytes, readText }`, or to null when the learner cancels. */
  async pickFile() {
    try {
      const { canceled, assets } = await DocumentPicker.getDocumentAsync(PICKER_OPTIONS);
      return canceled ? null : toReadableFile(new File(assets[0].uri), assets[0].name);
    } catch (error) {
      // After a double tap, the first call receives the file.
      if (error.code === 'ERR_PICKING_IN_PROGRESS') return null;
      throw error;
    }
  },

  subscribeToHandOver,

  /** Resolves to a handed-over file, shaped as in `pickFile`. `name` is null when unknown. */
  async openHandOver(url) {
    const file = new File(url);
    return toReadableFile(file, FILE_EXTENSION_PATTERN.test(file.extension) ? file.name : null);
  },

  /** Shares `text` as a file. `fileName` ends in .ics or .json. */
  async shareText({ fileName, text }) {
    const file = prepareExportFile(fileName);
    file.write(text);
    await shareFile(file);
  },

  async clearCache() {
    for (const directory of listCacheDirectories()) {
      if (directory.exists) directory.list().forEach((entry) => entry.delete());
    }
  },
};
