import { type ProgressListener, scaleProgress } from '../../../shared/async/progress';
import type { FileContents } from '../../../shared/platform/FileDialogs';
import { decodeText } from './decodeText';
import { findTables } from './findTables';
import { parseRows } from './parseRows';
import { pivotTable } from './pivotTable';
import { hasDates, matchesMostSamples, type Table } from './table';

export const MAX_IMPORT_BYTE_COUNT = 20 * 1024 * 1024;

export interface ImportFile {
  fileName: string;
  /** At least one. */
  tables: Table[];
}

type BinaryFormat = 'workbook' | 'pdf' | 'archive' | 'document';

export type FileProblem =
  | { reason: BinaryFormat | 'tooLarge' | 'empty' | 'noTable' }
  | { reason: 'unclosedQuote'; rowNumber: number };

/** The first bytes of each format, in hexadecimal. */
const FORMAT_SIGNATURES: [signature: string, format: BinaryFormat][] = [
  ['25504446', 'pdf'],
  ['504b0304', 'archive'], // ZIP, which also holds .xlsx, .ods, .numbers and .docx
  ['d0cf11e0', 'workbook'], // .xls and .doc
  ['1f8b', 'archive'], // gzip
  ['52617221', 'archive'], // RAR
  ['377abcaf', 'archive'], // 7z
];
/** Control characters of a binary file, or the start of XML, HTML, JSON or RTF. */
const NON_TABLE_PATTERN = /^\s*(<|\{|\[\s*\{)|[^\t-\r -\uffff]{3}/;
const NON_TABLE_SAMPLE_LENGTH = 1024;

function findBinaryFormat({ fileName, bytes }: FileContents): BinaryFormat | undefined {
  const hexText = Array.from(bytes.subarray(0, 4), byte => byte.toString(16).padStart(2, '0')).join(
    '',
  );
  const [, format] = FORMAT_SIGNATURES.find(([signature]) => hexText.startsWith(signature)) ?? [];
  if (format && /\.(xls[xmb]?|ods|numbers)$/i.test(fileName)) {
    return 'workbook';
  }
  return format && /\.(docx?|odt|pages)$/i.test(fileName) ? 'document' : format;
}

/** False for profile lines, such as a name, a birth date and a height. */
function canHoldReadings({ columns }: Table): boolean {
  const candidates = columns.filter(({ meaning }) => !meaning.isDerived);
  const hasDateHeader = candidates.some(
    ({ meaning }) => meaning.isFullyKnown && meaning.subjects.includes('dateOrTime'),
  );
  const numericColumnCount = candidates.filter(column =>
    matchesMostSamples(column, cell => /\d/.test(cell)),
  ).length;
  return hasDateHeader || (candidates.some(hasDates) && numericColumnCount > 1);
}

export async function readImportFile(
  file: FileContents,
  onProgress: ProgressListener,
): Promise<ImportFile | FileProblem> {
  const binaryFormat = findBinaryFormat(file);
  if (binaryFormat) {
    return { reason: binaryFormat };
  }
  const text = decodeText(file.bytes);
  if (!/\S/.test(text)) {
    return { reason: 'empty' };
  }
  if (NON_TABLE_PATTERN.test(text.slice(0, NON_TABLE_SAMPLE_LENGTH))) {
    return { reason: 'noTable' };
  }
  const result = await parseRows(text, scaleProgress(onProgress, 0, 0.5));
  if ('unclosedQuoteRowNumber' in result) {
    return { reason: 'unclosedQuote', rowNumber: result.unclosedQuoteRowNumber };
  }
  const allTables = await findTables(result.rows, scaleProgress(onProgress, 0.5, 1));
  const tables = allTables.filter(canHoldReadings).map(pivotTable);
  return tables.length === 0 ? { reason: 'noTable' } : { fileName: file.fileName, tables };
}
