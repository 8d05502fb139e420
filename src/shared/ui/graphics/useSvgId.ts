import { useId } from 'react';

/** A unique id for an SVG definition, without the characters that `url(#id)` rejects. */
export function useSvgId(): string {
  return `svg${useId().replace(/\W/g, '')}`;
}
