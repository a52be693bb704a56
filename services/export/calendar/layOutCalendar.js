import { sumBy } from '../../../utils/collections';
import { DAYS_PER_WEEK } from '../../../utils/dates';
import { getPaperSize } from '../paperSize';
import { listSubjects } from '../planSelection';
import { estimateTextWidth } from '../textMetrics';
import { DENSITIES } from './densities';
import * as dimensions from './dimensions';
import { createEntryMeasurer, layOutCell, limitCell } from './layOutCell';
import { listCalendarPages } from './listCalendarPages';
import { isNameTruncated, assignSubjectNumbers } from './subjectNames';
import { expandWeekHeights, getMaxWeekHeight } from './weekHeights';

// The dot, the number and the space around a name, in points.
const LEGEND_ITEM_PADDING = 22;
// Holds MAX_SUBJECT_COUNT in three columns, and leaves the height of six weeks at the last density.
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

function createWeek(cells) {
  const height = Math.max(...cells.map((cell) => cell.height)) + dimensions.GRID_LINE_WIDTH;
  return { cells, height };
}

function layOutWeeks(page, { density, entryWidth, locale }) {
  const measureEntry = createEntryMeasurer({ density, entryWidth, locale });
  return page.weeks.map((days) =>
    createWeek(days.map((day) => layOutCell(day, { density, measureEntry }))),
  );
}

/** Returns `weeks` with exactly `gridHeight` in total. Only the tallest cells omit entries. */
function fitWeeks({ weeks, density, gridHeight }) {
  const maxCellHeight = getMaxWeekHeight(weeks, gridHeight) - dimensions.GRID_LINE_WIDTH;
  const limitedWeeks = weeks.map(({ cells }) =>
    createWeek(cells.map((cell) => limitCell(cell, maxCellHeight, density))),
  );
  return expandWeekHeights(limitedWeeks, gridHeight);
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
    const weeks = layOutWeeks(page, { density, entryWidth, locale });
    const gridHeight = availableHeight - (legend?.height ?? 0);
    layout = { density, legend, weeks, gridHeight };
    if (sumBy(weeks, (week) => week.height) <= gridHeight) break;
  }
  return { ...layout, weeks: fitWeeks(layout) };
}

function layOutPage(page, locale) {
  const subjects = listSubjects(page.days);
  const cellWidth = getContentSize(locale).width / DAYS_PER_WEEK;
  const entryWidth = cellWidth - 2 * dimensions.CELL_PADDING - dimensions.GRID_LINE_WIDTH;
  const { density, legend, weeks } = fitPage(page, { subjects, entryWidth, locale });

  const cells = weeks.flatMap((week) => week.cells);
  const rowMetrics = { rowWidth: entryWidth, fontSize: density.fontSize, locale };
  const hasRows = density.variant === 'rows';
  const hasTopics = ({ sessions }) => sessions.some(({ topics }) => topics.length > 0);

  return {
    ...page,
    density,
    legend,
    weeks,
    subjectNumbers: assignSubjectNumbers(legend?.subjects ?? [], rowMetrics),
    hasOverflow: cells.some((cell) => cell.omittedCount > 0),
    hasTruncatedText:
      cells.some((cell) => cell.items.some((item) => item.isTruncated)) ||
      (hasRows && subjects.some((subject) => isNameTruncated(subject, rowMetrics))) ||
      (hasRows && !page.isMonth && page.days.some(hasTopics)),
  };
}

/**
 * Returns the pages of `selection`, each at the most spacious density that fits one sheet of the
 * paper of `locale`. `hasOverflow` is true on a page where a cell counts entries that it omits,
 * and `hasTruncatedText` on one that shortens a name, or that omits the topics of a short range.
 */
export function layOutCalendar(selection, locale) {
  return listCalendarPages(selection, locale.firstWeekday).map((page) => layOutPage(page, locale));
}
