import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { Icon, type IconComponent } from '../icons/Icon';
import { useColumnLayout } from '../layout/useColumnLayout';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { Text } from '../text/Text';
import { Touchable } from './Touchable';

const ICON_SIZE = 20;
/** Half of what a column holds besides its label: the icon, two gaps and the padding. */
const COLUMN_PADDING = (ICON_SIZE + 4 * spacing.sm) / 2;

interface ShortcutRowProps {
  shortcuts: { icon: IconComponent; label: string; onPress: () => void }[];
}

/** Capsules at the top of a tab, equally wide if their labels fit. They stack at large text. */
export function ShortcutRow({ shortcuts }: ShortcutRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const columns = useColumnLayout(shortcuts.length, COLUMN_PADDING);
  const styles = useStyles();
  const columnStyle = columns.fitsEqualColumns ? styles.equalColumn : styles.fittedColumn;

  return (
    <View onLayout={columns.measureRow} style={[styles.shortcuts, !isTextLarge && styles.row]}>
      {shortcuts.map(({ icon, label, onPress }, index) => (
        <Touchable
          key={label}
          onPress={onPress}
          style={[styles.shortcut, !isTextLarge && columnStyle]}
        >
          {!isTextLarge && <Icon icon={icon} color="accent" size={ICON_SIZE} strokeWidth={2} />}
          <Text
            variant="labelStrong"
            isCentered={isTextLarge}
            onLayout={event => columns.measureLabel(index, event)}
          >
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, sizes }) => ({
  shortcuts: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  equalColumn: { flex: 1 },
  fittedColumn: { flexGrow: 1, flexShrink: 1 },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
}));
