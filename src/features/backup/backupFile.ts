import {
  createPbkdf2Parameters,
  deriveKeyBytes,
  type Pbkdf2Parameters,
} from '../../shared/crypto/pbkdf2';
import { SCHEMA_VERSION } from '../../shared/database/migrations/migrateDatabase';
import { RefusalError } from '../../shared/errors/RefusalError';
import {
  AUTHENTICATION_ERROR_NAME,
  type CryptoKeyHandle,
  type CryptoProvider,
} from '../../shared/platform/CryptoProvider';
import { concatenateBytes, encodeUtf8 } from '../../shared/text/bytes';
import { normalizePassphrase } from './passphraseForm';

export const MAX_BACKUP_BYTE_COUNT = 100_000_000;

// docs/file-formats.md describes the layout.
const SIGNATURE = encodeUtf8('DOSELIGHT-BACKUP');
const VERSION_OFFSET = 16;
const ITERATION_COUNT_OFFSET = 20;
const SALT_OFFSET = 24;
const IV_OFFSET = 40;
const HEADER_BYTE_COUNT = 52;
const TAG_BYTE_COUNT = 16;

// The header is authenticated only after the key derivation, so its iteration count is bounded.
const MIN_ITERATION_COUNT = 100_000;
const MAX_ITERATION_COUNT = 2_000_000;

export type HeaderProblem = 'notABackup' | 'newerFormat' | 'damaged';

type Bytes = Uint8Array<ArrayBuffer>;

function readUint32(bytes: Bytes, offset: number): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(offset);
}

function createHeader(crypto: CryptoProvider): Bytes {
  const { salt, iterationCount } = createPbkdf2Parameters(crypto);
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  header.set(SIGNATURE);
  view.setUint32(VERSION_OFFSET, SCHEMA_VERSION);
  view.setUint32(ITERATION_COUNT_OFFSET, iterationCount);
  header.set(salt, SALT_OFFSET);
  header.set(crypto.getRandomValues(new Uint8Array(HEADER_BYTE_COUNT - IV_OFFSET)), IV_OFFSET);
  return header;
}

async function deriveKey(
  crypto: CryptoProvider,
  passphrase: string,
  header: Bytes,
): Promise<CryptoKeyHandle> {
  const parameters: Pbkdf2Parameters = {
    salt: header.slice(SALT_OFFSET, IV_OFFSET),
    iterationCount: readUint32(header, ITERATION_COUNT_OFFSET),
  };
  const keyBytes = await deriveKeyBytes(crypto, normalizePassphrase(passphrase), parameters);
  return crypto.subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, [
    'encrypt',
    'decrypt',
  ]);
}

/** The format's version is that of the schema whose rows it holds. */
export function readFormatVersion(fileBytes: Bytes): number {
  return readUint32(fileBytes, VERSION_OFFSET);
}

/** Checks what can be checked without the passphrase. */
export function findHeaderProblem(fileBytes: Bytes): HeaderProblem | null {
  if (!SIGNATURE.every((byte, index) => fileBytes[index] === byte)) {
    return 'notABackup';
  }
  if (fileBytes.length < HEADER_BYTE_COUNT + TAG_BYTE_COUNT) {
    return 'damaged';
  }
  if (readFormatVersion(fileBytes) > SCHEMA_VERSION) {
    return 'newerFormat';
  }
  const iterationCount = readUint32(fileBytes, ITERATION_COUNT_OFFSET);
  return iterationCount < MIN_ITERATION_COUNT || iterationCount > MAX_ITERATION_COUNT
    ? 'damaged'
    : null;
}

/** Returns the bytes of the whole file. Refuses one that a restore would refuse as too large. */
export async function encryptPayload(
  crypto: CryptoProvider,
  payload: Bytes,
  passphrase: string,
): Promise<Bytes> {
  if (HEADER_BYTE_COUNT + payload.length + TAG_BYTE_COUNT > MAX_BACKUP_BYTE_COUNT) {
    throw new RefusalError('backupTooLarge');
  }
  const header = createHeader(crypto);
  const ciphertext = await crypto.subtle.encrypt(
    { name: 'AES-GCM', iv: header.slice(IV_OFFSET), additionalData: header },
    await deriveKey(crypto, passphrase, header),
    payload,
  );
  return concatenateBytes([header, new Uint8Array(ciphertext)]);
}

/**
 * `fileBytes` must have passed `findHeaderProblem`. Returns `null` for a wrong passphrase or an
 * altered file, which AES-GCM cannot tell apart.
 */
export async function decryptPayload(
  crypto: CryptoProvider,
  fileBytes: Bytes,
  passphrase: string,
): Promise<ArrayBuffer | null> {
  const header = fileBytes.slice(0, HEADER_BYTE_COUNT);
  const key = await deriveKey(crypto, passphrase, header);
  try {
    return await crypto.subtle.decrypt(
      { name: 'AES-GCM', iv: header.slice(IV_OFFSET), additionalData: header },
      key,
      fileBytes.subarray(HEADER_BYTE_COUNT),
    );
  } catch (error) {
    if ((error as Error).name === AUTHENTICATION_ERROR_NAME) {
      return null;
    }
    throw error;
  }
}
