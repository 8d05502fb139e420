import sum from 'lodash/sum';
import { useState } from 'react';
import type { DimensionValue, LayoutChangeEvent } from 'react-native';

import { sizes } from '../../theme/tokens';

interface ColumnLayout {
  fitsEqualColumns: boolean;
  minWidth: DimensionValue;
  /** The labels together are wider than the row. */
  isOverflowing: boolean;
  measureRow: (event: LayoutChangeEvent) => void;
  measureLabel: (index: number, event: LayoutChangeEvent) => void;
}

/**
 * Keeps growing columns equally wide while every label fits an equal share of the row. Otherwise
 * each column takes its label's width. `columnPadding` applies to each side of a label.
 */
export function useColumnLayout(columnCount: number, columnPadding: number): ColumnLayout {
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [labelWidths, setLabelWidths] = useState<Record<number, number>>({});
  const widestColumn = Math.max(0, ...Object.values(labelWidths)) + 2 * columnPadding;
  const totalWidth = sum(Object.values(labelWidths)) + 2 * columnPadding * columnCount;
  const fitsEqualColumns = widestColumn * columnCount < rowWidth;

  return {
    fitsEqualColumns,
    minWidth: fitsEqualColumns ? `${Math.floor(100 / columnCount)}%` : sizes.touchTarget,
    isOverflowing: totalWidth > rowWidth,
    measureRow: event => setRowWidth(event.nativeEvent.layout.width),
    measureLabel: (index, { nativeEvent }) =>
      setLabelWidths(widths => ({ ...widths, [index]: nativeEvent.layout.width })),
  };
}
