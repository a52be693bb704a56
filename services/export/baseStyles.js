import { LIGHT_COLORS } from '../../theme/colors';
import { css } from './html';

// Backgrounds and colours only decorate: text and borders carry every meaning.
export const BASE_STYLES = css`
  * {
    box-sizing: border-box;
    margin: 0;
    padding: 0;
  }
  html {
    --text: ${LIGHT_COLORS.text};
    --text-secondary: ${LIGHT_COLORS.textSecondary};
    --accent: ${LIGHT_COLORS.accent};
    --background: ${LIGHT_COLORS.background};
    --border: ${LIGHT_COLORS.border};
    --border-strong: ${LIGHT_COLORS.borderStrong};
    color: var(--text);
    font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: 100%;
    -webkit-print-color-adjust: exact;
    print-color-adjust: exact;
  }
  ul {
    list-style: none;
  }
  svg {
    flex: none;
    width: 1em;
    height: 1em;
    fill: none;
    stroke: currentColor;
    stroke-width: 1.7;
    stroke-linecap: round;
    stroke-linejoin: round;
  }
  .page + .page {
    break-before: page;
  }
  header {
    display: flex;
    align-items: flex-start;
    justify-content: space-between;
    gap: 16pt;
    text-align: right;
  }
  h1 {
    flex: none;
    font-size: 24pt;
    line-height: 26pt;
    letter-spacing: -0.02em;
  }
  .summary {
    font-size: 9.5pt;
    line-height: 13pt;
    font-weight: 600;
  }
  .caption {
    color: var(--text-secondary);
    font-size: 8pt;
    line-height: 12pt;
  }
  .checkbox {
    display: flex;
    flex: none;
    align-items: center;
    justify-content: center;
    width: 1.3em;
    height: 1.3em;
    border: 0.75pt solid var(--text);
    border-radius: 0.3em;
    background: white;
    color: var(--text);
  }
  .time {
    flex: none;
    font-variant-numeric: tabular-nums;
    white-space: nowrap;
  }
  .name {
    font-weight: 600;
  }
  .exam {
    border: 1.5pt solid var(--color, var(--text));
    background: var(--tint);
    font-weight: 700;
  }
  .exam svg {
    color: var(--color);
  }
  .exam .name {
    font-weight: 700;
  }
  .exam-label {
    letter-spacing: 0.06em;
    text-transform: uppercase;
    white-space: nowrap;
  }
  .detail {
    font-weight: 400;
  }
  .skipped .time,
  .skipped .name {
    color: var(--text-secondary);
    font-weight: 400;
    text-decoration: line-through;
  }
  .skipped .checkbox {
    visibility: hidden;
  }
`;
