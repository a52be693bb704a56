import { groupBy } from '../../../utils/collections';
import { joinLines } from '../sheets';
import { isCourseCode } from '../titles/courseCodes';
import { findNotice } from '../titles/notices';
import { hasExplicitTime } from '../values/classifyTimeText';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { findWeekday } from '../values/parseWrittenDate';
import { findSitting, matchColumn } from './matchColumn';

// A "column" is `{ index, header, label, samples, kind, field, rank, sitting }`. `kind` is what
// most of its values look like, and `field` what it is read as, or null.

const SAMPLE_COUNT = 16;
const MAX_CLASSIFIED_LENGTH = 120;
// A date cell may have a weekday in an unknown language, and a remark.
const MAX_DATE_WORD_COUNT = 2;
const EMPTY_VALUE_PATTERN = /^(?:[-–—?*_.]+|#?n\/a|null|none|nan|nil)$/i;
const PENDING_VALUE_PATTERN = /^tb[acd]$/i;

/** Returns the text of the cell of `row` in `column`, or '' for a placeholder such as "n/a". */
export function readCell(row, column) {
  const text = column && row.cells[column.index];
  return !text || EMPTY_VALUE_PATTERN.test(text) ? '' : text;
}

function classifyValue(text) {
  if (/^\d+\.?$/.test(text)) return 'number';
  if (findNotice([text])) return 'other';
  const schedule = findSchedule(text.slice(0, MAX_CLASSIFIED_LENGTH));
  const wordCount = countOtherWords(schedule);
  if (schedule.dateText && wordCount <= MAX_DATE_WORD_COUNT) return 'date';
  if (schedule.timeText && wordCount === 0) return 'time';
  if (schedule.durationText && wordCount === 0) return 'duration';
  if (isCourseCode(text)) return 'code';
  if (wordCount === 1 && findWeekday(text)) return 'weekday';
  if (!/\p{L}{2}/u.test(text)) return 'other';
  return hasExplicitTime(schedule.timeText) ? 'timedText' : 'text';
}

function findKind(samples) {
  const groups = [...groupBy(samples, classifyValue)];
  return groups.sort((first, second) => second[1].length - first[1].length)[0]?.[0] ?? 'empty';
}

function listSamples(rows, index) {
  const samples = new Set();
  for (const row of rows) {
    const text = readCell(row, { index });
    if (text && !PENDING_VALUE_PATTERN.test(text)) samples.add(joinLines(text));
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/** Returns true when every cell at `index` is merged with the one before it. */
function isMergedColumn({ headers, labels, rows }, index) {
  const isRepeated = (cells) => cells[index] === cells[index - 1];
  return (
    isRepeated(headers) &&
    isRepeated(labels) &&
    rows.every(({ cells }) => !cells[index] || isRepeated(cells))
  );
}

/** Returns the columns of `table`, each with the field that its header names. */
export function createColumns(table) {
  const { headers, labels, rows } = table;
  const count = rows.reduce((most, row) => Math.max(most, row.cells.length), headers.length);
  return [...Array(count).keys()]
    .filter((index) => !isMergedColumn(table, index))
    .map((index) => {
      const header = headers[index] ?? '';
      const label = labels[index] ?? '';
      const samples = listSamples(rows, index);
      const match = matchColumn(header || label);
      return {
        index,
        header: joinLines(header),
        label: label.toLowerCase() === header.toLowerCase() ? '' : joinLines(label),
        samples,
        kind: findKind(samples),
        field: match?.field ?? null,
        rank: match?.rank ?? Infinity,
        sitting: findSitting(header),
        isGuessed: false,
      };
    });
}
