import type { SaveResult } from './FileDialogs';

export type PaperSize = 'A4' | 'Letter';

export const PAPER_SIZES_PT: Record<PaperSize, { width: number; height: number }> = {
  A4: { width: 595, height: 842 },
  Letter: { width: 612, height: 792 },
};

export const PAGE_MARGIN_PT = 40;

const LETTER_REGIONS = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export interface PdfDocument {
  /** Ends with `.pdf`. */
  fileName: string;
  /**
   * Self-contained, of fluid width, and without an `@page` rule, since each platform sets the size
   * and margins in its own way. iOS may omit CSS backgrounds.
   */
  html: string;
  paperSize: PaperSize;
}

export interface PdfExporter {
  /** Prints the HTML and opens the save dialog. Rejects on failure; leaves no temporary file. */
  savePdf(pdfDocument: PdfDocument): Promise<SaveResult>;
}

export function getDefaultPaperSize(region: string): PaperSize {
  return LETTER_REGIONS.includes(region) ? 'Letter' : 'A4';
}
