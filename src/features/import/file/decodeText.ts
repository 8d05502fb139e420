import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'jschardet';

/** The encodings in which spreadsheets save the app's languages. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'windows-1251'];
const ASCII_LINE_PATTERN = /^[\t -~]*[\r\n]+/gm;
const SAMPLE_BYTE_COUNT = 16 * 1024;

export function decodeText(bytes: Uint8Array): string {
  // `detect` takes seconds for each megabyte, so its sample skips the lines of plain ASCII.
  const sample = isomorphicDecode(bytes)
    .replace(ASCII_LINE_PATTERN, '')
    .slice(0, SAMPLE_BYTE_COUNT);
  const { encoding } = detect(sample, { detectEncodings: ENCODINGS });
  // `encoding` is `null` for a file of plain ASCII.
  return legacyHookDecode(bytes, encoding || undefined);
}
