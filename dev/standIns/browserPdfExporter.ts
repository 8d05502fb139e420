import { PAGE_MARGIN_PT, type PdfExporter } from '../../src/shared/platform/PdfExporter';

const FRAME_ID = 'print-frame';

/**
 * The browser's print dialog stands in for the save dialog, and does not report a cancellation.
 * The frame stays until the next call, since `print` returns early in some browsers.
 */
export const browserPdfExporter: PdfExporter = {
  savePdf({ html, paperSize }) {
    document.getElementById(FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = FRAME_ID;
    frame.hidden = true;
    frame.srcdoc = `${html}<style>@page { size: ${paperSize}; margin: ${PAGE_MARGIN_PT}pt; }</style>`;
    return new Promise(resolve => {
      frame.addEventListener('load', () => {
        frame.contentWindow?.print();
        resolve('saved');
      });
      document.body.append(frame);
    });
  },
};
