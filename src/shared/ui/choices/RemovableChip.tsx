import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { type Action, type PressHandler, Touchable } from '../buttons/Touchable';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface RemovableChipProps extends Action {
  /** Without it, the remove button is hidden, as for the only time of a schedule. */
  onRemove?: PressHandler;
}

/** A tinted chip for an entered value, such as a time: press to edit it, or remove it. */
export function RemovableChip({
  label,
  onPress,
  accessibilityLabel = label,
  onRemove,
}: RemovableChipProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={styles.chip}>
      <Touchable
        aria-label={accessibilityLabel}
        onPress={onPress}
        style={[styles.target, styles.label, onRemove && styles.labelBeforeButton]}
      >
        <Text variant="bodyStrong" color="accent">
          {label}
        </Text>
      </Touchable>
      {onRemove && (
        <Touchable aria-label={t('remove', { label })} onPress={onRemove} style={styles.target}>
          <Icon icon={X} color="accent" size={18} strokeWidth={2} />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radius.control,
    backgroundColor: colors.accentSubtle,
  },
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, paddingStart: spacing.lg, paddingEnd: spacing.lg },
  labelBeforeButton: { paddingEnd: 0, marginEnd: -spacing.sm },
}));
