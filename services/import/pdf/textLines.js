import { MAX_SPACE_WIDTH, MIN_SPACE_WIDTH } from './addGlyphs';

// A "line" is `{ y, size, phrases }`. A "phrase" is `{ text, left, right, y }`: the runs of a
// line that no more than a space separates.

/** Between the lines of a wrapped cell, as a multiple of the font size. */
export const MAX_LINE_SPACING = 1.6;
/** Baselines closer than this fraction of the font size are level. */
export const POSITION_TOLERANCE = 0.3;
// As a fraction of the font size. It keeps a superscript on its line.
const MAX_BASELINE_SHIFT = 0.5;
// Latin ligatures, and the positional forms of Arabic letters.
const PRESENTATION_FORM_PATTERN = /[\ufb00-\ufefc]+/g;
const RIGHT_TO_LEFT_WORD = '[\\u05d0-\\u05ea\\u0621-\\u064a\\u0671-\\u06d3\\ufb1d-\\ufefc]+';
const RIGHT_TO_LEFT_PATTERN = new RegExp(`${RIGHT_TO_LEFT_WORD}(?: ${RIGHT_TO_LEFT_WORD})*`, 'g');

/** Glyphs are drawn from left to right in every script. */
function toLogicalText(text) {
  return text
    .replace(RIGHT_TO_LEFT_PATTERN, (words) => [...words].reverse().join(''))
    .replace(PRESENTATION_FORM_PATTERN, (forms) => forms.normalize('NFKC'));
}

/** Some programs draw bold text twice, slightly offset. */
function isOverprint(run, previousRun) {
  return run.text === previousRun?.text && run.left - previousRun.left < run.size * MIN_SPACE_WIDTH;
}

function joinRuns(runs) {
  const phrases = [];
  runs.sort((first, second) => first.left - second.left);
  runs.forEach((run, index) => {
    if (isOverprint(run, runs[index - 1])) return;
    const phrase = phrases.at(-1);
    const gap = phrase ? (run.left - phrase.right) / run.size : Infinity;
    if (gap > MAX_SPACE_WIDTH) {
      phrases.push({ text: run.text, left: run.left, right: run.right, y: run.y });
    } else {
      phrase.text += gap < MIN_SPACE_WIDTH ? run.text : ` ${run.text}`;
      phrase.right = Math.max(phrase.right, run.right);
    }
  });
  for (const phrase of phrases) phrase.text = toLogicalText(phrase.text);
  return phrases;
}

/** Groups the upright runs among `runs` into lines, from the top. */
export function groupLines(runs) {
  const groups = [];
  const uprightRuns = runs.filter((run) => run.isUpright);
  for (const run of uprightRuns.sort((first, second) => first.y - second.y)) {
    const group = groups.at(-1);
    if (group && run.y - group[0].y < run.size * MAX_BASELINE_SHIFT) group.push(run);
    else groups.push([run]);
  }
  return groups.map((group) => {
    const { y, size } = group.at(-1);
    return { y, size, phrases: joinRuns(group) };
  });
}

export function listPhraseTexts(line) {
  return line.phrases.map((phrase) => phrase.text);
}

export function getLineText(line) {
  return listPhraseTexts(line).join(' ');
}

/** Returns the index of the interval between `edges` that holds the centre of a run or phrase. */
export function findColumnIndex(edges, { left, right }) {
  const index = edges.findIndex((edge) => edge > (left + right) / 2);
  return index === -1 ? edges.length : index;
}

/** Returns the texts of `lines` in the columns that `edges` separate. */
export function splitIntoCells(lines, edges) {
  const cells = Array(edges.length + 1).fill('');
  for (const phrase of lines.flatMap((line) => line.phrases)) {
    cells[findColumnIndex(edges, phrase)] += ` ${phrase.text}`;
  }
  return cells.map((text) => text.trim());
}

/** Estimates the width of the first word of a phrase, with a space. */
export function measureFirstWord({ text, left, right }) {
  return ((right - left) * (text.split(' ')[0].length + 1)) / text.length;
}
