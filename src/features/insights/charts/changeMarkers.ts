import last from 'lodash/last';
import uniq from 'lodash/uniq';

import type { MedicineChange } from '../../medicines/regimen/medicineChanges';
import { type ChartLabel, getBaselineY, getTimeX, type Point, type TimeAxis } from './timeAxis';

export const MARKER_RADIUS = 10;

/** A numbered badge above the plot, with a vertical line for each date of its changes. */
export interface ChangeMarker {
  center: Point;
  label: ChartLabel;
  path: string;
  changes: MedicineChange[];
}

/** Changes whose badges would overlap share one marker. `changes` is in chronological order. */
export function createChangeMarkers(changes: MedicineChange[], axis: TimeAxis): ChangeMarker[] {
  const clusters: { x: number; changes: MedicineChange[] }[] = [];
  for (const change of changes) {
    const x = Math.min(getTimeX(axis, change.localDate), axis.endX - MARKER_RADIUS - 1);
    const previousCluster = last(clusters);
    if (previousCluster && x - previousCluster.x <= 2 * MARKER_RADIUS) {
      previousCluster.changes.push(change);
    } else {
      clusters.push({ x, changes: [change] });
    }
  }

  return clusters.map((cluster, index) => {
    const center = { x: cluster.x, y: MARKER_RADIUS + 1 };
    const dates = uniq(cluster.changes.map(change => change.localDate));
    return {
      center,
      label: { x: center.x, y: getBaselineY(center.y), text: String(index + 1) },
      path: dates
        .map(
          date => `M${center.x} ${center.y}L${getTimeX(axis, date)} ${3 * MARKER_RADIUS}V${axis.y}`,
        )
        .join(''),
      changes: cluster.changes,
    };
  });
}
