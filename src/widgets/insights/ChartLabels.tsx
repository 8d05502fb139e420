import type { ReactNode } from 'react';
import { Text as SvgText } from 'react-native-svg';

import { AXIS_FONT, type ChartLabel } from '../../features/insights/charts/timeAxis';
import type { ColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';

interface ChartLabelsProps {
  labels: ChartLabel[];
  /** Defaults to `middle`. */
  anchor?: 'middle' | 'end';
  /** Defaults to `textSecondary`. */
  color?: ColorName;
}

export function ChartLabels({
  labels,
  anchor = 'middle',
  color = 'textSecondary',
}: ChartLabelsProps): ReactNode {
  const { colors } = useTheme();
  return labels.map(({ x, y, text }) => (
    <SvgText
      key={text}
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={AXIS_FONT.fontFamily}
      fontSize={AXIS_FONT.fontSize}
    >
      {text}
    </SvgText>
  ));
}
