// The style sheet and the layout calculation share these values. Lengths are in points.

export const PAGE_PADDING = 25;
export const HEADER_HEIGHT = 32;
export const WEEKDAY_ROW_HEIGHT = 14;
export const GRID_LINE_WIDTH = 0.75;

export const CELL_PADDING = 3;
export const DATE_ROW_HEIGHT = 12;
export const CARD_DATE_ROW_HEIGHT = 28;

export const SUBJECT_BAR_WIDTH = 2.25;
export const EXAM_BORDER_WIDTH = 1.5;
export const ROW_PADDING = 2;
export const CARD_PADDING = 5;

export const LEGEND_PADDING = 6;
export const LEGEND_ROW_HEIGHT = 10;
export const LEGEND_FONT_SIZE = 7;

/** As a multiple of the font size. */
export const LINE_HEIGHT = 1.2;
