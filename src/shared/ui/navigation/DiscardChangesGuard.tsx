import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../sheets/ConfirmSheet';

interface DiscardChangesGuardProps {
  /** While true, leaving the screen asks first. */
  hasChanges: boolean;
  /** Set it after a successful save or delete: the guard then leaves without asking. */
  isFinished: boolean;
}

export function DiscardChangesGuard({
  hasChanges,
  isFinished,
}: DiscardChangesGuardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const leaveScreen = useEffectEvent(() => navigation.goBack());

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      leaveScreen();
    }
  }, [isFinished]);

  if (blockedAction === null) {
    return null;
  }
  return (
    <ConfirmSheet
      isOpen
      onClose={() => setBlockedAction(null)}
      title={t('discardChanges.title')}
      message={t('discardChanges.message')}
      actions={[
        {
          label: t('discardChanges.discard'),
          variant: 'danger',
          onPress: () => navigation.dispatch(blockedAction),
        },
      ]}
      cancelLabel={t('discardChanges.keepEditing')}
    />
  );
}
