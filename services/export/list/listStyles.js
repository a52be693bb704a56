import { css } from '../html';
import * as dimensions from './dimensions';

const SUBJECT_BAR_WIDTH = 3;

export const ROW_STYLES = css`
  header {
    height: ${dimensions.HEADER_HEIGHT}pt;
  }
  li {
    display: flex;
    align-items: center;
    gap: ${dimensions.COLUMN_GAP}pt;
    padding: ${dimensions.ROW_PADDING}pt 0;
    font-size: ${dimensions.NAME_FONT_SIZE}pt;
    line-height: ${dimensions.NAME_LINE_HEIGHT}pt;
    break-inside: avoid;
  }
  .time {
    width: var(--time-width);
  }
  .description {
    flex: 1;
    min-width: 0;
    padding-left: ${dimensions.SUBJECT_BAR_INSET - SUBJECT_BAR_WIDTH}pt;
    border-left: ${SUBJECT_BAR_WIDTH}pt solid var(--color, transparent);
  }
  .detail {
    font-size: ${dimensions.DETAIL_FONT_SIZE}pt;
    line-height: ${dimensions.DETAIL_LINE_HEIGHT}pt;
  }
`;

export const LIST_STYLES = css`
  .day {
    display: flex;
    padding: ${dimensions.DAY_PADDING}pt 0;
    border-top: ${dimensions.RULE_WIDTH}pt solid var(--text);
  }
  .day-heading {
    flex: none;
    width: ${dimensions.DAY_COLUMN_WIDTH}pt;
    height: ${dimensions.DAY_HEADING_HEIGHT}pt;
    padding-top: ${dimensions.ROW_PADDING}pt;
    white-space: nowrap;
  }
  h2 {
    font-size: 12pt;
    line-height: ${dimensions.NAME_LINE_HEIGHT}pt;
  }
  .day ul {
    flex: 1;
    min-width: 0;
  }
  .day li {
    padding: ${dimensions.ROW_PADDING}pt ${dimensions.COLUMN_GAP}pt;
  }
  .length {
    flex: none;
    width: ${dimensions.LENGTH_COLUMN_WIDTH}pt;
    color: var(--text-secondary);
    font-size: ${dimensions.DETAIL_FONT_SIZE}pt;
    text-align: right;
    white-space: nowrap;
  }
  .session + .session {
    border-top: ${dimensions.RULE_WIDTH}pt solid var(--border);
  }
  .exam {
    margin-left: -${dimensions.EXAM_BORDER_WIDTH}pt;
    border-width: ${dimensions.EXAM_BORDER_WIDTH}pt;
    border-radius: 6pt;
  }
  .exam-label {
    color: var(--text);
  }
  .checkbox,
  .empty-mark,
  .exam svg {
    width: ${dimensions.MARK_COLUMN_WIDTH}pt;
  }
`;

export const EXAM_TABLE_STYLES = css`
  li {
    border-bottom: ${dimensions.RULE_WIDTH}pt solid var(--border);
  }
  .date {
    flex: none;
    width: ${dimensions.TABLE_DATE_COLUMN_WIDTH}pt;
    font-weight: 700;
    white-space: nowrap;
  }
  .location {
    flex: none;
    width: ${dimensions.TABLE_LOCATION_COLUMN_WIDTH}pt;
  }
  .column-headings {
    height: ${dimensions.TABLE_HEADING_HEIGHT}pt;
    padding: 0;
    border-bottom: 1.5pt solid var(--text);
  }
  .column-headings span {
    color: var(--text);
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-transform: uppercase;
  }
`;
