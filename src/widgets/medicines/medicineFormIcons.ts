import Cross from 'lucide-react-native/icons/cross';
import Droplet from 'lucide-react-native/icons/droplet';
import Milk from 'lucide-react-native/icons/milk';
import Pill from 'lucide-react-native/icons/pill';
import SprayCan from 'lucide-react-native/icons/spray-can';
import Syringe from 'lucide-react-native/icons/syringe';

import type { MedicineForm } from '../../features/medicines/medicine';
import type { IconComponent } from '../../shared/ui/icons/Icon';
import { RoundTabletIcon } from '../../shared/ui/icons/RoundTabletIcon';

export const MEDICINE_FORM_ICONS: Record<MedicineForm, IconComponent> = {
  tablet: RoundTabletIcon,
  capsule: Pill,
  liquid: Milk,
  injection: Syringe,
  drops: Droplet,
  inhaler: SprayCan,
  other: Cross,
};
