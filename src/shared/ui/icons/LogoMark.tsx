import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/ThemeProvider';

interface LogoMarkProps {
  /** Defaults to 80. */
  size?: number;
}

export function LogoMark({ size = 80 }: LogoMarkProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 80 80"
        fill="none"
        stroke={colors.onGradient}
        strokeWidth={4.5}
      >
        <Rect x={25} y={20} width={30} height={57} rx={15} />
        <Path d="M25 48V35a15 15 0 0 1 30 0v13z" fill={colors.onGradient} stroke="none" />
        <Path
          d="M40 2.5v8M16.5 12l5.5 5.5M63.5 12 58 17.5M7 36h7.5M65.5 36H73"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
