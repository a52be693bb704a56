// The styles that react-native-web gives a ScrollView with `scrollEnabled={false}`.
function isScrollDisabled(element) {
  const { overflowY, touchAction } = getComputedStyle(element);
  return overflowY === 'hidden' && touchAction === 'none';
}

function preventDisabledScroll(event) {
  const elements = event.composedPath().filter((target) => target instanceof Element);
  if (event.cancelable && elements.some(isScrollDisabled)) event.preventDefault();
}

/**
 * Makes `scrollEnabled={false}` apply to a touch that has already begun, as it does on a phone. A
 * browser reads `touch-action` only at the start of a touch, and would cancel a hold-and-drag.
 */
export function installScrollLock() {
  document.addEventListener('touchmove', preventDisabledScroll, { capture: true, passive: false });
}
