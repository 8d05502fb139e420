export const SHAPE_NAMES = [
  'scallop',
  'square',
  'hexagon',
  'circle',
  'diamond',
  'triangle',
] as const;

export type ShapeName = (typeof SHAPE_NAMES)[number];

export const SHAPE_COLORS = [
  'red',
  'orange',
  'yellow',
  'green',
  'teal',
  'blue',
  'indigo',
  'magenta',
] as const;

export type ShapeColor = (typeof SHAPE_COLORS)[number];
