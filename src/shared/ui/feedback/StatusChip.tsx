import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { type PressHandler, Touchable } from '../buttons/Touchable';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';

interface StatusChipProps {
  tone: Tone;
  icon: IconComponent;
  label: string;
  /** As tall as a line of text, for a chip between lines. */
  isCompact?: boolean;
  /** Makes the chip a button. In an `ItemRow` it is then the `control`, not `trailing`. */
  onPress?: PressHandler;
  /** Replaces `label` for screen readers while the chip is a button. */
  accessibilityLabel?: string;
}

export function StatusChip({
  tone,
  icon,
  label,
  isCompact = false,
  onPress,
  accessibilityLabel,
}: StatusChipProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];

  const chip = (
    <View
      style={[styles.chip, isCompact && styles.compact, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={14} strokeWidth={2.4} />
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );

  if (!onPress) {
    return chip;
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ radius, sizes, spacing }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingStart: spacing.sm,
    paddingEnd: 10,
    paddingVertical: 5,
    borderRadius: radius.control,
  },
  compact: { paddingStart: 6, paddingEnd: spacing.sm, paddingVertical: 1 },
  target: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingVertical: spacing.sm },
}));
