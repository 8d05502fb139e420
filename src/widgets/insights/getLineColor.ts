import type { ColorName } from '../../shared/theme/colors';

export function getLineColor(lineIndex: number): ColorName {
  return lineIndex === 0 ? 'chartPrimary' : 'chartSecondary';
}
