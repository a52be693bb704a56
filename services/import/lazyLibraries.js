let isRuntimePrepared = false;

/**
 * PDF.js calls `structuredClone(value, null)` for every message. The standard allows that, but
 * Expo's polyfill throws, and the read then never ends.
 */
function allowNullCloneOptions() {
  const cloneValue = globalThis.structuredClone;
  globalThis.structuredClone = (value, options) => cloneValue(value, options ?? undefined);
}

/**
 * PDF.js shortens a buffer with this method for every font. Hermes and Node 20 lack it, and the
 * rest of the page is then dropped without an error.
 */
function addBufferTransfer() {
  // eslint-disable-next-line no-extend-native
  ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(byteLength) {
    return this.slice(0, byteLength);
  };
}

/** Resolves to PDF.js, which is evaluated on the first call. */
export function loadPdfLibrary() {
  if (!isRuntimePrepared) {
    allowNullCloneOptions();
    addBufferTransfer();
    isRuntimePrepared = true;
  }
  return import('unpdf/pdfjs');
}

/** Resolves to SheetJS, which is evaluated on the first call. */
export function loadWorkbookLibrary() {
  return import('@e965/xlsx');
}

/** Resolves to fflate, which is evaluated on the first call. */
export function loadZipLibrary() {
  return import('fflate');
}
