import { sumBy } from '../../../utils/collections';
import { WEEKDAYS } from '../../../utils/dates';
import { getPaperSize } from '../paperSize';
import { listSubjects } from '../planSelection';
import { DENSITIES } from './densities';
import * as dimensions from './dimensions';
import { layOutCell } from './layOutCell';
import { listCalendarPages } from './listCalendarPages';
import { isNameTruncated, assignSubjectNumbers } from './subjectNames';
import { estimateTextWidth } from './textMetrics';
import { expandWeekHeights } from './unusedHeight';

// The dot, the number and the space around a name, in points.
const LEGEND_ITEM_PADDING = 22;
// Holds MAX_SUBJECT_COUNT in three columns, and leaves room for six weeks at the last density.
const MAX_LEGEND_ROW_COUNT = 17;

/** Returns the `{ width, height }` inside the padding of a calendar page, in points. */
export function getContentSize(locale) {
  const { width, height } = getPaperSize(locale.regionCode, 'landscape');
  const totalPadding = 2 * dimensions.PAGE_PADDING;
  return { width: width - totalPadding, height: height - totalPadding };
}

function layOutLegend(subjects, contentWidth) {
  const nameWidths = subjects.map(({ name }) =>
    estimateTextWidth(name, dimensions.LEGEND_FONT_SIZE),
  );
  const columnCount = Math.max(
    Math.floor(contentWidth / (Math.max(0, ...nameWidths) + LEGEND_ITEM_PADDING)),
    Math.ceil(subjects.length / MAX_LEGEND_ROW_COUNT),
  );
  const rowCount = Math.ceil(subjects.length / columnCount);
  const height = dimensions.LEGEND_PADDING + rowCount * dimensions.LEGEND_ROW_HEIGHT;
  return { subjects, columnCount, height };
}

function layOutWeeks(weeks, cellContext) {
  return weeks.map((days) => {
    const cells = days.map((day) => layOutCell(day, cellContext));
    const height = Math.max(...cells.map((cell) => cell.height)) + dimensions.GRID_LINE_WIDTH;
    return { cells, height };
  });
}

/** Returns the `{ density, legend, weeks }` of the first of DENSITIES at which `page` fits. */
function fitPage(page, { subjects, entryWidth, locale }) {
  const { width, height } = getContentSize(locale);
  const availableHeight = height - dimensions.HEADER_HEIGHT - dimensions.WEEKDAY_ROW_HEIGHT;
  const subjectLegend = layOutLegend(subjects, width);

  function isApplicable({ variant, fontSize, requiresFullNames }) {
    if (variant === 'cards') return !page.isMonth;
    const rowMetrics = { rowWidth: entryWidth, fontSize, locale };
    return !requiresFullNames || !subjects.some((subject) => isNameTruncated(subject, rowMetrics));
  }

  let layout;
  for (const density of DENSITIES.filter(isApplicable)) {
    const legend = density.variant === 'cards' ? null : subjectLegend;
    const weeks = layOutWeeks(page.weeks, { density, entryWidth });
    const gridHeight = availableHeight - (legend?.height ?? 0);
    layout = { density, legend, weeks: expandWeekHeights(weeks, gridHeight) };
    if (sumBy(weeks, (week) => week.height) <= gridHeight) break;
  }
  return layout;
}

function layOutPage(page, locale) {
  const subjects = listSubjects(page.days);
  const cellWidth = getContentSize(locale).width / WEEKDAYS.length;
  const entryWidth = cellWidth - 2 * dimensions.CELL_PADDING - dimensions.GRID_LINE_WIDTH;
  const { density, legend, weeks } = fitPage(page, { subjects, entryWidth, locale });

  const cells = weeks.flatMap((week) => week.cells);
  const rowWidth = entryWidth / Math.max(...cells.map((cell) => cell.columnCount));
  const rowMetrics = { rowWidth, fontSize: density.fontSize, locale };

  return {
    ...page,
    density,
    legend,
    weeks,
    subjectNumbers: assignSubjectNumbers(legend?.subjects ?? [], rowMetrics),
    hasOverflow: cells.some((cell) => cell.omittedSessionCount + cell.omittedExamCount > 0),
  };
}

/**
 * Returns the pages of `selection`, each at the most spacious density that fits one sheet of the
 * paper of `locale`. `hasOverflow` is true on a page where a cell counts entries that it omits.
 */
export function layOutCalendar(selection, locale) {
  return listCalendarPages(selection, locale.firstWeekday).map((page) => layOutPage(page, locale));
}
