import { lightColors } from '../../../shared/theme/colors';
import { typography } from '../../../shared/theme/typography';
import { html } from './html';

const { textPrimary, textSecondary, iconMuted, track, surface, chartPrimary, chartSecondary } =
  lightColors;

/** Relies on neither backgrounds nor hue, so that it prints in black and white. */
export const REPORT_STYLE = html`<style>
  body {
    margin: 0;
    color: ${textPrimary};
    font:
      ${typography.caption.fontSize}px / 1.25 -apple-system,
      Roboto,
      Arial,
      sans-serif;
  }
  header {
    display: flex;
    justify-content: space-between;
    align-items: flex-end;
    gap: 2em;
    padding-bottom: 0.7em;
    border-bottom: 2px solid ${chartPrimary};
  }
  header > :last-child {
    flex: none;
    text-align: end;
  }
  h1 {
    margin: 0;
    font-size: 1.8em;
    overflow-wrap: anywhere;
  }
  h2 {
    margin: 1em 0 0.2em;
    font-size: 1.2em;
    break-after: avoid;
  }
  p {
    margin: 0.5em 0 0;
  }
  table {
    width: 100%;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  tr,
  figure {
    break-inside: avoid;
  }
  th,
  td {
    padding: 0.25em 0;
    padding-inline-end: 1em;
    border-bottom: 1px solid ${track};
    text-align: start;
    vertical-align: baseline;
  }
  th {
    border-color: ${iconMuted};
    font-weight: normal;
  }
  th,
  .detail,
  .changes {
    color: ${textSecondary};
    font-size: 0.88em;
  }
  .detail {
    display: block;
  }
  .medicines {
    table-layout: fixed;
    overflow-wrap: break-word;
  }
  .medicines th:first-child {
    width: 18%;
  }
  .medicines th:last-child {
    width: 25%;
  }
  .statistics tr > :not(:first-child) {
    width: 13%;
    padding-inline-end: 0;
    text-align: end;
  }
  .subset td:first-child {
    padding-inline-start: 1.2em;
  }
  .readings {
    font-size: 0.92em;
  }
  .readings td {
    white-space: nowrap;
  }
  .readings td:last-child {
    white-space: normal;
    overflow-wrap: anywhere;
  }
  .new-page {
    break-before: page;
  }
  figure {
    margin: 0;
    padding-top: 0.5em;
  }
  figcaption,
  .changes {
    display: flex;
    flex-wrap: wrap;
    align-items: baseline;
    gap: 0.2em 1.5em;
  }
  figcaption h2 {
    flex: 1;
  }
  .badge {
    display: inline-block;
    min-width: 1.25em;
    border: 1px solid;
    border-radius: 1em;
    text-align: center;
  }
  text {
    fill: ${textSecondary};
    font-size: 0.92em;
  }
  path {
    fill: none;
    stroke-linejoin: round;
  }
  .grid {
    stroke: ${iconMuted};
    stroke-width: 0.4;
  }
  .marker {
    fill: ${surface};
    stroke: ${textSecondary};
  }
  .line-0 {
    fill: ${chartPrimary};
    stroke: ${chartPrimary};
  }
  .line-1 {
    fill: ${surface};
    stroke: ${chartSecondary};
  }
  .line-1 path {
    stroke-dasharray: 5 2;
  }
</style>`;
