import range from 'lodash/range';

import type { ShapeName } from '../../theme/shapes';

/** The side of the square that every path is drawn in. */
export const SHAPE_GRID_SIZE = 48;

const CENTER = SHAPE_GRID_SIZE / 2;
const SCALLOP_LOBE_COUNT = 10;

interface Point {
  x: number;
  y: number;
}

interface RoundedPolygon {
  cornerCount: number;
  /** Distance from the center to a corner before rounding. */
  cornerDistance: number;
  firstCornerDegrees: number;
  /** The fraction of a side, up to 0.5, that each corner's curve takes. */
  rounding: number;
  centerY?: number;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

function getPolarPoint(distance: number, degrees: number, centerY = CENTER): Point {
  return {
    x: CENTER + distance * Math.cos(toRadians(degrees)),
    y: centerY + distance * Math.sin(toRadians(degrees)),
  };
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return { x: from.x + (to.x - from.x) * fraction, y: from.y + (to.y - from.y) * fraction };
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function buildPolygonPath({
  cornerCount,
  cornerDistance,
  firstCornerDegrees,
  rounding,
  centerY,
}: RoundedPolygon): string {
  const getCorner = (index: number): Point =>
    getPolarPoint(cornerDistance, firstCornerDegrees + (index * 360) / cornerCount, centerY);

  const curves = range(cornerCount).map(index => {
    const corner = getCorner(index);
    const curveStart = interpolatePoint(corner, getCorner(index - 1), rounding);
    const curveEnd = interpolatePoint(corner, getCorner(index + 1), rounding);
    return `${formatPoint(curveStart)}Q${formatPoint(corner)} ${formatPoint(curveEnd)}`;
  });
  return `M${curves.join('L')}Z`;
}

function buildScallopPath(): string {
  const points = range(0, 360, 3).map(degrees =>
    getPolarPoint(23 + 0.9 * Math.cos(toRadians(degrees * SCALLOP_LOBE_COUNT)), degrees),
  );
  return `M${points.map(formatPoint).join('L')}Z`;
}

export const SHAPE_PATHS: Record<ShapeName, string> = {
  scallop: buildScallopPath(),
  circle: 'M1 24a23 23 0 1 0 46 0a23 23 0 1 0-46 0Z',
  square: buildPolygonPath({
    cornerCount: 4,
    cornerDistance: 30.5,
    firstCornerDegrees: 45,
    rounding: 0.38,
  }),
  diamond: buildPolygonPath({
    cornerCount: 4,
    cornerDistance: 28.2,
    firstCornerDegrees: 0,
    rounding: 0.3,
  }),
  hexagon: buildPolygonPath({
    cornerCount: 6,
    cornerDistance: 25.8,
    firstCornerDegrees: 30,
    rounding: 0.28,
  }),
  triangle: buildPolygonPath({
    cornerCount: 3,
    cornerDistance: 40,
    firstCornerDegrees: 30,
    rounding: 0.5,
    centerY: 26.5,
  }),
};
