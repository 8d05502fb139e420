import range from 'lodash/range';

/** The pages in which a file differs from a base file. JSON. */
export interface FilePatch {
  byteLength: number;
  pages: { offset: number; base64: string }[];
}

const PAGE_SIZE_BYTES = 4096;

function getPageWords(file: Uint8Array, offset: number): Int32Array {
  const wordCount = PAGE_SIZE_BYTES / Int32Array.BYTES_PER_ELEMENT;
  return new Int32Array(file.buffer, file.byteOffset + offset, wordCount);
}

function isPageEqual(base: Uint8Array, file: Uint8Array, offset: number): boolean {
  if (offset + PAGE_SIZE_BYTES > Math.min(base.length, file.length)) {
    return false;
  }
  const baseWords = getPageWords(base, offset);
  return getPageWords(file, offset).every((word, index) => word === baseWords[index]);
}

/** The partial last page of a truncated file always counts as changed. */
export function findChangedOffsets(base: Uint8Array, file: Uint8Array): number[] {
  return range(0, file.length, PAGE_SIZE_BYTES).filter(offset => !isPageEqual(base, file, offset));
}

export function createFilePatch(file: Uint8Array, changedOffsets: number[]): FilePatch {
  const pages = changedOffsets.map(offset => ({
    offset,
    base64: btoa(String.fromCharCode(...file.subarray(offset, offset + PAGE_SIZE_BYTES))),
  }));
  return { byteLength: file.length, pages };
}

export function decodeBase64(base64: string): Uint8Array {
  return Uint8Array.from(atob(base64), character => character.charCodeAt(0));
}

export function applyFilePatch(base: Uint8Array, patch: FilePatch): Uint8Array {
  const file = new Uint8Array(patch.byteLength);
  file.set(base.subarray(0, patch.byteLength));
  for (const { offset, base64 } of patch.pages) {
    file.set(decodeBase64(base64), offset);
  }
  return file;
}
