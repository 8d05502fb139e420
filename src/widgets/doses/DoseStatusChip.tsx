import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import History from 'lucide-react-native/icons/history';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseStatus } from '../../features/doses/doseEvent';
import type { Tone } from '../../shared/theme/colors';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import type { IconComponent } from '../../shared/ui/icons/Icon';

export const STATUS_APPEARANCE: Record<DoseStatus, { tone: Tone; icon: IconComponent }> = {
  pending: { tone: 'info', icon: Clock },
  taken: { tone: 'success', icon: Check },
  skipped: { tone: 'neutral', icon: Minus },
  earlier: { tone: 'neutral', icon: History },
  missed: { tone: 'danger', icon: CircleAlert },
};

interface DoseStatusChipProps {
  status: DoseStatus;
  isCompact?: boolean;
}

export function DoseStatusChip({ status, isCompact }: DoseStatusChipProps): ReactNode {
  const { t } = useTranslation('doses');

  return (
    <StatusChip
      {...STATUS_APPEARANCE[status]}
      isCompact={isCompact}
      label={t(`status.${status}`)}
    />
  );
}
