import { memo, type ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

import type { TrendGeometry } from '../../features/insights/charts/trendGeometry';
import type { ColorName } from '../../shared/theme/colors';
import { useTheme } from '../../shared/theme/ThemeProvider';
import { ChartLabels } from './ChartLabels';

const NORMAL_BAND_OPACITY = 0.1;
const SPREAD_OPACITY = 0.3;

export function getLineColor(lineIndex: number): ColorName {
  return lineIndex === 0 ? 'chartPrimary' : 'chartSecondary';
}

interface TrendPlotProps {
  geometry: TrendGeometry;
}

/** Memoized, since its parent renders on each touch move. */
export const TrendPlot = memo(function TrendPlot({ geometry }: TrendPlotProps): ReactNode {
  const { colors } = useTheme();
  const { lineWidth, markers, pointRadius } = geometry;
  const { fontSize } = geometry.axis;
  const lines = geometry.lines.map((line, index) => ({
    ...line,
    color: colors[getLineColor(index)],
  }));

  return (
    <>
      <Path d={geometry.gridPath} stroke={colors.divider} />
      {lines.map(
        ({ color, normalBand }) =>
          normalBand && (
            <G key={color}>
              <Path d={normalBand.areaPath} fill={color} fillOpacity={NORMAL_BAND_OPACITY} />
              <Path
                d={normalBand.boundsPath}
                stroke={color}
                strokeOpacity={0.6}
                strokeDasharray={[2, 4]}
              />
            </G>
          ),
      )}
      <ChartLabels labels={geometry.valueLabels} fontSize={fontSize} anchor="end" />
      <ChartLabels labels={geometry.timeLabels} fontSize={fontSize} />
      {markers.map(({ badge, path }) => (
        <G key={badge.x}>
          <Path d={path} fill="none" stroke={colors.warning} strokeOpacity={0.55} />
          <Rect {...badge} y={0} rx={badge.height / 2} fill={colors.warningSubtle} />
        </G>
      ))}
      <ChartLabels
        labels={markers.map(marker => marker.label)}
        fontSize={fontSize}
        color="warning"
      />
      {lines.map(({ color, path, points, spreadPath }) => (
        <G key={color}>
          {spreadPath !== null && (
            <Path
              d={spreadPath}
              stroke={color}
              strokeOpacity={SPREAD_OPACITY}
              strokeWidth={geometry.spreadWidth}
              strokeLinecap="round"
            />
          )}
          <G stroke={color} strokeWidth={lineWidth}>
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
        </G>
      ))}
    </>
  );
});
