import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import type { ChartLabel } from '../../features/insights/charts/chartFrame';
import type { ColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';

interface ChartLabelsProps {
  labels: ChartLabel[];
  fontSize: number;
  /** Defaults to `middle`. */
  anchor?: 'middle' | 'end';
  /** Defaults to `textSecondary`. */
  color?: ColorName;
}

export function ChartLabels({
  labels,
  fontSize,
  anchor = 'middle',
  color = 'textSecondary',
}: ChartLabelsProps): ReactNode {
  const { colors, typography } = useTheme();
  return labels.map(({ x, y, text }) => (
    <SvgText
      key={`${x} ${y}`}
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={typography.caption.fontFamily}
      fontSize={fontSize}
    >
      {text}
    </SvgText>
  ));
}
