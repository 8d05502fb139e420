import type { PaperSize } from '../../../shared/platform/PdfExporter';

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function getDefaultPaperSize(region: string): PaperSize {
  return LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
}
