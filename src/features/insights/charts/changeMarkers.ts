import clamp from 'lodash/clamp';

import type { Localization } from '../../../shared/i18n/localization';
import { type ChangeDay, describeChangeDay } from '../changeDays';
import { type ChartLabel, estimateLabelWidth, getBaselineY } from './chartFrame';
import { getTimeX, type TimeAxis } from './timeAxis';

const BADGE_HEIGHT_EM = 1.7;
const BADGE_PADDING_EM = 0.45;
const MIN_BADGE_GAP = 2;
/** The height within which a line runs from its badge to its date. */
const CONNECTOR_HEIGHT = 8;

/** A badge above the plot, with a vertical line for each of its dates. */
export interface ChangeMarker {
  days: ChangeDay[];
  /** Its top edge is that of the chart. */
  badge: { x: number; width: number; height: number };
  label: ChartLabel;
  path: string;
}

export function getMarkerRowHeight(fontSize: number): number {
  return BADGE_HEIGHT_EM * fontSize + CONNECTOR_HEIGHT;
}

function createMarker(days: ChangeDay[], text: string, axis: TimeAxis): ChangeMarker {
  const { fontSize } = axis;
  const dateXs = days.map(day => getTimeX(axis, day.localDate));
  const height = BADGE_HEIGHT_EM * fontSize;
  const width = Math.max(
    height,
    estimateLabelWidth(text, fontSize) + 2 * BADGE_PADDING_EM * fontSize,
  );
  const x = clamp((Math.min(...dateXs) + Math.max(...dateXs) - width) / 2, 0, axis.endX - width);
  const createLine = (dateX: number): string => {
    const startX = clamp(dateX, x + height / 2, x + width - height / 2);
    return `M${startX} ${height}L${dateX} ${getMarkerRowHeight(fontSize)}V${axis.y}`;
  };
  return {
    days,
    badge: { x, width, height },
    label: { x: x + width / 2, y: getBaselineY(height / 2, fontSize), text },
    path: dateXs.map(createLine).join(''),
  };
}

/** "3" for one day, "3–5" for several. */
function createNumberedMarker(days: ChangeDay[], axis: TimeAxis): ChangeMarker {
  const ordinals = days.map(day => day.ordinal);
  const first = Math.min(...ordinals);
  return createMarker(
    days,
    days.length > 1 ? `${first}–${Math.max(...ordinals)}` : `${first}`,
    axis,
  );
}

/** Days whose badges would overlap share one marker. */
function createNumberedMarkers(days: ChangeDay[], axis: TimeAxis): ChangeMarker[] {
  const markers: ChangeMarker[] = [];

  function addMarker(marker: ChangeMarker): void {
    const previous = markers.at(-1);
    if (previous && previous.badge.x + previous.badge.width + MIN_BADGE_GAP > marker.badge.x) {
      markers.pop();
      addMarker(createNumberedMarker([...previous.days, ...marker.days], axis));
    } else {
      markers.push(marker);
    }
  }

  days.forEach(day => addMarker(createNumberedMarker([day], axis)));
  return markers;
}

/** A single day shows its changes if their text fits, or else its date. Several are numbered. */
export function createChangeMarkers(
  days: ChangeDay[],
  axis: TimeAxis,
  localization: Localization,
): ChangeMarker[] {
  const [firstDay] = days;
  if (firstDay === undefined || days.length > 1) {
    return createNumberedMarkers(days, axis);
  }
  const marker = createMarker(days, describeChangeDay(firstDay, localization), axis);
  const dateText = localization.formatter.formatDate(firstDay.localDate, 'shortMonthDay');
  return [marker.badge.width <= axis.endX ? marker : createMarker(days, dateText, axis)];
}
