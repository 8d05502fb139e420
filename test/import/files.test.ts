import range from 'lodash/range';

import { pickFile, readFileSummaries } from '../support/import';
import { TestApp } from '../support/TestApp';

function buildBinaryFile(fileName, ...parts) {
  return { fileName, bytes: new Uint8Array(Buffer.concat(parts)) };
}

describe('text', () => {
  const TEXT = 'Date;Weight (kg);Note\r\n2026-12-14;74,6;café\r\n';

  it.each([
    ['UTF-8', Buffer.from(TEXT)],
    ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${TEXT}`)],
    ['UTF-16LE', Buffer.from(`\ufeff${TEXT}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\ufeff${TEXT}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(TEXT, 'latin1')],
  ])('is read from %s', async (_, bytes) => {
    expect(await readFileSummaries(buildBinaryFile('a.csv', bytes))).toEqual([
      '2026-12-14 12:00 weight 74.6 café',
    ]);
  });

  it('is read from Windows-1251', async () => {
    const header = Buffer.from('c4e0f2e03bcff3ebfcf1', 'hex'); // Дата;Пульс
    const file = buildBinaryFile('a.csv', header, Buffer.from('\n14.12.2026;66'));

    expect(await readFileSummaries(file)).toEqual(['2026-12-14 12:00 pulse 66']);
  });

  it.each([
    ['UTF-8', Buffer.from('después'), 'después'],
    ['Windows-1252', Buffer.from('después', 'latin1'), 'después'],
    ['Windows-1251', Buffer.from('e3eeebeee2e0', 'hex'), 'голова'],
  ])('is read from %s after 100 KB of ASCII', async (_, noteBytes, note) => {
    const asciiBytes = Buffer.from(`Date,Pulse,Note${'\n2026-12-14,66,'.repeat(7000)}`);

    const summaries = await readFileSummaries(buildBinaryFile('a.csv', asciiBytes, noteBytes));

    expect(summaries.at(-1)).toBe(`2026-12-14 12:00 pulse 66 ${note}`);
  });

  it.each([
    ['commas', 'Date,Weight (kg),Note\n2026-12-14,"74,6","a, b"'],
    ['semicolons', 'sep=;\nDate;Weight, kg;Note\n2026-12-14;74,6;a, b'],
    ['tabs', 'Date\tWeight (kg)\tNote\n2026-12-14\t74,6\ta, b'],
    ['bars', 'Date|Weight (kg)|Note\n2026-12-14|74,6|a, b'],
    ['a space after each comma', 'Date, Weight (kg), Note\n2026-12-14, 74.6, "a, b"'],
    ['mixed line ends', 'Title\rDate,Weight (kg),Note\r\n2026-12-14,74.6,"a, b"\n'],
  ])('is split with %s', async (_, text) => {
    expect(await readFileSummaries([text])).toEqual(['2026-12-14 12:00 weight 74.6 a, b']);
  });

  it('keeps every row across the chunks of a long file', async () => {
    const notes = range(5000).map(index => `line ${index}\n"é"`);
    const lines = notes.map(note => `2026-12-14,66,"${note.replaceAll('"', '""')}"`);

    const summaries = await readFileSummaries(['Date,Pulse,Note', ...lines]);

    expect(summaries).toEqual(notes.map(note => `2026-12-14 12:00 pulse 66 ${note}`));
  });
});

describe('an unusable file', () => {
  let app;

  beforeAll(async () => {
    app = await TestApp.start();
  });

  it.each([
    ['readings.xlsx', '504b0304', 'workbook'],
    ['readings.xls', 'd0cf11e0', 'workbook'],
    ['readings.docx', '504b0304', 'document'],
    ['export.zip', '504b0304', 'archive'],
    ['report.csv', '25504446', 'pdf'],
    ['photo.png', '89504e470d0a1a0a0000000d', 'noTable'],
    ['export.csv', '', 'empty'],
  ])('named %s that starts with "%s" is refused as %s', async (fileName, hexText, reason) => {
    const file = buildBinaryFile(fileName, Buffer.from(hexText, 'hex'));

    expect(await pickFile(app, file)).toEqual({ reason });
  });

  it.each(['Date,Pulse', '[{"date": "2026-12-14", "pulse": 66}]', 'Dear Sam, see you at 5'])(
    'with the text %s has no table',
    async text => {
      expect(await pickFile(app, [text])).toEqual({ reason: 'noTable' });
    },
  );

  it('is refused if a quotation mark hides later rows', async () => {
    const lines = ['Date,Pulse,Note', '2026-12-14,66,"dizzy', '2026-12-15,68,'];

    expect(await pickFile(app, lines)).toEqual({ reason: 'unclosedQuote', rowNumber: 2 });
  });

  it('is refused above 20 MB', async () => {
    const file = { fileName: 'a.csv', bytes: new Uint8Array(20 * 1024 * 1024 + 1) };

    expect(await pickFile(app, file)).toEqual({ reason: 'tooLarge' });
  });
});
