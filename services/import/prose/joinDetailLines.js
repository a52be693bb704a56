import { mapInSteps } from '../mapInSteps';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { hasExamWord, NAME_LABEL_PATTERN } from './readSentenceNames';

const DETAIL_LABEL_PATTERN =
  /^(?:(?:old|original|new) date|room|venue|location|seat(?: number)?|duration|length|aula|lugar|duración):/i;

function getLineKind(text) {
  if (DETAIL_LABEL_PATTERN.test(text)) return 'detail';
  const schedule = findSchedule(text);
  if (countOtherWords(schedule) > 0) return 'name';
  if (schedule.dateText) return 'date';
  return schedule.timeText ? 'time' : 'detail';
}

function isExamName({ text }) {
  return hasExamWord(text) || NAME_LABEL_PATTERN.test(text);
}

/**
 * A line with only a date or a time may follow its exam or head it. It follows when each such line
 * has a name above it, and the last one has no name below it that could be an exam's.
 */
function followsNames(lines, kind) {
  const indices = [...lines.keys()].filter((index) => lines[index].kind === kind);
  const names = indices.map((index) => lines[index].nameAbove);
  const nameBelow = lines.slice(indices.at(-1)).find((line) => line.kind === 'name');
  if (names.includes(null) || new Set(names).size < names.length) return false;
  if (!nameBelow) return true;
  const isExamBelow = isExamName(nameBelow) || findSchedule(nameBelow.text).timeText !== '';
  return !isExamBelow && names.every(isExamName);
}

/** A generator that returns `lines`, each `{ text, page }`, with each exam's details on its line. */
export function* joinDetailLines(lines) {
  let nameAbove = null;
  const classifiedLines = yield* mapInSteps(lines, (line) => {
    const classifiedLine = { ...line, kind: getLineKind(line.text), nameAbove };
    if (classifiedLine.kind === 'name') nameAbove = classifiedLine;
    return classifiedLine;
  });
  const joinedKinds = [
    'detail',
    ...['date', 'time'].filter((kind) => followsNames(classifiedLines, kind)),
  ];

  const joinedLines = [];
  for (const { text, page, kind } of classifiedLines) {
    const previousLine = joinedLines.at(-1);
    if (previousLine && joinedKinds.includes(kind)) previousLine.text += `, ${text}`;
    else joinedLines.push({ text, page });
  }
  return joinedLines;
}
