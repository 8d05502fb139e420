import type { ForwardRefRenderFunction } from 'react';
import {
  Dimensions,
  StyleSheet,
  Text,
  TextInput,
  type TextProps,
  type TextStyle,
} from 'react-native';

interface ForwardRefComponent {
  render: ForwardRefRenderFunction<unknown, TextProps>;
}

function getScaledStyle(props: TextProps, textScale: number): TextStyle {
  const { allowFontScaling = true, maxFontSizeMultiplier, style } = props;
  // A maxFontSizeMultiplier of 0 means no limit.
  const multiplier = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier || Infinity) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten([style]);
  return {
    fontSize: fontSize && fontSize * multiplier,
    lineHeight: lineHeight && lineHeight * multiplier,
  };
}

/** react-native-web reports a `fontScale` of 1, in a new object after each resize. */
function reportFontScale(textScale: number): void {
  const setFontScale = (): void => {
    Dimensions.get('window').fontScale = textScale;
  };
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}

/**
 * Simulates the phone's text size setting, which react-native-web lacks. It drops the font scaling
 * props before they reach the DOM, so CSS cannot do this, and the render functions are wrapped.
 */
export function applyTextScale(textScale: number): void {
  if (textScale === 1) {
    return;
  }
  reportFontScale(textScale);
  for (const component of [Text, TextInput] as unknown as ForwardRefComponent[]) {
    const { render } = component;
    component.render = (props, ref) =>
      render({ ...props, style: [props.style, getScaledStyle(props, textScale)] }, ref);
  }
}
