import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export const EXPORT_DIRECTORY_NAME = 'exports';

// Android reads `mimeType` and iOS reads `UTI`.
const SHARE_OPTIONS_BY_EXTENSION = {
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.ics': { mimeType: 'text/calendar', UTI: 'com.apple.ical.ics' },
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
};

/** Returns a not yet existing File named `fileName` in the cache's export directory. */
export function prepareExportFile(fileName) {
  const exportDirectory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  exportDirectory.create({ idempotent: true });

  const file = new File(exportDirectory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** Opens the system share sheet on `file`. Resolves also when the learner cancels. */
export async function shareFile(file) {
  try {
    await Sharing.shareAsync(file.uri, SHARE_OPTIONS_BY_EXTENSION[file.extension]);
  } catch (error) {
    // After a double tap on Android, the first call's share sheet is already open.
    if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
  }
}
