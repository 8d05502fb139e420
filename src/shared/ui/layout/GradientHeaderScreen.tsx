import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '../../theme/createStyleHook';
import { motion } from '../../theme/tokens';
import { GradientFill } from '../graphics/GradientFill';
import { GradientHeader } from './GradientHeader';
import { ScreenScrollView, type ScreenScrollViewProps } from './ScreenScrollView';
import { ScreenStatusBar } from './ScreenStatusBar';

type GradientHeaderScreenProps = Pick<ScreenScrollViewProps, 'header' | 'footer' | 'children'>;

/** A scrolling screen that shows `header` inside a `GradientHeader`. */
export function GradientHeaderScreen({
  header,
  ...scrollViewProps
}: GradientHeaderScreenProps): ReactNode {
  const styles = useStyles();
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <View style={styles.screen}>
      <ScreenScrollView
        {...scrollViewProps}
        header={<GradientHeader>{header}</GradientHeader>}
        bounces={false}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > 0)}
      />
      <GradientStatusBar isScrolled={isScrolled} />
    </View>
  );
}

interface GradientStatusBarProps {
  isScrolled: boolean;
}

/** The last child of a screen whose scrolling content starts with a `GradientHeader`. */
export function GradientStatusBar({ isScrolled }: GradientStatusBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const styles = useStyles();

  // The light status bar text needs a dark backing once the header has scrolled away.
  const backingStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isScrolled ? 1 : 0, { duration: motion.shortDurationMs }),
  }));

  return (
    <Animated.View style={[styles.statusBarBacking, { height: insets.top }, backingStyle]}>
      <ScreenStatusBar isOverGradient />
      <GradientFill gradient="header" direction="horizontal" />
    </Animated.View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  statusBarBacking: { position: 'absolute', top: 0, start: 0, end: 0 },
}));
