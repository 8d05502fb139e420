import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DoseStatus } from '../../features/doses/doseEvent';
import { StatusChip } from '../../shared/ui/feedback/StatusChip';
import { DOSE_STATUS_APPEARANCE } from './doseStatusAppearance';

interface DoseStatusChipProps {
  status: DoseStatus;
}

export function DoseStatusChip({ status }: DoseStatusChipProps): ReactNode {
  const { t } = useTranslation('doses');

  return <StatusChip {...DOSE_STATUS_APPEARANCE[status]} label={t(`status.${status}`)} />;
}
