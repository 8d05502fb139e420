import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';
import intersection from 'lodash/intersection';

/** chardet takes seconds for each megabyte. */
const SAMPLE_BYTE_COUNT = 32 * 1024;
/** Those of the app's languages, most specific first: chardet's own ranking assumes prose. */
const ENCODINGS = ['UTF-8', 'windows-1251', 'windows-1252', 'ISO-8859-1'];

/** A byte order mark, which spreadsheets write for UTF-16, overrides the detected encoding. */
export function decodeText(bytes: Uint8Array): string {
  const names = analyse(bytes.subarray(0, SAMPLE_BYTE_COUNT)).map(match => match.name);
  // chardet has no match for numbers under a few Cyrillic headers.
  const [encoding = 'windows-1251'] = intersection(ENCODINGS, names);
  return legacyHookDecode(bytes, encoding);
}
