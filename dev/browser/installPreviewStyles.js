// Gesture Handler sets `touch-action: none` inline, so a browser would not scroll from the week grid
// or a pager, as a phone does. A phone also draws no focus ring on an input or a sheet's backdrop.
// A covered screen keeps its layout on a phone; with no height, FlashList would mount every row.
const PREVIEW_CSS = `
  [role='img'],
  [data-testid='swipePager'] {
    touch-action: pan-y !important;
  }

  input:focus,
  textarea:focus,
  [aria-hidden='true'] :focus {
    outline: none;
  }

  [aria-hidden='true'][style*='display: none'] {
    display: flex !important;
    visibility: hidden;
  }
`;

/** Overrides the browser defaults that differ from a phone's. */
export function installPreviewStyles() {
  const styleElement = document.createElement('style');
  styleElement.textContent = PREVIEW_CSS;
  document.head.append(styleElement);
}
