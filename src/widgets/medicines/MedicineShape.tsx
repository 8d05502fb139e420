import type { ReactNode } from 'react';

import { getDrawing, type MedicineAppearance } from '../../features/medicines/medicine';
import { DrawingGroup } from '../../shared/ui/graphics/drawings/DrawingGroup';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';

const DRAWING_SCALE = 0.82;

interface MedicineShapeProps {
  appearance: MedicineAppearance;
  size?: number;
}

/** A medicine's badge: its drawing on its gradient shape. */
export function MedicineShape({ appearance, size }: MedicineShapeProps): ReactNode {
  return (
    <GradientShape shape={appearance.shape} color={appearance.color} size={size}>
      <DrawingGroup drawing={getDrawing(appearance)} scale={DRAWING_SCALE} />
    </GradientShape>
  );
}
