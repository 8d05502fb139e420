import sumBy from 'lodash/sumBy';

// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array<ArrayBuffer> };

export function encodeUtf8(text: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(text);
}

export function concatenateBytes(parts: Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(sumBy(parts, part => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
