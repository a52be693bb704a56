import { THEMES } from '../../theme/themes';
import { memoize } from '../../utils/memoize';
import { html } from './html';

// Marks are strokes, not backgrounds or glyphs, so they print with any settings and fonts.

export const FLAG_ICON = html`<svg viewBox="0 0 12 12">
  <path d="M2 11V1.5h8L8 4.25 10 7H2" fill="currentColor" />
</svg>`;

export const TICK_ICON = html`<svg viewBox="0 0 12 12"><path d="m2 6.5 3 3 5-7" /></svg>`;

const getColorStyle = memoize(
  (colour) => html`--color:${colour};--tint:${THEMES.light.getSubjectTint(colour)}`,
);

/** Returns the value of a `style` attribute that sets the colours of `subject`. */
export function getSubjectStyle({ colour }) {
  return getColorStyle(colour);
}

/** Returns a box to tick with a pen, which is already ticked for a done `session`. */
export function renderCheckbox(session) {
  return html`<span class="checkbox">${session.status === 'done' && TICK_ICON}</span>`;
}

/** Returns the top of a page: a large `title`, with `summary` above `caption` opposite it. */
export function renderPageHeader({ title, summary, caption }) {
  return html`<header>
    <h1>${title}</h1>
    <div>
      <p class="summary">${summary}</p>
      <p class="caption">${caption}</p>
    </div>
  </header>`;
}
