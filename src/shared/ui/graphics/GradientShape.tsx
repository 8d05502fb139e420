import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { shapePalette } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import type { ShapeColor, ShapeName } from '../../theme/shapes';
import { useTheme } from '../../theme/ThemeProvider';
import { sizes } from '../../theme/tokens';
import { Icon, type IconComponent } from '../icons/Icon';
import { SHAPE_GRID_SIZE, SHAPE_PATHS } from './shapePaths';
import { useSvgId } from './svgProps';

const ICON_SIZE_RATIO = 0.48;

const STOP_OPACITIES = {
  light: { start: 0.56, end: 0.14 },
  dark: { start: 0.6, end: 0.22 },
};

interface GradientShapeProps {
  shape: ShapeName;
  color: ShapeColor;
  /** Defaults to 44, the size in a row. */
  size?: number;
  icon?: IconComponent;
  /** SVG elements to draw over the shape, on a grid of `SHAPE_GRID_SIZE`. */
  children?: ReactNode;
}

export function GradientShape({
  shape,
  color,
  size = sizes.shape,
  icon,
  children,
}: GradientShapeProps): ReactNode {
  const opacities = STOP_OPACITIES[useTheme().colorScheme];
  const gradientId = useSvgId();
  const styles = useStyles();

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox={`0 0 ${SHAPE_GRID_SIZE} ${SHAPE_GRID_SIZE}`}>
        <Defs>
          <LinearGradient id={gradientId} x1={0.1} y1={1} x2={0.9} y2={0}>
            <Stop offset={0} stopColor={shapePalette[color]} stopOpacity={opacities.start} />
            <Stop offset={1} stopColor={shapePalette[color]} stopOpacity={opacities.end} />
          </LinearGradient>
        </Defs>
        <Path d={SHAPE_PATHS[shape]} fill={`url(#${gradientId})`} />
        {children}
      </Svg>
      {icon && (
        <View style={styles.icon}>
          <Icon icon={icon} size={Math.round(size * ICON_SIZE_RATIO)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  icon: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
}));
