import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { shapePalette } from '../../shared/theme/colors';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import type { ShapeColor } from '../../shared/theme/shapes';

const HEIGHT = 34;
const POINT_RADIUS = 3.5;
/** Leaves some of the tinted area under the lowest point. */
const BOTTOM_PADDING = 7;

interface SparklineProps {
  /** Oldest first, evenly spaced. At least one. */
  values: number[];
  /** The least difference between values that fills the height. */
  minSpan: number;
  color: ShapeColor;
}

/** A trend without axes. It is decorative: its parent states the figures. */
export function Sparkline({ values, minSpan, color }: SparklineProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);

  const min = Math.min(...values);
  const max = Math.max(...values);
  const plotHeight = HEIGHT - POINT_RADIUS - BOTTOM_PADDING;
  const heightPerValue = plotHeight / Math.max(max - min, minSpan);
  const yCoordinates = values.map(
    value => POINT_RADIUS + plotHeight / 2 - (value - (min + max) / 2) * heightPerValue,
  );
  const endX = width - POINT_RADIUS;
  const endY = yCoordinates.at(-1);
  const points = yCoordinates.map((y, index) => `${(endX * index) / (values.length - 1)} ${y}`);
  const linePath = `M${points.join('L')}`;
  const lineProps = {
    fill: 'none',
    stroke: shapePalette[color],
    strokeWidth: 2,
    strokeLinecap: 'round',
  } as const;

  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.area}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {values.length > 1 ? (
            <>
              <Path d={`${linePath}V${HEIGHT}H0Z`} fill={shapePalette[color]} fillOpacity={0.12} />
              <Path {...lineProps} d={linePath} strokeLinejoin="round" />
            </>
          ) : (
            <Path
              {...lineProps}
              d={`M1 ${endY}H${endX}`}
              strokeDasharray="0 6"
              strokeOpacity={0.4}
            />
          )}
          <Circle cx={endX} cy={endY} r={POINT_RADIUS} fill={shapePalette[color]} />
        </Svg>
      )}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  area: { height: HEIGHT, marginTop: 'auto' },
}));
