import { css } from '../html';
import * as dimensions from './dimensions';

// A page has no bottom padding, so that rounding cannot push its end onto a second sheet.
export const GRID_STYLES = css`
  .page {
    --grid-line: ${dimensions.GRID_LINE_WIDTH}pt solid var(--border-strong);
    padding: ${dimensions.PAGE_PADDING}pt;
    padding-bottom: 0;
    line-height: ${dimensions.LINE_HEIGHT};
    break-inside: avoid;
  }
  header {
    height: ${dimensions.HEADER_HEIGHT}pt;
  }
  .caption {
    display: flex;
    justify-content: flex-end;
    gap: 10pt;
  }
  .weekdays,
  .week {
    display: grid;
    grid-template: minmax(0, 1fr) / repeat(7, minmax(0, 1fr));
  }
  .weekdays {
    align-items: center;
    height: ${dimensions.WEEKDAY_ROW_HEIGHT}pt;
    border-bottom: 1.5pt solid var(--text);
    font-size: 7pt;
    font-weight: 700;
    letter-spacing: 0.08em;
    text-indent: 4pt;
    text-transform: uppercase;
  }
  .week {
    border-bottom: var(--grid-line);
  }
  .cell {
    display: flex;
    flex-direction: column;
    padding: 0 ${dimensions.CELL_PADDING}pt;
  }
  .cell + .cell {
    border-left: var(--grid-line);
    border-left-color: var(--border);
  }
  .date-row {
    display: flex;
    flex: none;
    align-items: center;
    gap: 6pt;
    height: ${dimensions.DATE_ROW_HEIGHT}pt;
    padding: 0 1pt;
    font-size: 8pt;
  }
  .study-time {
    margin-left: auto;
    color: var(--text-secondary);
    font-size: 0.8em;
  }
  h2 {
    font-size: 10pt;
  }
  .cards .date-row {
    height: ${dimensions.CARD_DATE_ROW_HEIGHT}pt;
    font-size: 10pt;
  }
  .cards h2 {
    font-size: 17pt;
  }
  .outside {
    background: var(--background);
  }
  .outside h2 {
    color: var(--border-strong);
    font-weight: 400;
  }
  .notes {
    display: flex;
    flex-direction: column-reverse;
    flex: 1 1 0;
    overflow: hidden;
  }
  .notes hr {
    flex: 0 0 19.5pt;
    border: 0;
    border-top: 0.75pt solid var(--border);
  }
  .legend {
    display: grid;
    grid-template-columns: repeat(var(--column-count), minmax(0, max-content));
    grid-auto-rows: ${dimensions.LEGEND_ROW_HEIGHT}pt;
    padding-top: ${dimensions.LEGEND_PADDING}pt;
    font-size: ${dimensions.LEGEND_FONT_SIZE}pt;
  }
  .legend li {
    padding-right: 10pt;
  }
  .legend li::before {
    content: '';
    border: 3pt solid var(--color);
    border-radius: 50%;
  }
  .legend .name {
    font-weight: 400;
  }
`;
