import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Icon, type IconComponent } from '../icons/Icon';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

interface ShortcutRowProps {
  shortcuts: { icon: IconComponent; label: string; onPress: () => void }[];
}

/** Capsules of equal width at the top of a tab. They stack at large text sizes. */
export function ShortcutRow({ shortcuts }: ShortcutRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();

  return (
    <View style={[styles.shortcuts, !isTextLarge && styles.row]}>
      {shortcuts.map(({ icon, label, onPress }) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.shortcut, !isTextLarge && styles.column]}
        >
          {!isTextLarge && <Icon icon={icon} color="accent" size={20} strokeWidth={2} />}
          <Text variant="labelStrong" isCentered={isTextLarge}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes, spacing }) => ({
  shortcuts: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
