// An estimate relative to `fontSize`, above the average of Latin and Cyrillic dates.
const CHARACTER_WIDTH_EM = 0.64;

/** The size of a chart and of its labels, in SVG units. */
export interface ChartFrame {
  width: number;
  height: number;
  fontSize: number;
}

export interface Point {
  x: number;
  y: number;
}

/** `y` is the baseline. */
export interface ChartLabel extends Point {
  text: string;
}

export function estimateLabelWidth(text: string, fontSize: number): number {
  return text.length * CHARACTER_WIDTH_EM * fontSize;
}

/** The baseline that centers digits vertically on `centerY`. */
export function getBaselineY(centerY: number, fontSize: number): number {
  return centerY + 0.35 * fontSize;
}
