import { css } from '../html';
import * as dimensions from './dimensions';

export const ENTRY_STYLES = css`
  .entry {
    margin-bottom: var(--entry-gap);
    padding: var(--entry-padding) ${dimensions.ROW_PADDING}pt;
    font-size: var(--entry-font-size);
  }
  .session {
    border-left: ${dimensions.SUBJECT_BAR_WIDTH}pt solid var(--color);
    border-radius: 0 0.3em 0.3em 0;
    background: var(--tint);
  }
  .skipped {
    border-left-color: var(--border);
    background: none;
  }
  .exam {
    border-width: ${dimensions.EXAM_BORDER_WIDTH}pt;
    border-radius: 0.45em;
  }
  .time {
    font-size: max(6pt, 0.9em);
  }
  .line {
    display: flex;
    align-items: center;
    gap: 0.3em;
  }
  .entry .line {
    height: ${dimensions.LINE_HEIGHT}em;
  }
  .entry .line .time,
  .entry .line .name,
  .entry .exam-label {
    align-self: baseline;
  }
  .line .name {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  .subject-number {
    flex: none;
    min-width: 1.15em;
    padding: 0 0.1em;
    border: 0.75pt solid var(--text);
    border-radius: 0.6em;
    font-size: max(6pt, 0.85em);
    font-weight: 700;
    line-height: 0.95;
    text-align: center;
  }
  .clamped {
    display: -webkit-box;
    overflow: hidden;
    -webkit-box-orient: vertical;
  }
  .clamped svg {
    vertical-align: -0.15em;
  }
  .clamped .time {
    line-height: 1;
  }
  .cards .entry {
    padding: var(--entry-padding) ${dimensions.CARD_PADDING}pt;
    padding-bottom: calc(var(--entry-padding) + var(--note-area-height));
  }
  .cards .time {
    font-size: min(8pt, 0.93em);
  }
  .cards .checkbox {
    width: 9pt;
    height: 9pt;
    font-size: 7.5pt;
  }
  .cards .session .line {
    justify-content: space-between;
  }
  .cards .detail {
    font-size: 0.93em;
  }
`;
