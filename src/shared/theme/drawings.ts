export const PILL_SHAPES = ['round', 'oval', 'oblong', 'diamond', 'capsule', 'softgel'] as const;

export const DRAWING_COLORS = [
  'white',
  'yellow',
  'peach',
  'pink',
  'red',
  'brown',
  'green',
  'blue',
  'lilac',
] as const;

export type PillShape = (typeof PILL_SHAPES)[number];
export type DrawingColor = (typeof DRAWING_COLORS)[number];
export type PackageShape =
  'liquid' | 'injection' | 'drops' | 'inhaler' | 'patch' | 'cream' | 'spray' | 'box';

export interface Drawing {
  name: PillShape | PackageShape;
  primaryColor: DrawingColor;
  /** Only the `capsule` drawing uses it, for its second half. */
  secondaryColor: DrawingColor;
}

/** A drawing shows a real object, so its colors are the same in both color schemes. */
export const drawingPalette: Record<DrawingColor | 'ink', string> = {
  white: '#FFFFFF',
  yellow: '#FFD966',
  peach: '#FFB38A',
  pink: '#FFA8C5',
  red: '#F0605D',
  brown: '#C08A5E',
  green: '#7ED0A0',
  blue: '#62AEF5',
  lilac: '#B9A5F5',
  ink: '#1D1A49',
};

/** The drawing of each medicine form, until the user chooses another. */
export const FORM_DRAWINGS = {
  tablet: { name: 'round', primaryColor: 'white', secondaryColor: 'white' },
  capsule: { name: 'capsule', primaryColor: 'red', secondaryColor: 'white' },
  liquid: { name: 'liquid', primaryColor: 'brown', secondaryColor: 'white' },
  injection: { name: 'injection', primaryColor: 'lilac', secondaryColor: 'white' },
  drops: { name: 'drops', primaryColor: 'blue', secondaryColor: 'white' },
  inhaler: { name: 'inhaler', primaryColor: 'blue', secondaryColor: 'white' },
  patch: { name: 'patch', primaryColor: 'peach', secondaryColor: 'white' },
  cream: { name: 'cream', primaryColor: 'pink', secondaryColor: 'white' },
  spray: { name: 'spray', primaryColor: 'green', secondaryColor: 'white' },
  other: { name: 'box', primaryColor: 'green', secondaryColor: 'white' },
} satisfies Record<string, Drawing>;
