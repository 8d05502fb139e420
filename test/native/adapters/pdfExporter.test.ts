import type { PdfDocument, PdfExporter } from '../../../src/shared/platform/PdfExporter';
import {
  CANCELLATION_ERROR,
  createDocumentPickerModule,
} from '../mocks/createDocumentPickerModule';
import { createFileSystemModule } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

const PDF_BASE64 = 'JVBERg==';
const REPORT: PdfDocument = { fileName: 'report.pdf', html: '<p>Text</p>', paperSize: 'A4' };

describe.each(PLATFORMS)('PDF exporter on %s', platform => {
  function setUpExporter() {
    const fileSystem = createFileSystemModule();
    const picker = createDocumentPickerModule(platform, fileSystem);
    const convert = jest.fn(async ({ fileName }: { fileName: string }) => {
      const randomSuffix = platform === 'android' ? '8841' : '';
      const filePath = `/temporary/${fileName}${randomSuffix}.pdf`;
      await fileSystem.writeFile(filePath, PDF_BASE64);
      return { filePath };
    });
    mockPlatform(platform, {
      HtmlToPdf: { convert },
      RNDocumentPicker: picker,
      RNFSManager: fileSystem,
    });
    const pdfExporter: PdfExporter = loadAdapter('files/pdfExporter').pdfExporter;
    return { pdfExporter, convert, fileSystem, picker };
  }

  it('saves the PDF under its name', async () => {
    const { pdfExporter, picker } = setUpExporter();

    await pdfExporter.savePdf(REPORT);

    expect(picker.savedDocuments).toEqual([{ name: 'report.pdf', base64: PDF_BASE64 }]);
  });

  it.each([
    ['A4', { width: 595, height: 842 }],
    ['Letter', { width: 612, height: 792 }],
  ] as const)('passes the size of %s in points', async (paperSize, expectedSize) => {
    const { pdfExporter, convert } = setUpExporter();

    await pdfExporter.savePdf({ ...REPORT, paperSize });

    expect(convert.mock.lastCall?.[0]).toMatchObject(expectedSize);
  });

  it("sets the margins through the platform's mechanism", async () => {
    const { pdfExporter, convert } = setUpExporter();
    const expectedOptions = {
      android: { html: '<p>Text</p><style>@page { margin: 40pt; }</style>' },
      ios: { html: '<p>Text</p>', padding: 40 },
    };

    await pdfExporter.savePdf(REPORT);

    expect(convert.mock.lastCall?.[0]).toMatchObject(expectedOptions[platform]);
  });

  it('leaves no temporary file after a save', async () => {
    const { pdfExporter, fileSystem } = setUpExporter();

    await pdfExporter.savePdf(REPORT);

    expect(await fileSystem.readDir('/temporary')).toEqual([]);
  });

  it.each([CANCELLATION_ERROR, new Error('ENOSPC')])(
    'leaves no temporary file after %p',
    async error => {
      const { pdfExporter, fileSystem, picker } = setUpExporter();
      picker.presentSaveDialog.mockRejectedValue(error);

      await Promise.allSettled([pdfExporter.savePdf(REPORT)]);

      expect(await fileSystem.readDir('/temporary')).toEqual([]);
    },
  );
});
