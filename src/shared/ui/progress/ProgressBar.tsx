import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type Tone, TONE_COLORS } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { Text } from '../text/Text';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** At the start, such as "Course". */
  label: string;
  /** At the end, in the tone's color, such as "9 days left". */
  value: string;
  /** Defaults to `info`. */
  tone?: Tone;
}

export function ProgressBar({
  progress,
  label,
  value,
  tone = 'info',
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONE_COLORS[tone];
  const percent = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      aria-valuetext={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[background] }]} />
      <View style={styles.labels}>
        <Text variant="detail" color="textSecondary">
          {label}
        </Text>
        <Text variant="labelStrong" color={foreground}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  track: { borderRadius: radius.control, backgroundColor: colors.background, overflow: 'hidden' },
  fill: { position: 'absolute', top: 0, bottom: 0, start: 0 },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
}));
