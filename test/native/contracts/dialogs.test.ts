import { createFakeServices } from '../../fakes/createFakeServices';
import {
  CANCELLATION_ERROR,
  createDocumentPickerModule,
} from '../mocks/createDocumentPickerModule';
import { createFileSystemModule, QuickBase64 } from '../mocks/createFileSystemModule';
import { loadAdapter, mockPlatform, PLATFORMS } from '../mocks/mockPlatform';

const CSV_FILE = { fileName: 'doses.csv', mimeType: 'text/csv', bytes: Uint8Array.of(1, 2, 3) };
const REPORT = { fileName: 'report.pdf', html: '<p>Text</p>', paperSize: 'A4' };
const FAILURE = new Error('EIO');

function createFakeDialogs() {
  const { fileDialogs, pdfExporter, photoPicker } = createFakeServices();
  return {
    fileDialogs,
    pdfExporter,
    photoPicker,
    // The fake open dialog and photo picker are cancelled unless a test gives them a result.
    cancelNextDialog: () => [fileDialogs, pdfExporter].forEach(fake => fake.cancelNextSave()),
    failNextCall: () =>
      [fileDialogs, pdfExporter, photoPicker].forEach(fake => fake.failNextCall(FAILURE)),
  };
}

function createNativeDialogs(platform) {
  const fileSystem = createFileSystemModule({ '/temporary/report.pdf': 'JVBERg==' });
  const documentPicker = createDocumentPickerModule(platform, fileSystem);
  const convert = jest.fn().mockResolvedValue({ filePath: '/temporary/report.pdf' });
  const createResizedImage = jest.fn();
  let photoResponse = { assets: [{ uri: 'file:///temporary/original.heic' }] };
  mockPlatform(platform, {
    HtmlToPdf: { convert },
    ImagePicker: { launchImageLibrary: (_options, respond) => respond(photoResponse) },
    ImageResizer: { createResizedImage },
    QuickBase64,
    RNDocumentPicker: documentPicker,
    RNFSManager: fileSystem,
    RNPermissions: {},
  });
  const dialogMethods = [documentPicker.presentSaveDialog, documentPicker.pick];
  return {
    ...loadAdapter('files/fileDialogs'),
    ...loadAdapter('files/pdfExporter'),
    ...loadAdapter('photoPicker'),
    cancelNextDialog() {
      dialogMethods.forEach(method => method.mockRejectedValueOnce(CANCELLATION_ERROR));
      photoResponse = { didCancel: true };
    },
    failNextCall: () =>
      [...dialogMethods, convert, createResizedImage].forEach(method =>
        method.mockRejectedValueOnce(FAILURE),
      ),
  };
}

describe.each([
  ['the fakes', createFakeDialogs],
  ...PLATFORMS.map(platform => [
    `the adapters on ${platform}`,
    () => createNativeDialogs(platform),
  ]),
])('%s', (_name, createDialogs) => {
  let dialogs;
  const operations = {
    saveFile: () => dialogs.fileDialogs.saveFile(CSV_FILE),
    savePdf: () => dialogs.pdfExporter.savePdf(REPORT),
    openFile: () => dialogs.fileDialogs.openFile(1024),
    pickPhoto: () => dialogs.photoPicker.pickPhoto('library'),
  };

  beforeEach(() => {
    dialogs = createDialogs();
  });

  it.each([
    ['saveFile', 'cancelled'],
    ['savePdf', 'cancelled'],
    ['openFile', { status: 'cancelled' }],
    ['pickPhoto', { status: 'cancelled' }],
  ])('resolve a cancelled %s with %j', async (operationName, expectedResult) => {
    dialogs.cancelNextDialog();

    expect(await operations[operationName]()).toEqual(expectedResult);
  });

  it.each(Object.keys(operations))('reject a failed %s', async operationName => {
    dialogs.failNextCall();

    await expect(operations[operationName]()).rejects.toThrow('EIO');
  });

  it.each(['cancelNextDialog', 'failNextCall'])('save a file after %s', async controlName => {
    dialogs[controlName]();
    await Promise.allSettled([operations.saveFile()]);

    expect(await operations.saveFile()).toBe('saved');
  });
});
