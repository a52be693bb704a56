import { multiplyMatrices } from './matrices';

// A "run" is text drawn without a gap: `{ text, left, right, y, endY, size, isUpright }`. Its
// baseline goes from (`left`, `y`) to (`right`, `endY`), and `size` is its font size.

// Text recognition lays invisible text over a scan. It confuses digits, so it is not read.
const INVISIBLE_RENDERING_MODE = 3;
const ADJUSTMENT_UNITS_PER_EM = 1000;

// Distances, as fractions of the font size.
export const MIN_SPACE_WIDTH = 0.13;
export const MAX_SPACE_WIDTH = 0.65;

function continuesRun(run, x, y, hasSpace) {
  const maxDistance = run.size * (hasSpace ? MAX_SPACE_WIDTH : MIN_SPACE_WIDTH);
  return Math.abs(x - run.right) + Math.abs(y - run.endY) < maxDistance;
}

/** Adds the `glyphs` of one text operator to `runs`, and advances `state.lineOffset`. */
export function addGlyphs(runs, glyphs, state) {
  if (state.renderingMode === INVISIBLE_RENDERING_MODE) return;
  const { fontSize, glyphScale, characterSpacing, wordSpacing, horizontalScale } = state;
  const matrix = multiplyMatrices(state.matrix, state.lineMatrix);
  const stepX = matrix[0] * horizontalScale;
  const stepY = matrix[1] * horizontalScale;
  const size = Math.abs(fontSize) * Math.hypot(matrix[2], matrix[3]);
  const isUpright = stepX * Math.sign(fontSize) > Math.abs(stepY);

  let run = runs.at(-1);
  let hasSpace = false;
  for (const glyph of glyphs) {
    if (typeof glyph === 'number') {
      state.lineOffset -= (glyph * fontSize) / ADJUSTMENT_UNITS_PER_EM;
      continue;
    }
    const width = glyph.width * glyphScale * fontSize;
    const x = matrix[4] + stepX * state.lineOffset;
    const y = matrix[5] + stepY * state.lineOffset;
    state.lineOffset += width + characterSpacing + (glyph.isSpace ? wordSpacing : 0);
    if (glyph.unicode === ' ') {
      hasSpace = true;
      continue;
    }
    if (run && continuesRun(run, x, y, hasSpace)) {
      run.text += hasSpace ? ` ${glyph.unicode}` : glyph.unicode;
    } else {
      run = { text: glyph.unicode, left: x, right: x, y, endY: y, size, isUpright };
      runs.push(run);
    }
    run.right = x + stepX * width;
    run.endY = y + stepY * width;
    hasSpace = false;
  }
}
