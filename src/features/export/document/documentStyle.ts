import { lightColors } from '../../../shared/theme/colors';
import { html } from './html';
import { FONT_SCALES, FONT_SIZE, LINE_HEIGHT_EM } from './textBlock';

// In CSS pixels. Pagination adds these up, so any other vertical space must be in a block's height.
export const SECTION_GAP = 14;
export const CELL_PADDING = 3;
export const CELL_GAP = 10;
export const ROW_BORDER_WIDTH = 1;

const { textPrimary, textSecondary, iconMuted, track, surface, chartPrimary, chartSecondary } =
  lightColors;

/** Relies on neither CSS backgrounds nor hue, so that it prints in black and white. */
export const DOCUMENT_STYLE = html`<style>
  body,
  h1,
  h2,
  p,
  figure {
    margin: 0;
  }
  body {
    color: ${textPrimary};
    font-family: Roboto, Arial, sans-serif;
    font-size: ${FONT_SIZE}px;
    line-height: ${LINE_HEIGHT_EM};
    overflow-wrap: break-word;
    -webkit-text-size-adjust: none;
  }
  article + article {
    break-before: page;
  }
  section {
    padding-top: ${SECTION_GAP}px;
  }
  header,
  .legend {
    display: flex;
    gap: 1.5em;
  }
  header > :last-child {
    flex: none;
    margin-inline-start: auto;
  }
  h1 {
    color: ${chartPrimary};
    font-size: ${FONT_SCALES.title}em;
  }
  h2 {
    font-size: ${FONT_SCALES.heading}em;
  }
  .body,
  .strong,
  td .detail {
    white-space: pre-line;
  }
  .strong {
    font-weight: bold;
  }
  .indented {
    text-indent: 1em;
  }
  .detail {
    color: ${textSecondary};
    font-size: ${FONT_SCALES.detail}em;
    font-weight: normal;
  }
  table {
    width: 100%;
    table-layout: fixed;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: ${CELL_PADDING}px 0;
    padding-inline-end: ${CELL_GAP}px;
    border-bottom: ${ROW_BORDER_WIDTH}px solid ${track};
    text-align: start;
    vertical-align: top;
  }
  th {
    border-color: ${iconMuted};
  }
  .numeric tr > :not(:first-child) {
    padding-inline: ${CELL_GAP}px 0;
    text-align: end;
  }
  figure > svg {
    display: block;
  }
  text {
    fill: ${textSecondary};
    stroke: none;
  }
  path {
    fill: none;
    stroke-linejoin: round;
  }
  .grid {
    stroke: ${track};
  }
  .marker {
    fill: ${surface};
    stroke: ${textSecondary};
    stroke-width: 0.7;
  }
  .line-0 {
    color: ${chartPrimary};
    fill: currentColor;
    stroke: currentColor;
  }
  .line-1 {
    color: ${chartSecondary};
    fill: ${surface};
    stroke: currentColor;
  }
  .line-1 .line {
    stroke-dasharray: 5 2;
  }
  .band {
    fill: currentColor;
    fill-opacity: 0.09;
    stroke: none;
  }
  .spread {
    stroke-opacity: 0.3;
    stroke-linecap: round;
  }
  .bounds {
    stroke-width: 0.7;
    stroke-dasharray: 2 3;
  }
</style>`;
