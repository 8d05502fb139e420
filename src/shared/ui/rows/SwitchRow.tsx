import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { motion } from '../../theme/tokens';
import { Touchable } from '../buttons/Touchable';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;
const TRACK_PADDING = 3;

interface SwitchRowProps extends Pick<RowContentProps, 'title' | 'icon' | 'description'> {
  value: boolean;
  onChange: (value: boolean) => unknown;
}

/** The whole row is the switch, so its target is far larger than the track. */
export function SwitchRow({ value, onChange, ...contentProps }: SwitchRowProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: motion.shortDurationMs }) },
    ],
  }));

  const track = (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );

  return (
    <Touchable
      role="switch"
      aria-label={contentProps.title}
      accessibilityHint={contentProps.description}
      aria-checked={value}

      onPress={() => onChange(!value)}
    >
      {isTextLarge ? (
        <RowContent {...contentProps} trailing={track} />
      ) : (
        <RowContent {...contentProps} indicator={track} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * TRACK_PADDING,
    marginVertical: spacing.xs,
    padding: TRACK_PADDING,
    borderRadius: radius.full,
    backgroundColor: colors.iconMuted,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.full,
    backgroundColor: colors.surface,
  },
}));
