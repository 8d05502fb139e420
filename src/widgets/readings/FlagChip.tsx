import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReadingFlag } from '../../features/readings/readingFlag';
import type { Tone } from '../../shared/theme/tones';
import type { PressHandler } from '../../shared/ui/buttons/Touchable';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import type { IconComponent } from '../../shared/ui/icons/Icon';

const FLAG_APPEARANCES: Record<ReadingFlag, { tone: Tone; icon: IconComponent }> = {
  low: { tone: 'warning', icon: ArrowDown },
  normal: { tone: 'success', icon: Check },
  high: { tone: 'danger', icon: ArrowUp },
};

interface FlagChipProps {
  flag: ReadingFlag;
  onPress?: PressHandler;
  accessibilityLabel?: string;
}

export function FlagChip({ flag, ...buttonProps }: FlagChipProps): ReactNode {
  const { t } = useTranslation('readings');
  return <StatusChip {...FLAG_APPEARANCES[flag]} label={t(`flag.${flag}`)} {...buttonProps} />;
}
