import type { ReactNode } from 'react';

import type { MedicineAppearance } from '../../features/medicines/medicine';
import { GradientShape } from '../../shared/ui/graphics/GradientShape';
import { MEDICINE_FORM_ICONS } from './medicineFormIcons';

interface MedicineShapeProps {
  appearance: MedicineAppearance;
  size?: number;
}

export function MedicineShape({
  appearance: { form, shape, color },
  size,
}: MedicineShapeProps): ReactNode {
  return <GradientShape shape={shape} color={color} icon={MEDICINE_FORM_ICONS[form]} size={size} />;
}
