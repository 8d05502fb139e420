import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Point } from '../../features/insights/charts/timeAxis';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { getLineColor } from './getLineColor';

const POINT_RADIUS = 6.5;

interface TrendCursorProps {
  x: number;
  height: number;
  /** The selected reading's point on each line. */
  points: Point[];
}

export function TrendCursor({ x, height, points }: TrendCursorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <Path d={`M${x} 0V${height}`} stroke={colors.iconMuted} strokeDasharray={[3, 4]} />
      {points.map(({ y }, lineIndex) => (
        <Circle
          key={lineIndex}
          cx={x}
          cy={y}
          r={POINT_RADIUS}
          fill={colors[getLineColor(lineIndex)]}
          stroke={colors.surface}
          strokeWidth={2}
        />
      ))}
    </>
  );
}
