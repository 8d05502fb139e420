import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { createAdherenceGeometry } from '../../features/insights/charts/adherenceGeometry';
import type { PeriodAdherence } from '../../features/insights/periodAdherence';
import { useFormatter } from '../../shared/i18n/localization';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { getImageAccessibilityProps } from '../../shared/ui/graphics/svgProps';
import { ChartLabels } from './ChartLabels';
import { useChartFrame } from './useChartFrame';

const CHART_HEIGHT = 88;
const MAX_CORNER_RADIUS = 10;
/** Distinguishes a day without doses from one on which none was taken. */
const NO_DOSES_HEIGHT = 4;

interface AdherenceBarsProps {
  adherence: PeriodAdherence;
  accessibilityLabel: string;
}

export function AdherenceBars({ adherence, accessibilityLabel }: AdherenceBarsProps): ReactNode {
  const formatter = useFormatter();
  const { colors } = useTheme();
  const [frame, handleLayout] = useChartFrame(CHART_HEIGHT);
  const { bars, barWidth, barHeight, timeLabels } = createAdherenceGeometry(
    adherence,
    frame,
    formatter,
  );

  function renderBar(x: number, height: number, fill: string): ReactNode {
    const cornerRadius = Math.min(MAX_CORNER_RADIUS, barWidth / 2, height / 2);
    return (
      <Rect
        x={x}
        y={barHeight - height}
        width={barWidth}
        height={height}
        rx={cornerRadius}
        fill={fill}
      />
    );
  }

  return (
    <View {...getImageAccessibilityProps(accessibilityLabel)} onLayout={handleLayout}>
      <Svg width={frame.width} height={frame.height}>
        {bars.map(({ x, filledHeight }) => (
          <G key={x}>
            {renderBar(x, filledHeight === null ? NO_DOSES_HEIGHT : barHeight, colors.track)}
            {filledHeight ? renderBar(x, filledHeight, colors.chartSecondary) : null}
          </G>
        ))}
        <ChartLabels labels={timeLabels} fontSize={frame.fontSize} />
      </Svg>
    </View>
  );
}
