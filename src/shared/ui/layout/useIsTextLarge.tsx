import { createContext, type ReactNode, useContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { typography } from '../../theme/typography';

/** The screen's width in body line heights, below which long words break beside an icon. */
const MIN_WIDTH_IN_LINE_HEIGHTS = 10;

const LargeTextContext = createContext(false);

/** Mount it once, so that not every `Text` subscribes to the window's dimensions. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = width < MIN_WIDTH_IN_LINE_HEIGHTS * typography.body.lineHeight * fontScale;

  return <LargeTextContext value={isTextLarge}>{children}</LargeTextContext>;
}

/** True when the text is so large for its screen that a row should stack. */
export function useIsTextLarge(): boolean {
  return useContext(LargeTextContext);
}
