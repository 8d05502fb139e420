import sumBy from 'lodash/sumBy';
import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';

const DESCENDING_SCALES = [2, 1.8, 1.6, 1.5, 1.4, 1.3, 1.2, 1.1];

interface TabLabelScale {
  /** The largest `maxFontSizeMultiplier` at which `labels` fit side by side, and at least 1. */
  maxScale: number;
  measureLabel: (label: string, event: LayoutChangeEvent) => void;
}

/** `maxScale` is 1 until every label is measured, so the first width of each is unscaled. */
export function useTabLabelScale(labels: string[]): TabLabelScale {
  const barWidth = useWindowDimensions().width;
  const [unscaledWidths, setUnscaledWidths] = useState<Record<string, number>>({});

  function getTabWidth(label: string, scale: number): number {
    return Math.max(sizes.touchTarget, (unscaledWidths[label] || Infinity) * scale + spacing.sm);
  }

  function fitsBar(scale: number): boolean {
    return sumBy(labels, label => getTabWidth(label, scale)) <= barWidth;
  }

  return {
    maxScale: DESCENDING_SCALES.find(fitsBar) ?? 1,
    measureLabel: (label, { nativeEvent }) =>
      setUnscaledWidths(widths =>
        widths[label] ? widths : { ...widths, [label]: nativeEvent.layout.width },
      ),
  };
}
