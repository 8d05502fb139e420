import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

/** In points. A shorter drag is still a tap on `children`. */
const MIN_DRAG_DISTANCE = 8;
/** After the release, the list moves as far as the finger would have in this time. */
const FLING_DURATION_SECONDS = 0.2;

interface ScrollDragAreaProps<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  children: ReactNode;
}

/** Scrolls the list of `listRef` when `children`, which are outside its scroll view, are dragged. */
export function ScrollDragArea<Item>({ listRef, children }: ScrollDragAreaProps<Item>): ReactNode {
  const startOffsetRef = useRef(0);

  function scrollFromStart(dragDistance: number, animated: boolean): void {
    listRef.current?.scrollToOffset({ offset: startOffsetRef.current - dragDistance, animated });
  }

  const gesture = usePanGesture({
    // The callbacks use `listRef`, so they run on the JavaScript thread.
    disableReanimated: true,
    activeOffsetY: [-MIN_DRAG_DISTANCE, MIN_DRAG_DISTANCE],
    onActivate: () => {
      startOffsetRef.current = listRef.current?.getAbsoluteLastScrollOffset() ?? 0;
    },
    onUpdate: ({ translationY }) => scrollFromStart(translationY, false),
    onDeactivate: ({ translationY, velocityY }) =>
      scrollFromStart(translationY + velocityY * FLING_DURATION_SECONDS, true),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
