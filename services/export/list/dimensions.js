// The style sheets and the pagination share these values. Lengths are in points.

export const PAGE_MARGIN = 40;
export const HEADER_HEIGHT = 40;
export const RULE_WIDTH = 0.75;

export const NAME_FONT_SIZE = 10.5;
export const NAME_LINE_HEIGHT = 14;
export const DETAIL_FONT_SIZE = 9;
export const DETAIL_LINE_HEIGHT = 12;

export const ROW_PADDING = 5;
export const COLUMN_GAP = 9;
export const SUBJECT_BAR_INSET = 10;

export const DAY_PADDING = 6;
export const DAY_COLUMN_WIDTH = 104;
export const DAY_HEADING_HEIGHT = 31;
export const MARK_COLUMN_WIDTH = 14;
export const LENGTH_COLUMN_WIDTH = 52;
export const EXAM_BORDER_WIDTH = 1.5;

export const TABLE_HEADING_HEIGHT = 18;
export const TABLE_DATE_COLUMN_WIDTH = 88;
export const TABLE_LOCATION_COLUMN_WIDTH = 90;

export function getTimeColumnWidth(locale) {
  return locale.uses24HourClock ? 64 : 98;
}
