import type { ReactNode } from 'react';
import Svg, { G } from 'react-native-svg';

import { type Drawing, drawingPalette } from '../../../theme/drawings';
import { SHAPE_GRID_SIZE } from '../shapePaths';
import { OUTLINE } from './drawingStyles';
import { PACKAGE_DRAWINGS } from './packageDrawings';
import { PILL_DRAWINGS } from './pillDrawings';

const DRAWINGS = { ...PILL_DRAWINGS, ...PACKAGE_DRAWINGS };

interface DrawingGroupProps {
  drawing: Drawing;
  /** Applied around the center of the grid. Defaults to 1. */
  scale?: number;
}

/** The elements of a drawing, for an `Svg` whose view box is `SHAPE_GRID_SIZE` square. */
export function DrawingGroup({ drawing, scale = 1 }: DrawingGroupProps): ReactNode {
  const Elements = DRAWINGS[drawing.name];
  const offset = (SHAPE_GRID_SIZE * (1 - scale)) / 2;

  return (
    <G {...OUTLINE} transform={`translate(${offset} ${offset}) scale(${scale})`}>
      <Elements
        primaryFill={drawingPalette[drawing.primaryColor]}
        secondaryFill={drawingPalette[drawing.secondaryColor]}
      />
    </G>
  );
}

interface DrawingImageProps {
  drawing: Drawing;
  size: number;
}

/** A decorative drawing without a background. */
export function DrawingImage({ drawing, size }: DrawingImageProps): ReactNode {
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${SHAPE_GRID_SIZE} ${SHAPE_GRID_SIZE}`}
    >
      <DrawingGroup drawing={drawing} />
    </Svg>
  );
}
