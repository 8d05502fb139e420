import { Children, type ReactNode, useContext, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { createStyleHook } from '../../theme/createStyleHook';
import { spacing } from '../../theme/tokens';
import { SurfaceContext } from '../cards/Card';

/** How much of the previous chip stays visible, to show that the row scrolls. */
const PREVIOUS_CHIP_VISIBLE_WIDTH = 72;

interface ScrollingChipRowProps {
  label: string;
  /** The index of the child that is kept in view. */
  selectedIndex: number;
  children: ReactNode;
}

/** One line of radio chips that extends to the edges of its screen or card. */
export function ScrollingChipRow({
  label,
  selectedIndex,
  children,
}: ScrollingChipRowProps): ReactNode {
  const parentPadding = useContext(SurfaceContext) ? spacing.lg : spacing.md;
  const isMotionReduced = useReducedMotion();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Record<number, number>>({});
  const selectedOffset = chipOffsets[selectedIndex];

  useEffect(() => {
    if (selectedOffset !== undefined) {
      scrollRef.current?.scrollTo({
        x: Math.max(0, selectedOffset - PREVIOUS_CHIP_VISIBLE_WIDTH),
        animated: !isMotionReduced,
      });
    }
  }, [selectedOffset, isMotionReduced]);

  function storeChipOffset(index: number, offset: number): void {
    setChipOffsets(offsets => ({ ...offsets, [index]: offset }));
  }

  return (
    <View role="radiogroup" aria-label={label} style={{ marginHorizontal: -parentPadding }}>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingHorizontal: parentPadding }]}
      >
        {Children.map(children, (chip, index) => (
          <View onLayout={event => storeChipOffset(index, event.nativeEvent.layout.x)}>{chip}</View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  content: { gap: spacing.sm },
}));
