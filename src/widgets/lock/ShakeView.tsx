import { type ReactNode, useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { motion } from '../../shared/theme/tokens';

const SHAKE_OFFSETS = [-12, 12, -8, 6, 0];
const STEP_CONFIG = { duration: motion.longDurationMs / SHAKE_OFFSETS.length };

interface ShakeViewProps {
  /** The view shakes once each time this becomes true, unless Reduce Motion is on. */
  shouldShake: boolean;
  children: ReactNode;
}

export function ShakeView({ shouldShake, children }: ShakeViewProps): ReactNode {
  const offset = useSharedValue(0);
  const shakeStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  useEffect(() => {
    if (shouldShake) {
      offset.set(withSequence(...SHAKE_OFFSETS.map(value => withTiming(value, STEP_CONFIG))));
    }
  }, [offset, shouldShake]);

  return <Animated.View style={shakeStyle}>{children}</Animated.View>;
}
