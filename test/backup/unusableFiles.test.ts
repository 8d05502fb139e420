import noop from 'lodash/noop';

import { TEST_PASSPHRASE } from '../../dev/scenarios/testPassword';
import { decryptBackup } from '../../src/commands/backup/decryptBackup';
import { pickBackupFile } from '../../src/commands/backup/pickBackupFile';
import { encryptPayload } from '../../src/features/backup/backupFile';
import { encodeUtf8 } from '../../src/shared/text/bytes';
import { readFormat1File } from '../support/backup';
import { TestApp } from '../support/TestApp';

const VALID_BYTES = readFormat1File().bytes;

function overwriteUint32(offset, value) {
  const bytes = VALID_BYTES.slice();
  new DataView(bytes.buffer).setUint32(offset, value);
  return bytes;
}

async function getPickStatus(bytes) {
  const app = await TestApp.start();
  app.services.fileDialogs.setNextFile({ fileName: 'file', bytes });
  return (await pickBackupFile(app.context)).status;
}

async function getDecryptStatus(bytes, passphrase = TEST_PASSPHRASE) {
  const app = await TestApp.start();
  return (await decryptBackup(app.context, { fileName: 'file', bytes }, passphrase, noop)).status;
}

describe('pickBackupFile', () => {
  it.each([
    ['a backup', 'opened', VALID_BYTES],
    ["another app's file", 'notABackup', encodeUtf8('{"medicines":[]}')],
    ['an empty file', 'notABackup', new Uint8Array()],
    ['format 3', 'newerFormat', overwriteUint32(16, 3)],
    ['a truncated header', 'damaged', VALID_BYTES.slice(0, 18)],
    ['an iteration count of 0', 'damaged', overwriteUint32(20, 0)],
    ['an iteration count of 2,000,001', 'damaged', overwriteUint32(20, 2_000_001)],
    ['one byte over 100 MB', 'tooLarge', new Uint8Array(100_000_001)],
  ])('reports %s as %s', async (_, expectedStatus, bytes) => {
    expect(await getPickStatus(bytes)).toBe(expectedStatus);
  });
});

describe('decryptBackup', () => {
  it.each([
    ['a decomposed accent', 'cafe\u0301 on the corner'],
    ['outer spaces', ' café on the corner '],
  ])('accepts the passphrase with %s', async (_, passphrase) => {
    expect(await getDecryptStatus(VALID_BYTES, passphrase)).toBe('decrypted');
  });

  it('refuses a wrong passphrase', async () => {
    expect(await getDecryptStatus(VALID_BYTES, 'cafe on the corner')).toBe('wrongPassphrase');
  });

  it.each([
    ['an altered version', overwriteUint32(16, 0)],
    ['altered ciphertext', overwriteUint32(500, 0)],
    ['a missing last byte', VALID_BYTES.slice(0, -1)],
  ])('refuses a file with %s', async (_, bytes) => {
    expect(await getDecryptStatus(bytes)).toBe('wrongPassphrase');
  });

  it('rejects when decryption fails for a reason other than the authentication', async () => {
    jest.spyOn(crypto.subtle, 'decrypt').mockRejectedValueOnce(new RangeError('Out of memory'));

    await expect(getDecryptStatus(VALID_BYTES)).rejects.toThrow('Out of memory');
  });

  it('reports an authentic file with an invalid payload as damaged', async () => {
    const bytes = await encryptPayload(globalThis.crypto, encodeUtf8('{}\n'), TEST_PASSPHRASE);

    expect(await getDecryptStatus(bytes)).toBe('damaged');
  });
});
