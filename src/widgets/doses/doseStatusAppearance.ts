import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Minus from 'lucide-react-native/icons/minus';

import type { DoseStatus } from '../../features/doses/doseEvent';
import type { Tone } from '../../shared/theme/tones';
import type { IconComponent } from '../../shared/ui/icons/Icon';

export const DOSE_STATUS_APPEARANCE: Record<DoseStatus, { tone: Tone; icon: IconComponent }> = {
  pending: { tone: 'info', icon: Clock },
  taken: { tone: 'success', icon: Check },
  skipped: { tone: 'neutral', icon: Minus },
  missed: { tone: 'danger', icon: CircleAlert },
};
