import { type ReactNode, useEffect, useState } from 'react';

import type { DoseWarning } from '../../features/doses/recording/doseWarnings';
import type { PressHandler } from '../../shared/ui/buttons/Touchable';
import { ConfirmSheet } from '../../shared/ui/sheets/ConfirmSheet';
import { DOUBLE_TAP_INTERVAL_MS } from './doubleTapInterval';

export interface PendingWarning extends DoseWarning {
  onConfirm: PressHandler;
}

export interface DoseWarningSheetProps {
  warning: PendingWarning | null;
  onClose: () => void;
}

export function DoseWarningSheet({ warning, onClose }: DoseWarningSheetProps): ReactNode {
  const [isConfirmable, setIsConfirmable] = useState(false);

  // The sheet can slide in under the finger, where a double tap would confirm it unread.
  useEffect(() => {
    if (warning === null) {
      return undefined;
    }
    const timerId = setTimeout(() => setIsConfirmable(true), DOUBLE_TAP_INTERVAL_MS);
    return () => {
      clearTimeout(timerId);
      setIsConfirmable(false);
    };
  }, [warning]);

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
          isDisabled: !isConfirmable,
          onPress: warning.onConfirm,
        },
      ]}
    />
  );
}
