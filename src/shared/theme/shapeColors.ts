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
