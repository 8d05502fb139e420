// Hermes provides TextEncoder, but React Native's types omit it.
declare const TextEncoder: new () => { encode(text: string): Uint8Array<ArrayBuffer> };

export function encodeUtf8(text: string): Uint8Array<ArrayBuffer> {
  return new TextEncoder().encode(text);
}
