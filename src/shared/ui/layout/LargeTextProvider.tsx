import { type ReactNode, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { createStyleHook } from '../../theme/createStyleHook';
import { Text } from '../text/Text';
import { LargeTextContext } from './useIsTextLarge';

/** The screen's width in body line heights, below which long words break beside an icon. */
const MIN_WIDTH_IN_LINE_HEIGHTS = 10;

interface LargeTextProviderProps {
  children: ReactNode;
}

/** Mount it once. A blank line of text reflects both the text size and the screen's width. */
export function LargeTextProvider({ children }: LargeTextProviderProps): ReactNode {
  const styles = useStyles();
  const [isTextLarge, setIsTextLarge] = useState(false);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    setIsTextLarge(width < MIN_WIDTH_IN_LINE_HEIGHTS * height);
  }

  return (
    <LargeTextContext value={isTextLarge}>
      <Text aria-hidden onLayout={handleLayout} style={styles.blankLine}>
        {' '}
      </Text>
      {children}
    </LargeTextContext>
  );
}

const useStyles = createStyleHook(() => ({
  blankLine: { position: 'absolute', start: 0, end: 0 },
}));
