import { type ReactNode, useState } from 'react';
import { type DimensionValue, type LayoutChangeEvent, Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { motion } from '../../theme/tokens';
import { usePressableProps } from '../buttons/usePressableProps';
import { Icon, type IconComponent } from '../icons/Icon';
import { Text } from '../text/Text';

const PRESSED_SCALE = 0.92;
const ICON_SIZE = 26;

export const TAB_PADDING = 1;

interface TabBarItemProps {
  label: string;
  icon: IconComponent | undefined;
  isSelected: boolean;
  maxLabelScale: number;
  minWidth: DimensionValue;
  onLabelLayout: (event: LayoutChangeEvent) => void;
  onPress: () => void;
}

export function TabBarItem({
  label,
  icon: Glyph,
  isSelected,
  maxLabelScale,
  minWidth,
  onLabelLayout,
  onPress,
}: TabBarItemProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const pressableProps = usePressableProps({ onPress, onPressIn: () => setIsPressed(true) });
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [
      {
        scale: withSpring(isPressed ? PRESSED_SCALE : 1, {
          duration: motion.shortDurationMs,
          dampingRatio: 0.6,
        }),
      },
    ],
  }));

  return (
    <Pressable
      {...pressableProps}
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPressOut={() => setIsPressed(false)}
      style={[styles.tab, { minWidth }]}
    >
      <Animated.View style={[styles.content, scaleStyle]}>
        {Glyph && (
          <View aria-hidden>
            {/* The fill is a layer of its own, since a filled path would cover earlier strokes. */}
            <View style={styles.iconFill}>
              {isSelected && <Glyph size={ICON_SIZE} strokeWidth={0} fill={colors.accent} />}
            </View>
            <Icon icon={Glyph} size={ICON_SIZE} color={isSelected ? 'accent' : 'iconMuted'} />
          </View>
        )}
        <Text
          // Without a new `key`, `onLayout` would not fire for another `label` of the same width.
          key={label}
          variant="tabLabel"
          color={isSelected ? 'accent' : 'textSecondary'}
          maxFontSizeMultiplier={maxLabelScale}
          onLayout={onLabelLayout}
          isCentered
        >
          {label}
        </Text>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createStyleHook(({ sizes }) => ({
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.tabBar,
    paddingHorizontal: TAB_PADDING,
    paddingTop: 9,
    paddingBottom: 4,
  },
  content: { alignItems: 'center', gap: 3 },
  iconFill: { position: 'absolute', opacity: 0.2 },
}));
