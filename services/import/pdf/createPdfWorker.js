/** PDF.js empties the two arrays of an operator list's `chunk` after sending it. */
function copyMessage(message) {
  const { chunk } = message;
  if (!chunk?.fnArray) return message;
  return {
    ...message,
    chunk: { ...chunk, fnArray: chunk.fnArray.slice(), argsArray: chunk.argsArray.slice() },
  };
}

function createMessagePort() {
  const listeners = [];
  return {
    addEventListener: (_type, listener) => listeners.push(listener),
    postMessage(message) {
      const event = { data: copyMessage(message) };
      Promise.resolve().then(() => listeners.forEach((listener) => listener(event)));
    },
  };
}

/**
 * Returns a `PDFWorker` that runs on this thread. The one that PDF.js would create passes each
 * message to `structuredClone(message, null)`. Expo's polyfill throws on that call, so the read
 * would never end, and a deep copy of every glyph takes a quarter of the time on Hermes.
 */
export function createPdfWorker(PDFWorker) {
  const port = createMessagePort();
  globalThis.pdfjsWorker.WorkerMessageHandler.initializeFromPort(port);
  return new PDFWorker({ port, verbosity: 0 });
}
