import { drawingPalette } from '../../../theme/drawings';

export interface DrawingFills {
  primaryFill: string;
  secondaryFill: string;
}

export const { ink: INK, white: WHITE } = drawingPalette;

/** Set on a drawing's root group. A shape that has no outline sets `stroke` to `none`. */
export const OUTLINE = {
  stroke: INK,
  strokeOpacity: 0.3,
  strokeWidth: 1,
  strokeLinejoin: 'round',
} as const;

export const MARKING = { strokeOpacity: 0.22, strokeWidth: 1.5, strokeLinecap: 'round' } as const;

export const HIGHLIGHT = {
  fill: 'none',
  stroke: WHITE,
  strokeOpacity: 0.75,
  strokeWidth: 2,
  strokeLinecap: 'round',
} as const;
