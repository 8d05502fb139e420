import { type ReactNode, useMemo, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';
import Svg from 'react-native-svg';

import type { ChangeDay } from '../../features/insights/changeDays';
import {
  createTrendGeometry,
  findNearestIndex,
} from '../../features/insights/charts/trendGeometry';
import {
  describePoint,
  describeResolution,
  describeShading,
  describeTrend,
} from '../../features/insights/describeTrend';
import type { ReadingStatistics } from '../../features/insights/readingStatistics';
import type { Trend } from '../../features/insights/trend';
import { formatLabel } from '../../features/readings/kinds/label';
import { useLocalization } from '../../shared/i18n/localization';
import { createStyleHook } from '../../shared/theme/createStyleHook';
import { getImageAccessibilityProps } from '../../shared/ui/graphics/svgProps';
import { ChartLegend, ChartNote } from './ChartLegend';
import { PointTooltip } from './PointTooltip';
import { TrendCursor } from './TrendCursor';
import { getLineColor, TrendPlot } from './TrendPlot';
import { useChartFrame } from './useChartFrame';

const CHART_HEIGHT = 236;

interface TrendChartProps {
  trend: Trend;
  changeDays: ChangeDay[];
}

/** A touch selects the nearest point, and a second touch on that point clears the selection. */
export function TrendChart({ trend, changeDays }: TrendChartProps): ReactNode {
  const localization = useLocalization();
  const styles = useStyles();
  const [frame, handleLayout] = useChartFrame(CHART_HEIGHT);
  const [touchedPoint, setTouchedPoint] = useState<ReadingStatistics>();
  const pointBeforeTouch = useRef(touchedPoint);
  const geometry = useMemo(
    () => createTrendGeometry(trend, changeDays, frame, localization),
    [trend, changeDays, frame, localization],
  );

  const { lines, axis } = geometry;
  // Without a selection `selectedIndex` is -1, for which `at` gives the cursor the last point.
  const selectedIndex = trend.points.findIndex(point => point === touchedPoint);
  const selectedPoint = trend.points[selectedIndex];
  const cursorPoints = lines.flatMap(line => line.points.at(selectedIndex) ?? []);
  const cursorX = cursorPoints[0]?.x ?? 0;
  const legendEntries = lines.map(({ field }, index) => ({
    color: getLineColor(index),
    label: formatLabel(field.name, localization),
  }));

  function selectNearestPoint(event: GestureResponderEvent): void {
    setTouchedPoint(trend.points[findNearestIndex(geometry, event.nativeEvent.locationX)]);
  }

  function handleTouchStart(event: GestureResponderEvent): void {
    pointBeforeTouch.current = touchedPoint;
    selectNearestPoint(event);
  }

  function handleTouchEnd(): void {
    setTouchedPoint(point => (point === pointBeforeTouch.current ? undefined : point));
  }

  return (
    <View style={styles.chart}>
      <View>
        <View
          {...getImageAccessibilityProps(describeTrend(trend, localization))}
          onLayout={handleLayout}
          onStartShouldSetResponder={() => true}
          onResponderGrant={handleTouchStart}
          onResponderMove={selectNearestPoint}
          onResponderRelease={handleTouchEnd}
          // The scroll view has become the responder, so `pointBeforeTouch` is restored.
          onResponderTerminate={() => setTouchedPoint(pointBeforeTouch.current)}
          style={styles.touchArea}
        >
          <Svg width={frame.width} height={frame.height}>
            <TrendPlot geometry={geometry} />
            <TrendCursor
              points={cursorPoints}
              lineEnd={selectedPoint ? { x: cursorX, y: axis.y } : null}
            />
          </Svg>
        </View>
        {selectedPoint && (
          <PointTooltip
            text={describePoint(trend.kind, selectedPoint, localization)}
            position={cursorX / frame.width}
          />
        )}
      </View>
      <ChartLegend entries={lines.length > 1 ? legendEntries : []} isCentered>
        {lines.some(line => line.normalBand) && (
          <ChartNote text={describeShading(trend, localization)} />
        )}
        <ChartNote text={describeResolution(trend, localization)} />
      </ChartLegend>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  chart: { gap: spacing.xs },
  // With `box-only`, `locationX` is relative to this view and not to the touched SVG element.
  touchArea: { pointerEvents: 'box-only' },
}));
