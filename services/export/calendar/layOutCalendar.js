import { sumBy } from '../../../utils/collections';
import { WEEKDAYS } from '../../../utils/dates';
import { getPaperSize } from '../paperSize';
import { listSubjects } from '../planSelection';
import { DENSITIES } from './densities';
import * as dimensions from './dimensions';
import { layOutCell } from './layOutCell';
import { listCalendarPages } from './listCalendarPages';
import { isNameTruncated, numberAmbiguousSubjects } from './subjectNames';
import { estimateTextWidth } from './textMetrics';

// The dot, the number and the space around a name, in points.
const LEGEND_ITEM_PADDING = 22;
// Three columns for the most subjects that there can be. The grid's last density fits above them.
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

function chooseDensity(page, { subjects, entryWidth, gridHeight, locale }) {
  const isSuitable = (density) => {
    if (density.variant === 'cards' && page.isMonth) return false;

    const rowMetrics = { rowWidth: entryWidth, fontSize: density.fontSize, locale };
    const isTruncated = (subject) => isNameTruncated(subject, rowMetrics);
    if (density.requiresFullNames && subjects.some(isTruncated)) return false;

    const weeks = layOutWeeks(page.weeks, { density, entryWidth });
    return sumBy(weeks, (week) => week.height) <= gridHeight;
  };
  return DENSITIES.find(isSuitable) ?? DENSITIES.at(-1);
}

function layOutPage(page, locale) {
  const { width, height } = getContentSize(locale);
  const subjects = listSubjects(page.days);
  const legend = layOutLegend(subjects, width);
  const entryWidth =
    width / WEEKDAYS.length - 2 * dimensions.CELL_PADDING - dimensions.GRID_LINE_WIDTH;
  const gridHeight =
    height - dimensions.HEADER_HEIGHT - dimensions.WEEKDAY_ROW_HEIGHT - legend.height;

  const density = chooseDensity(page, { subjects, entryWidth, gridHeight, locale });
  const weeks = layOutWeeks(page.weeks, { density, entryWidth });
  const cells = weeks.flatMap((week) => week.cells);
  const rowWidth = entryWidth / Math.max(...cells.map((cell) => cell.columnCount));

  return {
    ...page,
    weeks,
    density,
    legend,
    subjectNumbers:
      density.variant === 'cards'
        ? new Map()
        : numberAmbiguousSubjects(subjects, { rowWidth, fontSize: density.fontSize, locale }),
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
