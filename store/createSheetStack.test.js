import { createSheetStack } from './createSheetStack';

beforeEach(() => jest.useFakeTimers());

function addSheet(sheetStack, { canClose = true, onClosed } = {}) {
  const requestClose = jest.fn(() => canClose && close());
  const removeSheet = sheetStack.addSheet({ requestClose });

  function close() {
    removeSheet();
    onClosed?.();
  }

  return { requestClose, close };
}

it('calls back at once when no sheet is open', () => {
  const onClosed = jest.fn();

  createSheetStack().closeSheets(onClosed);

  expect(onClosed).toHaveBeenCalledTimes(1);
});

it('closes the topmost sheet first, and calls back last', () => {
  const sheetStack = createSheetStack();
  const events = [];
  addSheet(sheetStack, { onClosed: () => events.push('lower') });
  addSheet(sheetStack, { onClosed: () => events.push('upper') });

  sheetStack.closeSheets(() => events.push('callback'));
  jest.runAllTimers();

  expect(events).toEqual(['upper', 'lower', 'callback']);
});

it('also closes a sheet that a closing one opens', () => {
  const sheetStack = createSheetStack();
  addSheet(sheetStack, { onClosed: () => addSheet(sheetStack) });

  sheetStack.closeSheets(() => {});
  jest.runAllTimers();

  expect(sheetStack.hasOpenSheet()).toBe(false);
});

describe('a form that stays open', () => {
  function requestFormClose() {
    const sheetStack = createSheetStack();
    const form = addSheet(sheetStack, { canClose: false });
    const onClosed = jest.fn();
    sheetStack.closeSheets(onClosed);
    return { sheetStack, form, onClosed };
  }

  it('is not asked again after its discard question closes', () => {
    const { sheetStack, form } = requestFormClose();

    addSheet(sheetStack).close();
    jest.runAllTimers();

    expect(form.requestClose).toHaveBeenCalledTimes(1);
  });

  it('blocks the callback', () => {
    const { onClosed } = requestFormClose();

    jest.runAllTimers();

    expect(onClosed).not.toHaveBeenCalled();
  });

  it('unblocks the callback when it closes', () => {
    const { form, onClosed } = requestFormClose();
    jest.runAllTimers();

    form.close();
    jest.runAllTimers();

    expect(onClosed).toHaveBeenCalledTimes(1);
  });
});
