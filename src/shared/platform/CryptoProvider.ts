/** The `name` of the error with which `decrypt` rejects a wrong key or altered data. */
export const AUTHENTICATION_ERROR_NAME = 'OperationError';

export interface CryptoKeyHandle {
  readonly type: string;
}

interface Pbkdf2Algorithm {
  name: 'PBKDF2';
  hash: 'SHA-256';
  salt: Uint8Array<ArrayBuffer>;
  iterations: number;
}

interface AesGcmAlgorithm {
  name: 'AES-GCM';
  iv: Uint8Array<ArrayBuffer>;
  additionalData?: Uint8Array<ArrayBuffer>;
}

/** The subset of WebCrypto that the app uses. */
export interface CryptoProvider {
  getRandomValues(array: Uint8Array<ArrayBuffer>): Uint8Array<ArrayBuffer>;
  subtle: {
    importKey(
      format: 'raw',
      keyData: Uint8Array<ArrayBuffer>,
      algorithm: { name: 'PBKDF2' | 'AES-GCM' },
      extractable: false,
      keyUsages: ('deriveBits' | 'encrypt' | 'decrypt')[],
    ): Promise<CryptoKeyHandle>;
    deriveBits(
      algorithm: Pbkdf2Algorithm,
      baseKey: CryptoKeyHandle,
      bitLength: number,
    ): Promise<ArrayBuffer>;
    encrypt(
      algorithm: AesGcmAlgorithm,
      key: CryptoKeyHandle,
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
    decrypt(
      algorithm: AesGcmAlgorithm,
      key: CryptoKeyHandle,
      data: Uint8Array<ArrayBuffer>,
    ): Promise<ArrayBuffer>;
  };
}
