import { memoize } from '../../../utils/memoize';
import { addGlyphs } from './addGlyphs';
import { IDENTITY_MATRIX, multiplyMatrices } from './matrices';
import { listPathSegments } from './rulings';

// The text is taken from the operator list, as the ruling lines are. `getTextContent` would parse
// each page a second time, and it joins the texts of neighbouring cells.

const DEFAULT_GLYPH_SCALE = 0.001;
// A landscape table may be drawn sideways on a portrait page.
const ROTATIONS = [0, 90, 270];

const INITIAL_STATE = {
  lineMatrix: IDENTITY_MATRIX,
  lineOffset: 0,
  leading: 0,
  fontSize: 0,
  glyphScale: DEFAULT_GLYPH_SCALE,
  characterSpacing: 0,
  wordSpacing: 0,
  horizontalScale: 1,
  renderingMode: 0,
};

/** Returns the size of a glyph unit of the font `name`, as a fraction of the font size. */
function getGlyphScale({ commonObjs }, name) {
  return (commonObjs.has(name) && commonObjs.get(name).fontMatrix?.[0]) || DEFAULT_GLYPH_SCALE;
}

function interpretOperators({ fnArray, argsArray }, { OPS, getFontScale, pageMatrix }) {
  const runs = [];
  const segments = [];
  const savedStates = [];
  let state = { ...INITIAL_STATE, matrix: pageMatrix };

  const save = () => savedStates.push({ ...state });
  const restore = () => (state = savedStates.pop() ?? state);
  const transform = (matrix) => (state.matrix = multiplyMatrices(state.matrix, matrix));
  function startLine(lineMatrix) {
    state.lineMatrix = lineMatrix;
    state.lineOffset = 0;
  }
  const moveLine = (x, y) => startLine(multiplyMatrices(state.lineMatrix, [1, 0, 0, 1, x, y]));

  const handlers = {
    [OPS.save]: save,
    [OPS.restore]: restore,
    [OPS.transform]: (...matrix) => transform(matrix),
    [OPS.paintFormXObjectBegin]: (matrix) => {
      save();
      transform(matrix ?? IDENTITY_MATRIX);
    },
    [OPS.paintFormXObjectEnd]: restore,
    // A filled form field or an added text box is drawn after the page, in its own coordinates.
    [OPS.beginAnnotation]: (_id, _rectangle, placementMatrix, formMatrix) => {
      state = { ...INITIAL_STATE, matrix: multiplyMatrices(pageMatrix, placementMatrix) };
      transform(formMatrix);
    },
    [OPS.beginText]: () => startLine(IDENTITY_MATRIX),
    [OPS.setTextMatrix]: startLine,
    [OPS.moveText]: moveLine,
    [OPS.setLeadingMoveText]: (x, y) => {
      state.leading = -y;
      moveLine(x, y);
    },
    [OPS.nextLine]: () => moveLine(0, -state.leading),
    [OPS.setLeading]: (leading) => (state.leading = leading),
    [OPS.setCharSpacing]: (spacing) => (state.characterSpacing = spacing),
    [OPS.setWordSpacing]: (spacing) => (state.wordSpacing = spacing),
    [OPS.setHScale]: (percent) => (state.horizontalScale = percent / 100),
    [OPS.setTextRenderingMode]: (mode) => (state.renderingMode = mode),
    [OPS.setFont]: (name, fontSize) => {
      state.fontSize = fontSize;
      state.glyphScale = getFontScale(name);
    },
    [OPS.showText]: (glyphs) => addGlyphs(runs, glyphs, state),
    [OPS.constructPath]: (paintOperator, [path]) => {
      // `endPath` paints nothing: the path only clips.
      if (!path || paintOperator === OPS.endPath) return;
      const isFilled = paintOperator === OPS.fill || paintOperator === OPS.eoFill;
      segments.push(listPathSegments(path, state.matrix, isFilled));
    },
  };
  fnArray.forEach((operator, index) => handlers[operator]?.apply(null, argsArray[index]));
  return { runs, segments: segments.flat() };
}

/**
 * Resolves to the text `runs` and line `segments` of a PDF.js `page`, in points from the top left
 * corner of the page when its text is upright.
 */
export async function readPageContent(page, OPS) {
  const operatorList = await page.getOperatorList();
  const getFontScale = memoize((name) => getGlyphScale(page, name));
  for (const rotation of ROTATIONS) {
    const pageMatrix = page.getViewport({ scale: 1, rotation: page.rotate + rotation }).transform;
    const content = interpretOperators(operatorList, { OPS, getFontScale, pageMatrix });
    const uprightCount = content.runs.filter((run) => run.isUpright).length;
    if (uprightCount >= content.runs.length / 2) return content;
  }
  return { runs: [], segments: [] };
}
