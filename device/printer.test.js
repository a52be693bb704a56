import { File, Paths } from 'expo-file-system';
import NativePrint from 'expo-print/build/ExponentPrint';
import NativeSharing from 'expo-sharing/build/SharingNativeModule';

import { createNativeError } from '../test/integration/fakes/createNativeError';
import { createId } from '../utils/records';
import { printer } from './printer';

// Only the native modules are mocked. Results and error codes follow their Swift and Kotlin source.
jest.mock('expo-print/build/ExponentPrint', () => ({
  print: jest.fn(),
  printToFileAsync: jest.fn(),
}));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const PRINT_DOCUMENT = {
  html: '<p>April</p>',
  fileName: 'study-calendar.pdf',
  page: { width: 842, height: 595, margin: 40, orientation: 'landscape' },
};

/** Both platforms write to a randomly named file in the cache's Print directory. */
async function writeNativePdf({ html }) {
  const file = new File(Paths.cache, 'Print', `${createId()}.pdf`);
  file.create({ intermediates: true });
  file.write(`PDF of ${html}`);
  return { uri: file.uri, numberOfPages: 1 };
}

function rejectNextCall(nativeFunction, code) {
  nativeFunction.mockRejectedValueOnce(createNativeError(code));
}

function getSharedFile() {
  return new File(NativeSharing.shareAsync.mock.lastCall[0]);
}

function getPrintedFile() {
  return new File(NativePrint.print.mock.lastCall[0].uri);
}

beforeEach(() => {
  NativePrint.printToFileAsync.mockImplementation(writeNativePdf);
});

describe.each([
  ['print', getPrintedFile],
  ['sharePdf', getSharedFile],
])('%s', (methodName, getSentFile) => {
  const sendDocument = printer[methodName];

  it("renders at the page's size and margins", async () => {
    await sendDocument(PRINT_DOCUMENT);

    expect(NativePrint.printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({
        width: 842,
        height: 595,
        margins: { top: 40, right: 40, bottom: 40, left: 40 },
      }),
    );
  });

  it("ignores the phone's font size", async () => {
    await sendDocument(PRINT_DOCUMENT);

    expect(NativePrint.printToFileAsync).toHaveBeenCalledWith(
      expect.objectContaining({ textZoom: 100 }),
    );
  });

  it("sends the PDF under the document's file name", async () => {
    await sendDocument(PRINT_DOCUMENT);

    expect(getSentFile().name).toBe('study-calendar.pdf');
  });

  it('replaces an earlier PDF of the same name', async () => {
    await sendDocument(PRINT_DOCUMENT);
    await sendDocument({ ...PRINT_DOCUMENT, html: '<p>May</p>' });

    expect(await getSentFile().text()).toBe('PDF of <p>May</p>');
  });

  it.each([
    ['iOS', 'ERR_PDF_NOT_RENDERED'],
    ['Android', 'ERR_PDF_WRITE'],
  ])('rejects when %s cannot render the PDF', async (_, code) => {
    rejectNextCall(NativePrint.printToFileAsync, code);

    await expect(sendDocument(PRINT_DOCUMENT)).rejects.toMatchObject({ code });
  });
});

describe('the print dialog', () => {
  it("opens in the page's orientation", async () => {
    await printer.print(PRINT_DOCUMENT);

    expect(NativePrint.print).toHaveBeenCalledWith(
      expect.objectContaining({ orientation: 'landscape' }),
    );
  });

  it('can be cancelled without an error', async () => {
    rejectNextCall(NativePrint.print, 'ERR_PRINT_INCOMPLETE');

    await expect(printer.print(PRINT_DOCUMENT)).resolves.toBeUndefined();
  });

  it.each([
    ['the job fails on iOS', 'ERR_PRINTING_JOB_FAILED'],
    ['Android has no print manager', 'ERR_UNEXPECTED_PRINT'],
  ])('rejects when %s', async (_, code) => {
    rejectNextCall(NativePrint.print, code);

    await expect(printer.print(PRINT_DOCUMENT)).rejects.toMatchObject({ code });
  });
});

it('tells the share sheet that the file is a PDF', async () => {
  await printer.sharePdf(PRINT_DOCUMENT);

  expect(NativeSharing.shareAsync).toHaveBeenCalledWith(
    expect.any(String),
    expect.objectContaining({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
  );
});
