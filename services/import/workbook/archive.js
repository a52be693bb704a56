import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { MAX_UNPACKED_BYTES } from '../importLimits';
import { loadZipLibrary } from '../lazyLibraries';
import { callLibrary } from './callLibrary';
import { EMPTY_WORKSHEET_XML, splitWorksheet } from './worksheetChunks';

const TEXT_DOCUMENT_MEDIA_TYPE = 'application/vnd.oasis.opendocument.text';
const WORKSHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
// These can be large, and no cell's text depends on them.
const UNUSED_PATH_PATTERN =
  /\b(?:calcChain|customXml|drawings|externalLinks|media|Pictures|pivotCache)\b|sheets\/_rels/;
// Latin-1 keeps every byte as it is, for SheetJS to decode.
const AS_LATIN_1 = true;

async function unzipFiles(bytes, filter) {
  const { unzipSync } = await loadZipLibrary();
  return callLibrary(() => unzipSync(bytes, { filter }));
}

/** Resolves to `{ name, originalSize }` for each file of an archive, and unpacks none. */
async function listEntries(bytes) {
  const entries = [];
  await unzipFiles(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

function assertWorkbookEntries(entries) {
  const hasEntry = (prefix) => entries.some(({ name }) => name.startsWith(prefix));
  if (hasEntry('word/')) throw new ImportError('unreadable', 'wordDocument');
  if (!hasEntry('xl') && !hasEntry('content.xml')) {
    throw new ImportError('unreadable', 'binaryFile');
  }
  if (sumBy(entries, (entry) => entry.originalSize) > MAX_UNPACKED_BYTES) {
    throw new ImportError('tooLarge', 'tooManyUnpackedBytes');
  }
}

function isWorksheet({ name }) {
  return WORKSHEET_PATH_PATTERN.test(name);
}

function isSharedFile(entry) {
  return !isWorksheet(entry) && !UNUSED_PATH_PATTERN.test(entry.name);
}

/**
 * Unpacks the workbook in `bytes`. Resolves to the `chunks` of its .xlsx worksheets, each with its
 * `path`, and to `filesByPath`, in which those worksheets are empty. An .ods file has no chunks.
 */
export async function unpackArchive(bytes, reportProgress) {
  const { strFromU8, strToU8 } = await loadZipLibrary();
  const entries = await listEntries(bytes);
  assertWorkbookEntries(entries);

  const filesByPath = await unzipFiles(bytes, isSharedFile);
  if (filesByPath.mimetype && strFromU8(filesByPath.mimetype) === TEXT_DOCUMENT_MEDIA_TYPE) {
    throw new ImportError('unreadable', 'wordDocument');
  }

  const paths = entries.filter(isWorksheet).map((entry) => entry.name);
  const chunks = [];
  for (const [index, path] of paths.entries()) {
    const { [path]: sheetBytes } = await unzipFiles(bytes, ({ name }) => name === path);
    for (const chunk of splitWorksheet(strFromU8(sheetBytes, AS_LATIN_1))) {
      chunks.push({ ...chunk, path });
      await reportProgress({ unit: 'sheet', completedCount: index, totalCount: paths.length });
    }
    filesByPath[path] = strToU8(EMPTY_WORKSHEET_XML);
  }
  return { filesByPath, chunks };
}

/** Resolves to an uncompressed archive of `filesByPath`, with `chunks` as its worksheets. */
export async function packArchive(filesByPath, chunks) {
  const { strToU8, zipSync } = await loadZipLibrary();
  const worksheets = chunks.map(({ path, xml }) => [path, strToU8(xml, AS_LATIN_1)]);
  return zipSync({ ...filesByPath, ...Object.fromEntries(worksheets) }, { level: 0 });
}
