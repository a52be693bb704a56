import { css } from '../html';

export const LIST_STYLES = css`
  header {
    padding-bottom: 14pt;
  }
  .day {
    display: flex;
    padding: 6pt 0;
    border-top: 0.75pt solid var(--text);
    font-size: 10.5pt;
    line-height: 1.3;
    break-inside: avoid;
  }
  .day-heading {
    flex: none;
    width: 104pt;
    padding: 5pt 8pt 0 0;
  }
  h2 {
    font-size: 12pt;
    line-height: 14pt;
  }
  .day ul {
    flex: 1;
    min-width: 0;
  }
  .day li {
    display: flex;
    align-items: center;
    gap: 9pt;
    padding: 5pt 9pt;
    break-inside: avoid;
  }
  .session + .session {
    border-top: 0.75pt solid var(--border);
  }
  .time {
    min-width: 6.2em;
  }
  .twelve-hour .time {
    min-width: 9em;
  }
  .description {
    flex: 1;
    min-width: 0;
    padding-left: 7pt;
    border-left: 3pt solid var(--color);
  }
  .length,
  .exam-label,
  .location {
    font-size: 0.85em;
  }
  .length {
    color: var(--text-secondary);
    white-space: nowrap;
  }
  .exam {
    margin: 0 0 2pt -1.5pt;
    border-radius: 6pt;
  }
  .exam svg {
    width: 1.3em;
  }
  .compact {
    font-size: 8pt;
  }
  .compact li {
    padding-top: 0.5pt;
    padding-bottom: 0.5pt;
  }
`;
