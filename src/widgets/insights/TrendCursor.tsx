import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Point } from '../../features/insights/charts/chartFrame';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { getLineColor } from './TrendPlot';

const POINT_RADIUS = 6;

interface TrendCursorProps {
  /** The highlighted point of each line. */
  points: Point[];
  /** The lower end of a line from the chart's top edge. Without it, only `points` are drawn. */
  lineEnd: Point | null;
}

export function TrendCursor({ points, lineEnd }: TrendCursorProps): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {lineEnd && (
        <Path
          d={`M${lineEnd.x} 0V${lineEnd.y}`}
          stroke={colors.iconMuted}
          strokeDasharray={[3, 4]}
        />
      )}
      {points.map(({ x, y }, lineIndex) => (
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
