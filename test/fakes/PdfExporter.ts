import type { PdfDocument, PdfExporter } from '../../src/shared/platform/PdfExporter';
import type { FailureControl } from './createFailureSwitch';
import { createFakeSaveDialog } from './createFakeSaveDialog';

export interface FakePdfExporter extends PdfExporter, FailureControl {
  savedDocuments: PdfDocument[];
  cancelNextSave: () => void;
}

export function createFakePdfExporter(): FakePdfExporter {
  const { savedFiles, saveFile, ...controls } = createFakeSaveDialog<PdfDocument>();
  return { savedDocuments: savedFiles, savePdf: saveFile, ...controls };
}
