import type { ReactNode } from 'react';

import type { DoseWarning } from '../../features/doses/recording/doseWarnings';
import type { PressHandler } from '../../shared/ui/buttons/Touchable';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';

export interface PendingWarning extends DoseWarning {
  onConfirm: PressHandler;
}

export interface DoseWarningSheetProps {
  warning: PendingWarning | null;
  onClose: () => void;
}

export function DoseWarningSheet({ warning, onClose }: DoseWarningSheetProps): ReactNode {
  if (warning === null) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={warning.title}
      message={warning.message}
      actions={[
        {
          label: warning.confirmLabel,
          variant: 'tinted',
          onPress: warning.onConfirm,
        },
      ]}
    />
  );
}
