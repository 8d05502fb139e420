import type { Localization } from '../../../shared/i18n/localization';
import { MARKER_RADIUS } from '../../insights/charts/changeMarkers';
import type { ChartLabel, Point } from '../../insights/charts/timeAxis';
import { createTrendGeometry, type TrendGeometry } from '../../insights/charts/trendGeometry';
import { describeMedicineChanges, describeTrend } from '../../insights/describeTrend';
import type { Trend } from '../../insights/trend';
import type { MedicineChange } from '../../medicines/regimen/medicineChanges';
import { formatNameWithUnit } from '../../readings/formatReading';
import { formatLabel } from '../../readings/kinds/label';
import { type Html, html } from './html';

const CHART_SIZE = { width: 690, height: 172 };
const LEGEND_POINT_RADIUS = 3.5;

function renderLabels(labels: ChartLabel[], anchor: 'middle' | 'end'): Html[] {
  return labels.map(
    ({ x, y, text }) => html`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`,
  );
}

function renderCircle({ x, y }: Point, radius: number): Html {
  return html`<circle cx="${x}" cy="${y}" r="${radius}" />`;
}

function renderPlot(geometry: TrendGeometry, description: string): Html {
  const { lines, lineWidth, markers, pointRadius } = geometry;
  return html`<svg
    viewBox="0 0 ${CHART_SIZE.width} ${CHART_SIZE.height}"
    role="img"
    aria-label="${description}"
  >
    <path class="grid" d="${geometry.gridPath}" />
    ${markers.map(({ center, path }) => html`<g class="marker"><path d="${path}" />${renderCircle(center, MARKER_RADIUS)}</g>`)}
    ${renderLabels(geometry.valueLabels, 'end')}
    ${renderLabels([...geometry.dayLabels, ...markers.map(marker => marker.label)], 'middle')}
    ${lines.map(
      ({ path, points }, index) =>
        html`<g class="line-${index}" stroke-width="${lineWidth}">
          <path d="${path}" />
          ${pointRadius > 0 && points.map(point => renderCircle(point, pointRadius))}
        </g>`,
    )}
  </svg>`;
}

function renderLineLegend({ lines }: TrendGeometry, localization: Localization): Html[] {
  return lines.map(
    ({ field }, index) =>
      html`<span>
        <svg class="line-${index}" width="32" height="10" stroke-width="2" aria-hidden="true">
          <path d="M0 5H32" />
          ${renderCircle({ x: 16, y: 5 }, LEGEND_POINT_RADIUS)}
        </svg>
        ${formatLabel(field.name, localization)}
      </span>`,
  );
}

function renderChangeLegend({ axis, markers }: TrendGeometry, localization: Localization): Html[] {
  return markers.map(
    ({ label, changes }) =>
      html`<span>
        <span class="badge">${label.text}</span>
        ${describeMedicineChanges(changes, axis, localization).join(' · ')}
      </span>`,
  );
}

export function renderChart(
  trend: Trend,
  changes: MedicineChange[],
  localization: Localization,
): Html {
  const { kind } = trend;
  const geometry = createTrendGeometry(trend, changes, CHART_SIZE, localization);
  return html`<figure>
    <figcaption>
      <h2>${formatNameWithUnit(kind.name, kind.fields[0].unit, localization)}</h2>
      ${geometry.lines.length > 1 && renderLineLegend(geometry, localization)}
    </figcaption>
    ${renderPlot(geometry, describeTrend(trend, localization))}
    <div class="changes">${renderChangeLegend(geometry, localization)}</div>
  </figure>`;
}
