import type { PdfDocument, PdfExporter } from '../../src/shared/platform/PdfExporter';
import { createFakeSaveDialog } from './createFakeSaveDialog';

export interface FakePdfExporter extends PdfExporter {
  savedDocuments: PdfDocument[];
  cancelNextSave: () => void;
}

export function createFakePdfExporter(): FakePdfExporter {
  const { savedFiles, saveFile, cancelNextSave } = createFakeSaveDialog<PdfDocument>();
  return { savedDocuments: savedFiles, savePdf: saveFile, cancelNextSave };
}
