import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import type { Action } from '../buttons/Action';
import { Button } from '../buttons/Button';
import type { ButtonVariant } from '../buttons/buttonVariants';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';

interface ConfirmSheetProps extends Omit<BottomSheetProps, 'children'> {
  /** Pressing one calls `onClose`, then its `onPress`. `variant` defaults to `primary`. */
  actions: (Action & { variant?: ButtonVariant; isDisabled?: boolean })[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  /** Shown between the message and the buttons. */
  children?: ReactNode;
}

export function ConfirmSheet({
  actions,
  cancelLabel,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  function runAction(action: Action): unknown {
    sheetProps.onClose();
    return action.onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View style={styles.buttons}>
        {actions.map(action => (
          <Button key={action.label} {...action} onPress={() => runAction(action)} />
        ))}
        <Button variant="muted" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
      </View>
    </BottomSheet>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  buttons: { gap: spacing.sm, paddingTop: spacing.sm },
}));
