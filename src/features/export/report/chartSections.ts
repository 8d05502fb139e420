import compact from 'lodash/compact';

import type { Localization } from '../../../shared/i18n/localization';
import { COMPARISON_DAY_COUNT, type ComparisonWindow } from '../../insights/changeComparison';
import {
  type ChangeDay,
  describeChangeDay,
  describeMedicineChange,
} from '../../insights/changeDays';
import type { ChartFrame, ChartLabel, Point } from '../../insights/charts/chartFrame';
import {
  createTrendGeometry,
  type TrendGeometry,
  type TrendLine,
} from '../../insights/charts/trendGeometry';
import {
  describeResolution,
  describeShading,
  describeTrend,
  formatSampleCount,
} from '../../insights/describeTrend';
import { hasChart } from '../../insights/trend';
import { formatFieldNumbers, formatNameWithUnit } from '../../readings/formatReading';
import { formatLabel } from '../../readings/kinds/label';
import { type Html, html } from '../document/html';
import type { PageContext, Section } from '../document/pages';
import { createTableSection } from '../document/table';
import { createTextBlock, FONT_SCALES, FONT_SIZE, LINE_HEIGHT_EM } from '../document/textBlock';
import type { ReportData, ReportTrend } from './reportData';

const CHART_FRAME: ChartFrame = {
  width: 690,
  height: 176,
  fontSize: FONT_SCALES.detail * FONT_SIZE,
};
const LEGEND_POINT_RADIUS = 3.5;

function renderLabels(labels: ChartLabel[], anchor: 'middle' | 'end'): Html[] {
  return labels.map(
    ({ x, y, text }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
}

function renderCircle({ x, y }: Point, radius: number): Html {
  return html`<circle cx="${x}" cy="${y}" r="${radius}" />`;
}

function renderLine(
  { normalBand, spreadPath, path, points }: TrendLine,
  { pointRadius, spreadWidth }: TrendGeometry,
): Html[] {
  return compact([
    normalBand && html`<path class="band" d="${normalBand.areaPath}" />`,
    normalBand && html`<path class="bounds" d="${normalBand.boundsPath}" />`,
    spreadPath && html`<path class="spread" d="${spreadPath}" stroke-width="${spreadWidth}" />`,
    html`<path class="line" d="${path}" />`,
    ...points.map(point => pointRadius > 0 && renderCircle(point, pointRadius)),
  ]);
}

function renderPlot(geometry: TrendGeometry, description: string): Html {
  const { lines, lineWidth, markers } = geometry;
  const { width, height, fontSize } = CHART_FRAME;
  return html`<svg
    viewBox="0 0 ${width} ${height}"
    font-size="${fontSize}"
    role="img"
    aria-label="${description}"
  >
    <path class="grid" d="${geometry.gridPath}" />
    ${markers.map(
      ({ badge, label, path }) =>
        html`<g class="marker">
          <path d="${path}" />
          <rect
            x="${badge.x}"
            y="0.5"
            width="${badge.width}"
            height="${badge.height}"
            rx="${badge.height / 2}"
          />
          ${renderLabels([label], 'middle')}
        </g>`,
    )}
    ${renderLabels(geometry.valueLabels, 'end')} ${renderLabels(geometry.timeLabels, 'middle')}
    ${lines.map(
      (line, index) =>
        html`<g class="line-${index}" stroke-width="${lineWidth}"
          >${renderLine(line, geometry)}</g
        >`,
    )}
  </svg>`;
}

function renderLegend({ lines }: TrendGeometry, localization: Localization): Html {
  return html`<p class="legend detail">
    ${lines.map(
      ({ field }, index) =>
        html`<span>
          <svg class="line-${index}" width="32" height="10" stroke-width="2" aria-hidden="true">
            <path class="line" d="M0 5H32" />
            ${renderCircle({ x: 16, y: 5 }, LEGEND_POINT_RADIUS)}
          </svg>
          ${formatLabel(field.name, localization)}
        </span>`,
    )}
  </p>`;
}

function createChartSection(
  trend: ReportTrend,
  changeDays: ChangeDay[],
  context: PageContext,
): Section {
  const { kind } = trend;
  const geometry = createTrendGeometry(trend, changeDays, CHART_FRAME, context);
  const notes = compact([
    geometry.lines.some(line => line.normalBand) && describeShading(trend, context),
    describeResolution(trend, context),
  ]);
  const caption = createTextBlock(
    [
      { text: formatNameWithUnit(kind.name, kind.fields[0].unit, context), style: 'heading' },
      { text: notes.join(' · '), style: 'detail' },
    ],
    context.width,
  );
  const hasLegend = geometry.lines.length > 1;
  const content = html`<figure>
    <figcaption>${caption.content}</figcaption>
    ${renderPlot(geometry, describeTrend(trend, context))}
    ${hasLegend && renderLegend(geometry, context)}
  </figure>`;
  const plotHeight = (CHART_FRAME.height * context.width) / CHART_FRAME.width;
  const legendHeight = hasLegend ? LINE_HEIGHT_EM * FONT_SIZE : 0;
  return { blocks: [{ content, height: caption.height + plotHeight + legendHeight }] };
}

function createComparisonSection(
  { kind, comparisons }: ReportTrend,
  context: PageContext,
): Section {
  const { t, formatter } = context;
  const describeWindow = ({ average, sampleCount, dayCount }: ComparisonWindow): string => {
    const details = compact([
      formatSampleCount(kind, sampleCount, context),
      dayCount < COMPARISON_DAY_COUNT && t('insights:change.after', { count: dayCount }),
    ]);
    return `${formatFieldNumbers(kind.fields, average, context)} (${details.join(', ')})`;
  };
  return createTableSection(
    {
      className: 'numeric',
      columns: [
        {
          header: t('report:changes.averages', { kind: formatLabel(kind.name, context) }),
          widthPercent: 42,
        },
        { header: t('insights:change.before', { count: COMPARISON_DAY_COUNT }), widthPercent: 24 },
        { header: t('insights:change.after', { count: COMPARISON_DAY_COUNT }), widthPercent: 34 },
      ],
      rowGroups: comparisons.map(({ day, before, after }) => {
        const label = t('report:changes.onDate', {
          date: formatter.formatDate(day.localDate, 'medium'),
          changes: describeChangeDay(day, context),
        });
        return [[label, describeWindow(before), describeWindow(after)]];
      }),
    },
    context,
  );
}

/** Explains the numbered markers of the charts. */
function createChangesSection(changeDays: ChangeDay[], context: PageContext): Section {
  const { t, formatter } = context;
  return createTableSection(
    {
      heading: t('report:changes.title'),
      columns: [
        { header: t('report:changes.marker'), widthPercent: 12 },
        { header: t('report:table.date'), widthPercent: 21 },
        { header: t('report:changes.change'), widthPercent: 67 },
      ],
      rowGroups: changeDays.map(({ ordinal, localDate, changes }) => [
        [
          String(ordinal),
          formatter.formatDate(localDate, 'medium'),
          changes.map(change => ({ text: describeMedicineChange(change, context) })),
        ],
      ]),
    },
    context,
  );
}

/** The medicine changes, then each kind's chart with its averages before and after them. */
export function createChartSections(
  { trends, changeDays }: ReportData,
  context: PageContext,
): Section[] {
  const sections = trends
    .filter(hasChart)
    .flatMap(trend => [
      createChartSection(trend, changeDays, context),
      createComparisonSection(trend, context),
    ]);
  return sections.length > 0 ? [createChangesSection(changeDays, context), ...sections] : [];
}
