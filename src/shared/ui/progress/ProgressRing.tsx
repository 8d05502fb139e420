import clamp from 'lodash/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { getImageAccessibilityProps } from '../graphics/svgProps';
import { Text } from '../text/Text';

const RING_SIZES = {
  small: { diameter: 36, strokeWidth: 3.5, textVariant: 'labelStrong' },
  large: { diameter: 90, strokeWidth: 8, textVariant: 'value' },
} as const;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Short text in the center, such as "2/6". */
  label: string;
  /** 36 or 90 points. */
  size: keyof typeof RING_SIZES;
  color: ColorName;
  /** `null` draws no track. */
  trackColor?: ColorName | null;
  labelColor?: ColorName;
  /** Omit it inside a control that has its own label. */
  accessibilityLabel?: string;
}

export function ProgressRing({
  progress,
  label,
  size,
  color,
  trackColor = 'track',
  labelColor = 'textPrimary',
  accessibilityLabel,
}: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  const { diameter, strokeWidth, textVariant } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      {...getImageAccessibilityProps(accessibilityLabel)}
      style={{ width: diameter, height: diameter }}
    >
      <Svg width={diameter} height={diameter}>
        {trackColor && <Circle {...circle} stroke={colors[trackColor]} />}
        {progress > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * clamp(progress, 0, 1), circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View style={styles.label}>
        <Text variant={textVariant} color={labelColor} maxFontSizeMultiplier={1.1}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  label: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
