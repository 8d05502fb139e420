import { useMemo, useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import type { ChartFrame } from '../../features/insights/charts/chartFrame';
import { typography } from '../../shared/theme/typography';

/** The `width` before the first layout. It fits the narrowest phone. */
const INITIAL_WIDTH = 264;
/** The chart's `width` in ems that leaves room for the value labels and two dates. */
const MIN_WIDTH_EM = 14;
/** The rows of labels above and below a plot. */
const LABEL_ROWS_HEIGHT_EM = 4;

/**
 * SVG text ignores the phone's text size, so `fontSize` applies it as far as the labels fit, and
 * the chart grows from `baseHeight` with it.
 */
export function useChartFrame(
  baseHeight: number,
): [frame: ChartFrame, onLayout: (event: LayoutChangeEvent) => void] {
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const frame = useMemo(() => {
    const baseFontSize = typography.caption.fontSize;
    const fontSize = Math.round(Math.min(baseFontSize * fontScale, width / MIN_WIDTH_EM));
    const height = baseHeight + LABEL_ROWS_HEIGHT_EM * (fontSize - baseFontSize);
    return { width, height, fontSize };
  }, [baseHeight, fontScale, width]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a `layout.width` of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [frame, handleLayout];
}
