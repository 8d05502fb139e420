import type { ColorName } from '../../theme/colors';

export type ButtonVariant =
  | 'primary' // the gradient: a screen's main action
  | 'tinted'
  | 'muted'
  | 'surface'
  | 'danger'
  | 'text'
  | 'onGradient' // white
  | 'onGradientDark'
  | 'onGradientTranslucent'
  | 'onGradientText';

export const BUTTON_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onGradient' },
  tinted: { foreground: 'accent', background: 'accentSubtle' },
  muted: { foreground: 'textSecondary', background: 'surfaceMuted' },
  surface: { foreground: 'textPrimary', background: 'surface' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
  text: { foreground: 'accent' },
  onGradient: { foreground: 'onGradientInverse', background: 'onGradient' },
  onGradientDark: { foreground: 'onGradient', background: 'onGradientInverse' },
  onGradientTranslucent: { foreground: 'onGradient', background: 'gradientOverlay' },
  onGradientText: { foreground: 'onGradient' },
};
