import type { ColorScheme } from '../platform/deviceSources';
import {
  type ColorName,
  darkColors,
  darkGradients,
  type Gradients,
  lightColors,
  lightGradients,
} from './colors';
import { radius, sizes, spacing } from './tokens';
import { typography } from './typography';

export interface Theme {
  colorScheme: ColorScheme;
  colors: Record<ColorName, string>;
  gradients: Gradients;
  radius: typeof radius;
  sizes: typeof sizes;
  spacing: typeof spacing;
  typography: typeof typography;
}

const sharedTokens = { radius, sizes, spacing, typography };

export const themes: Record<ColorScheme, Theme> = {
  light: { ...sharedTokens, colorScheme: 'light', colors: lightColors, gradients: lightGradients },
  dark: { ...sharedTokens, colorScheme: 'dark', colors: darkColors, gradients: darkGradients },
};
