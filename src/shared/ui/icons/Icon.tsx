import type { LucideProps } from 'lucide-react-native';
import type { ComponentType, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/ThemeProvider';

export type IconComponent = ComponentType<LucideProps>;

interface IconProps {
  icon: IconComponent;
  /** Defaults to `textPrimary`. */
  color?: ColorName;
  /** Defaults to 22. */
  size?: number;
  strokeWidth?: number;
}

/** A decorative icon in a theme color. The control or text beside it carries the label. */
export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = 22,
  strokeWidth = 1.8,
}: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
