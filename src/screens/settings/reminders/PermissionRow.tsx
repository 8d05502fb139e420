import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../../shared/theme/createStyleHook';
import { Button } from '../../../shared/ui/buttons/Button';
import type { Action } from '../../../shared/ui/buttons/Touchable';
import { StatusChip } from '../../../shared/ui/feedback/StatusChip';
import type { IconComponent } from '../../../shared/ui/icons/Icon';
import { ListRow } from '../../../shared/ui/rows/ListRow';

interface PermissionRowProps {
  permission: 'notifications' | 'channel' | 'insistentChannel' | 'exactAlarms' | 'battery';
  icon: IconComponent;
  isAllowed: boolean;
  /** Shown, with an explanation, while `isAllowed` is false. */
  fixAction: Action;
}

export function PermissionRow({
  permission,
  icon,
  isAllowed,
  fixAction,
}: PermissionRowProps): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const styles = useStyles();
  const title = t(`permissions.${permission}.title`);

  const statusChip = isAllowed ? (
    <StatusChip tone="success" icon={Check} label={t(`permissions.${permission}.allowed`)} />
  ) : (
    <StatusChip tone="warning" icon={CircleAlert} label={t(`permissions.${permission}.denied`)} />
  );

  return (
    <View style={styles.row}>
      <ListRow
        icon={icon}
        title={title}
        description={isAllowed ? undefined : t(`permissions.${permission}.help`)}
        trailing={statusChip}
      />
      {!isAllowed && (
        <Button
          {...fixAction}
          accessibilityLabel={t('common:labelWithValue', { label: fixAction.label, value: title })}
          variant="tinted"
          isCompact
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  row: { paddingHorizontal: spacing.lg },
  button: { marginBottom: spacing.md },
}));
