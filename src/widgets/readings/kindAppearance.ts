import Activity from 'lucide-react-native/icons/activity';
import Droplet from 'lucide-react-native/icons/droplet';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Gauge from 'lucide-react-native/icons/gauge';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Moon from 'lucide-react-native/icons/moon';
import Ruler from 'lucide-react-native/icons/ruler';
import TestTubeDiagonal from 'lucide-react-native/icons/test-tube-diagonal';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Weight from 'lucide-react-native/icons/weight';
import Wind from 'lucide-react-native/icons/wind';
import Zap from 'lucide-react-native/icons/zap';

import type { ReadingKind, ReadingKindType } from '../../features/readings/kinds/readingKind';
import type { ShapeColor } from '../../shared/theme/shapes';
import type { IconComponent } from '../../shared/ui/icons/Icon';

interface KindAppearance {
  icon: IconComponent;
  color: ShapeColor;
}

const KIND_APPEARANCES: Record<ReadingKindType, KindAppearance> = {
  bp: { icon: HeartPulse, color: 'red' },
  sugar: { icon: Droplet, color: 'orange' },
  oxygen: { icon: Wind, color: 'blue' },
  weight: { icon: Weight, color: 'teal' },
  sleep: { icon: Moon, color: 'indigo' },
  temperature: { icon: Thermometer, color: 'orange' },
  pulse: { icon: Activity, color: 'magenta' },
  inr: { icon: TestTubeDiagonal, color: 'red' },
  hba1c: { icon: FlaskConical, color: 'yellow' },
  peakFlow: { icon: Gauge, color: 'green' },
  symptom: { icon: Zap, color: 'magenta' },
  custom: { icon: Ruler, color: 'blue' },
};

export function getKindAppearance({ type }: Pick<ReadingKind, 'type'>): KindAppearance {
  return KIND_APPEARANCES[type];
}
