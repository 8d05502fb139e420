import type { ReactNode } from 'react';
import type { LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { motion } from '../../theme/tokens';

interface SegmentThumbProps {
  /** The layout of the selected segment. */
  layout: LayoutRectangle;
}

export function SegmentThumb({ layout: { x, y, width, height } }: SegmentThumbProps): ReactNode {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const timing = { duration: motion.mediumDurationMs };
    return {
      width: withTiming(width, timing),
      height: withTiming(height, timing),
      transform: [{ translateX: withTiming(x, timing) }, { translateY: withTiming(y, timing) }],
    };
  });

  return <Animated.View style={[styles.thumb, animatedStyle]} />;
}

const useStyles = createStyleHook(({ colors, radius, spacing }) => ({
  // The border insets the thumb, while each segment keeps the track's full height as its target.
  thumb: {
    position: 'absolute',
    top: 0,
    start: 0,
    borderWidth: spacing.xs,
    borderColor: colors.track,
    borderRadius: radius.control,
    backgroundColor: colors.segmentThumb,
  },
}));
