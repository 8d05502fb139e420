import type { ShapeColor } from './shapes';

export const lightColors = {
  background: '#F7F6FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F0F9',
  groupHeader: '#EEEDF6',
  track: '#E8E7F2',
  divider: '#EEEDF6',
  /** Tiles and grid cells on a `surface`. */
  tile: '#F7F6FB',
  segmentThumb: '#FFFFFF',
  /** The track of a switch that is off. */
  switchTrack: '#8684A8',
  textPrimary: '#1D1A49',
  textSecondary: '#615F88',
  iconMuted: '#8684A8',
  accent: '#0E66BA',
  accentSubtle: '#E4F1FD',
  onAccent: '#FFFFFF',
  focusRing: '#238EEB',
  success: '#3B7200',
  successSubtle: '#ECF5DC',
  warning: '#9A4C00',
  warningSubtle: '#FFF0DF',
  danger: '#C41A1A',
  dangerSubtle: '#FEE9E9',
  chartPrimary: '#7A3FD8',
  chartSecondary: '#238EEB',
  chartLow: '#E67300',
  chartHigh: '#EF5555',
  /** Toasts and chart tooltips. */
  inverseSurface: '#1D1A49',
  onInverseSurface: '#FFFFFF',
  inverseAccent: '#7CC0FF',
  onGradient: '#FFFFFF',
  /** Contrasts with `onGradient` in both schemes. */
  onGradientInverse: '#1D1A49',
  /** Translucent cards and buttons on the gradient. */
  gradientOverlay: 'rgba(29, 26, 73, 0.3)',
  gradientTrack: 'rgba(255, 255, 255, 0.28)',
  /** A ring and its track on `onGradient`. */
  gradientAccent: '#4F62E2',
  gradientInverseTrack: '#E8E7F2',
  backdrop: 'rgba(29, 26, 73, 0.6)',
  shadow: 'rgba(61, 44, 160, 0.28)',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#12102B',
  surface: '#201D43',
  surfaceMuted: '#2A2753',
  groupHeader: '#2F2B5B',
  track: '#363263',
  divider: '#2F2B5B',
  tile: '#2A2753',
  segmentThumb: '#5A5596',
  switchTrack: '#5A5596',
  textPrimary: '#F4F3FC',
  textSecondary: '#B3B0D4',
  iconMuted: '#8D8AB3',
  accent: '#7CC0FF',
  accentSubtle: '#22356A',
  onAccent: '#12102B',
  focusRing: '#6DB8FF',
  success: '#A9DC5B',
  successSubtle: '#2C3C36',
  warning: '#FFB866',
  warningSubtle: '#46313A',
  danger: '#FF9494',
  dangerSubtle: '#482446',
  chartPrimary: '#BC9AFF',
  chartSecondary: '#6DB8FF',
  chartLow: '#FFB866',
  chartHigh: '#FF8585',
  inverseSurface: '#F4F3FC',
  onInverseSurface: '#1D1A49',
  inverseAccent: '#0E66BA',
  onGradient: '#FFFFFF',
  onGradientInverse: '#1D1A49',
  gradientOverlay: 'rgba(18, 16, 43, 0.32)',
  gradientTrack: 'rgba(255, 255, 255, 0.28)',
  gradientAccent: '#4F62E2',
  gradientInverseTrack: '#E8E7F2',
  backdrop: 'rgba(5, 4, 16, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.4)',
};

/** Evenly spaced color stops. */
export type Gradients = Record<'header' | 'button', string[]>;

export const lightGradients: Gradients = {
  header: ['#8146DD', '#4F62E2', '#1573D0'],
  button: ['#8146DD', '#1573D0'],
};

export const darkGradients: Gradients = {
  ...lightGradients,
  header: ['#4B2499', '#2E389C', '#0F4F94'],
};

export const shapePalette: Record<ShapeColor, string> = {
  red: '#F52121',
  orange: '#FF8000',
  yellow: '#FFCC00',
  green: '#74B700',
  teal: '#00BE9E',
  blue: '#238EEB',
  indigo: '#6459F8',
  magenta: '#D848CE',
};

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textSecondary', background: 'surfaceMuted' },
  info: { foreground: 'accent', background: 'accentSubtle' },
  success: { foreground: 'success', background: 'successSubtle' },
  warning: { foreground: 'warning', background: 'warningSubtle' },
  danger: { foreground: 'danger', background: 'dangerSubtle' },
};
