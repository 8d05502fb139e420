import { type ReactNode, useMemo, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg from 'react-native-svg';

import {
  createTrendGeometry,
  findNearestIndex,
} from '../../features/insights/charts/trendGeometry';
import { describeTrend } from '../../features/insights/describeTrend';
import type { Trend } from '../../features/insights/trend';
import type { MedicineChange } from '../../features/medicines/regimen/medicineChanges';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { getImageAccessibilityProps } from '../../shared/ui/graphics/getImageAccessibilityProps';
import { ChangeLegend } from './ChangeLegend';
import { ReadingTooltip } from './ReadingTooltip';
import { StatisticTiles } from './StatisticTiles';
import { TrendCursor } from './TrendCursor';
import { TrendLegend } from './TrendLegend';
import { TrendPlot } from './TrendPlot';
import { useChartWidth } from './useChartWidth';

const CHART_HEIGHT = 190;

interface TrendChartProps {
  /** Must have a reading. */
  trend: Trend;
  changes: MedicineChange[];
}

/** The line chart with its legends and statistics. It selects the latest reading until touched. */
export function TrendChart({ trend, changes }: TrendChartProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  const [width, handleLayout] = useChartWidth();
  const [touchedId, setTouchedId] = useState<string>();
  const geometry = useMemo(
    () => createTrendGeometry(trend, changes, { width, height: CHART_HEIGHT }, localization),
    [trend, changes, width, localization],
  );

  const { readings } = trend;
  const touchedIndex = readings.findIndex(reading => reading.id === touchedId);
  const selectedIndex = touchedIndex === -1 ? readings.length - 1 : touchedIndex;
  const selectedReading = readings[selectedIndex];
  const selectedPoints = geometry.lines.flatMap(line => line.points[selectedIndex] ?? []);
  const selectedX = selectedPoints[0]?.x ?? 0;

  function selectNearestReading(event: GestureResponderEvent): void {
    setTouchedId(readings[findNearestIndex(geometry, event.nativeEvent.locationX)]?.id);
  }

  return (
    <>
      <View>
        {selectedReading && (
          <ReadingTooltip
            kind={trend.kind}
            reading={selectedReading}
            position={selectedX / width}
          />
        )}
        <View
          {...getImageAccessibilityProps(describeTrend(trend, localization))}
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderGrant={selectNearestReading}
          onResponderMove={selectNearestReading}
          style={styles.touchArea}
        >
          <Svg width={width} height={CHART_HEIGHT}>
            <TrendPlot geometry={geometry} />
            <TrendCursor x={selectedX} height={geometry.axis.y} points={selectedPoints} />
          </Svg>
        </View>
        <TrendLegend kind={trend.kind} />
      </View>
      <StatisticTiles trend={trend} />
      {geometry.markers.length > 0 && <ChangeLegend geometry={geometry} />}
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  // With box-only, locationX is relative to this view and not to the shape under the finger.
  touchArea: { pointerEvents: 'box-only', marginVertical: spacing.xs },
}));
