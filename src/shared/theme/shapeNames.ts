export const SHAPE_NAMES = [
  'scallop',
  'square',
  'hexagon',
  'circle',
  'diamond',
  'triangle',
] as const;

export type ShapeName = (typeof SHAPE_NAMES)[number];
