import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import {
  PAGE_MARGIN_PT,
  PAPER_SIZES_PT,
  type PdfExporter,
} from '../../shared/platform/PdfExporter';
import { lightColors } from '../../shared/theme/colors';
import { runWithTemporaryFiles } from '../storage/runWithTemporaryFiles';
import { showSaveDialog } from './documentPicker';

const ANDROID_PAGE_STYLE = `<style>@page { margin: ${PAGE_MARGIN_PT}pt; }</style>`;

export const pdfExporter: PdfExporter = {
  savePdf: ({ fileName, html, paperSize }) =>
    runWithTemporaryFiles(async () => {
      const { filePath } = await generatePDF({
        ...PAPER_SIZES_PT[paperSize],
        // Android ignores `padding` and takes the margins from CSS.
        html: Platform.OS === 'android' ? html + ANDROID_PAGE_STYLE : html,
        padding: PAGE_MARGIN_PT,
        // The library appends the extension.
        fileName: fileName.replace(/\.pdf$/, ''),
        // iOS pages default to beige.
        bgColor: lightColors.surface,
        shouldPrintBackgrounds: true,
      });
      return showSaveDialog(filePath, fileName, 'application/pdf');
    }),
};
