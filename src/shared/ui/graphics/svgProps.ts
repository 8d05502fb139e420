import { useId } from 'react';
import type { AccessibilityProps } from 'react-native';

/** Makes a view one labeled image for screen readers if there is a `label`. */
export function getImageAccessibilityProps(label: string | undefined): AccessibilityProps {
  return label === undefined ? {} : { accessible: true, role: 'img', 'aria-label': label };
}

/** A unique id for an SVG definition, without the characters that `url(#id)` rejects. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
