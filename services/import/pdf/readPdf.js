import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertLineCount, MAX_PAGE_COUNT } from '../importLimits';
import { loadPdfLibrary } from '../lazyLibraries';
import { createSheet } from '../sheets';
import { joinPages } from './joinPages';
import { readPageContent } from './readPageContent';
import { readPageRows } from './readPageRows';

// Nothing is drawn, so no font is installed and no image is decoded.
const DOCUMENT_OPTIONS = {
  disableFontFace: true,
  useSystemFonts: false,
  isEvalSupported: false,
  maxImageSize: 1,
  verbosity: 0,
};
const CAUSE_CODES_BY_ERROR_NAME = {
  PasswordException: 'passwordProtected',
  InvalidPDFException: 'damagedFile',
  UnknownErrorException: 'damagedFile',
};

function countRows({ ruledRows, unruledRows }) {
  return ruledRows.length + unruledRows.length;
}

async function readPages(pdf, OPS, reportProgress) {
  const totalCount = pdf.numPages;
  if (totalCount > MAX_PAGE_COUNT) throw new ImportError('tooLarge', 'tooManyPages');

  const pages = [];
  while (pages.length < totalCount) {
    await reportProgress({ unit: 'page', completedCount: pages.length, totalCount });
    const page = await pdf.getPage(pages.length + 1);
    pages.push(readPageRows(await readPageContent(page, OPS), pages.at(-1)));
    page.cleanup();
    assertLineCount(sumBy(pages, countRows));
  }
  // A scanner app may add a line of its own to each page.
  if (pages.every((page) => countRows(page) <= 1))
    throw new ImportError('unreadable', 'scannedFile');
  return pages;
}

/** Resolves to one sheet with the rows of every page of the PDF in `bytes`. */
export async function readPdf(bytes, reportProgress) {
  const { getDocument, OPS } = await loadPdfLibrary();
  // PDF.js takes ownership of the buffer, so it gets a copy.
  const loadingTask = getDocument({ ...DOCUMENT_OPTIONS, data: new Uint8Array(bytes) });
  try {
    return createSheet(joinPages(await readPages(await loadingTask.promise, OPS, reportProgress)));
  } catch (error) {
    const causeCode = CAUSE_CODES_BY_ERROR_NAME[error.name];
    throw causeCode ? new ImportError('unreadable', causeCode) : error;
  } finally {
    // A failure to release the document must not replace the result or the error of the read.
    await Promise.allSettled([loadingTask.destroy()]);
  }
}
