import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../buttons/Button';
import type { ButtonVariant } from '../buttons/buttonVariants';
import type { Action } from '../buttons/Touchable';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'footer'> {
  /** Pressing one calls `onClose`, then its `onPress`. `variant` defaults to `primary`. */
  actions: (Action & { variant?: ButtonVariant; isDisabled?: boolean })[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

export function ConfirmSheet({
  actions,
  cancelLabel,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();

  function runAction(action: Action): unknown {
    sheetProps.onClose();
    return action.onPress();
  }

  const footer = (
    <>
      {actions.map(action => (
        <Button key={action.label} {...action} onPress={() => runAction(action)} />
      ))}
      <Button variant="muted" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
    </>
  );

  return <BottomSheet {...sheetProps} footer={footer} />;
}
