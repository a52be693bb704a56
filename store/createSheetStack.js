import { createStore } from 'zustand/vanilla';

// Lets a sheet that the closed one's callback opens join the stack first.
const SUCCESSOR_DELAY_MS = 50;

/** Tracks the mounted sheets in the order of opening. */
export function createSheetStack() {
  const store = createStore(() => ({ sheets: [] }));
  const getSheets = () => store.getState().sheets;
  let closeRequest = null;

  function continueClosing() {
    if (!closeRequest) return;
    const { onClosed, notifiedSheets } = closeRequest;
    const topSheet = getSheets().at(-1);

    if (!topSheet) {
      closeRequest = null;
      onClosed();
    } else if (!notifiedSheets.has(topSheet)) {
      notifiedSheets.add(topSheet);
      topSheet.requestClose();
    }
  }

  return {
    subscribe: store.subscribe,
    hasOpenSheet: () => getSheets().length > 0,
    closeTopSheet: () => getSheets().at(-1)?.requestClose(),

    /** Adds `sheet`, a `{ requestClose }`, and returns the function that removes it. */
    addSheet(sheet) {
      store.setState({ sheets: [...getSheets(), sheet] });

      return function removeSheet() {
        store.setState({ sheets: getSheets().filter((entry) => entry !== sheet) });
        if (closeRequest) setTimeout(continueClosing, SUCCESSOR_DELAY_MS);
      };
    },

    /**
     * Asks each sheet once to close, topmost first, and calls `onClosed` when none is left. A form
     * that the learner keeps open delays it. A later call replaces a waiting one.
     */
    closeSheets(onClosed) {
      closeRequest = { onClosed, notifiedSheets: new Set() };
      continueClosing();
    },
  };
}
