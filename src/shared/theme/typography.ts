// Each weight is its own family, named after the file's PostScript name, on both platforms.
const REGULAR = 'Inter-Regular';
const MEDIUM = 'Inter-Medium';
const SEMI_BOLD = 'Inter-SemiBold';
const BOLD = 'Inter-Bold';

export const typography = {
  display: { fontFamily: BOLD, fontSize: 34, lineHeight: 42, letterSpacing: -0.6 },
  title: { fontFamily: BOLD, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  headline: { fontFamily: BOLD, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  value: { fontFamily: BOLD, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: SEMI_BOLD, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  bodyStrong: { fontFamily: SEMI_BOLD, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: REGULAR, fontSize: 16, lineHeight: 22 },
  labelStrong: { fontFamily: SEMI_BOLD, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: MEDIUM, fontSize: 14, lineHeight: 19 },
  detail: { fontFamily: REGULAR, fontSize: 14, lineHeight: 19 },
  captionStrong: { fontFamily: SEMI_BOLD, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 13, lineHeight: 18 },
  buttonCaption: { fontFamily: SEMI_BOLD, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: SEMI_BOLD, fontSize: 11, lineHeight: 14 },
};

export type TextVariant = keyof typeof typography;

type TextMetrics = Pick<(typeof typography)[TextVariant], 'fontSize' | 'lineHeight'>;

/** At large text sizes, headings grow less than body text, so that their words fit on a line. */
export const LARGE_TEXT_METRICS: Partial<Record<TextVariant, TextMetrics>> = {
  display: { fontSize: 22, lineHeight: 28 },
  title: { fontSize: 18, lineHeight: 24 },
  headline: { fontSize: 18, lineHeight: 24 },
  value: { fontSize: 17, lineHeight: 23 },
  heading: { fontSize: 16, lineHeight: 22 },
};
