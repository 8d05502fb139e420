import { Children, Fragment, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { joinNumberRanges, joinNumbersToUnits } from '../../text/invisibleCharacters';
import type { ColorName } from '../../theme/colors';
import { createStyleHook } from '../../theme/createStyleHook';
import { useTheme } from '../../theme/ThemeProvider';
import { LARGE_TEXT_METRICS, type TextVariant } from '../../theme/typography';
import { useIsTextLarge } from '../layout/useIsTextLarge';
import { insertSoftHyphens } from './insertSoftHyphens';

interface TextProps extends NativeTextProps {
  /** Defaults to `body`. */
  variant?: TextVariant;
  /** Defaults to `textPrimary`. */
  color?: ColorName;
  isCentered?: boolean;
}

function adjustLineBreaks(children: ReactNode, isTextLarge: boolean): ReactNode {
  if (typeof children === 'string') {
    const text = joinNumbersToUnits(children);
    return isTextLarge ? insertSoftHyphens(joinNumberRanges(text)) : text;
  }
  if (isValidElement<PropsWithChildren>(children) && children.type === Fragment) {
    return adjustLineBreaks(children.props.children, isTextLarge);
  }
  return Array.isArray(children)
    ? Children.map<ReactNode, ReactNode>(children, child => adjustLineBreaks(child, isTextLarge))
    : children;
}

/** Keeps each number on one line with its unit, and hyphenates long words at large text sizes. */
export function Text({
  variant = 'body',
  color = 'textPrimary',
  isCentered = false,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, typography } = useTheme();
  const isTextLarge = useIsTextLarge();
  const styles = useStyles();
  const isFullyScaled = textProps.allowFontScaling !== false && !textProps.maxFontSizeMultiplier;

  return (
    <NativeText
      android_hyphenationFrequency={isTextLarge ? 'normal' : undefined}
      {...textProps}
      style={[
        styles.wrapping,
        typography[variant],
        isTextLarge && isFullyScaled && LARGE_TEXT_METRICS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
    >
      {adjustLineBreaks(children, isTextLarge)}
    </NativeText>
  );
}

const useStyles = createStyleHook(() => ({
  wrapping: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centered: { textAlign: 'center' },
}));
