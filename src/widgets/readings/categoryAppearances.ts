import Droplet from 'lucide-react-native/icons/droplet';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';

import type { ReadingCategory } from '../../features/readings/reading';
import type { ShapeColor } from '../../shared/theme/shapeColors';
import type { IconComponent } from '../../shared/ui/icons/Icon';

export const CATEGORY_APPEARANCES: Record<
  ReadingCategory,
  { icon: IconComponent; color: ShapeColor }
> = {
  bp: { icon: HeartPulse, color: 'red' },
  sugar: { icon: Droplet, color: 'orange' },
  oxygen: { icon: Wind, color: 'blue' },
  weight: { icon: Weight, color: 'teal' },
  sleep: { icon: Moon, color: 'indigo' },
};
