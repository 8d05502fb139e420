import { memo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { MARKER_RADIUS } from '../../features/insights/charts/changeMarkers';
import type { TrendGeometry } from '../../features/insights/charts/trendGeometry';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { ChartLabels } from './ChartLabels';
import { getLineColor } from './getLineColor';

interface TrendPlotProps {
  geometry: TrendGeometry;
}

/** Memoized, since its parent renders on each move of a finger. */
export const TrendPlot = memo(function TrendPlot({ geometry }: TrendPlotProps): ReactNode {
  const { colors } = useTheme();
  const { lines, lineWidth, markers, pointRadius } = geometry;

  return (
    <>
      <Path d={geometry.gridPath} stroke={colors.track} />
      <Path d={geometry.areaPath} fill={colors.chartPrimary} fillOpacity={0.09} />
      <ChartLabels labels={geometry.valueLabels} anchor="end" />
      <ChartLabels labels={geometry.dayLabels} />
      {markers.map(({ center, path }) => (
        <G key={center.x}>
          <Path d={path} fill="none" stroke={colors.warning} strokeOpacity={0.7} />
          <Circle cx={center.x} cy={center.y} r={MARKER_RADIUS} fill={colors.warningSubtle} />
        </G>
      ))}
      <ChartLabels labels={markers.map(marker => marker.label)} color="warning" />
      {lines.map(({ field, path, points }, lineIndex) => (
        <G key={field.column} stroke={colors[getLineColor(lineIndex)]} strokeWidth={lineWidth}>
          <Path d={path} fill="none" strokeLinejoin="round" strokeLinecap="round" />
          {pointRadius > 0 &&
            points.map(({ x, y }, pointIndex) => (
              <Circle
                key={pointIndex}
                testID="chartPoint"
                cx={x}
                cy={y}
                r={pointRadius}
                fill={colors.surface}
              />
            ))}
        </G>
      ))}
    </>
  );
});
