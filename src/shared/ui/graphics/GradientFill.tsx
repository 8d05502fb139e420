import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { Gradients } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { useSvgId } from './svgProps';

interface GradientFillProps {
  gradient: keyof Gradients;
  /** Defaults to `diagonal`. */
  direction?: 'diagonal' | 'horizontal';
}

/** Fills its parent, which clips it with `overflow: 'hidden'` if it has rounded corners. */
export function GradientFill({ gradient, direction = 'diagonal' }: GradientFillProps): ReactNode {
  const stopColors = useTheme().gradients[gradient];
  const gradientId = useSvgId();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.fill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={1}
            y2={direction === 'diagonal' ? 1 : 0}
          >
            {stopColors.map((stopColor, index) => (
              <Stop
                key={stopColor}
                offset={index / (stopColors.length - 1)}
                stopColor={stopColor}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  fill: { position: 'absolute', inset: 0, pointerEvents: 'none' },
}));
