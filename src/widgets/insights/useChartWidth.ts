import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Stands in until the first layout. It fits the narrowest phone. */
const INITIAL_WIDTH = 264;

export function useChartWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(INITIAL_WIDTH);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return [width, handleLayout];
}
