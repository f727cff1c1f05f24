// The encrypted container of a backup. docs/storage.md describes the byte layout.
import { strToU8 } from 'fflate';

import { LIMITS } from '@/domain/limits';
import type { Cipher } from '@/services/types';

import { createBackupError } from './backupErrors';

const SIGNATURE = strToU8('GRADEBOOK');
const OFFSETS = { formatVersion: 9, fileLength: 13, salt: 17, nonce: 33, verifier: 45, body: 61 };
const KEY_LENGTH = 32;
const VERIFIER_LENGTH = OFFSETS.body - OFFSETS.verifier;
const TAG_LENGTH = 16;
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 3, byteCount: KEY_LENGTH + VERIFIER_LENGTH };

function startsWithBytes(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((byte, index) => bytes[index] === byte);
}

/** The verifier distinguishes a wrong passphrase from an altered body. */
async function deriveSecrets(
  cipher: Cipher,
  passphrase: string,
  salt: Uint8Array,
): Promise<{ key: Uint8Array; verifier: Uint8Array }> {
  // Keyboards differ in how they compose accented letters.
  const bytes = await cipher.deriveKey(strToU8(passphrase.normalize('NFKC')), salt, SCRYPT_OPTIONS);
  return { key: bytes.slice(0, KEY_LENGTH), verifier: bytes.slice(KEY_LENGTH) };
}

export async function encryptEnvelope(
  cipher: Cipher,
  passphrase: string,
  { body, formatVersion }: { body: Uint8Array; formatVersion: number },
): Promise<Uint8Array> {
  const fileLength = OFFSETS.body + body.length + TAG_LENGTH;
  if (fileLength > LIMITS.backupBytes) throw createBackupError('tooLarge');
  const salt = cipher.generateRandomBytes(OFFSETS.nonce - OFFSETS.salt);
  const nonce = cipher.generateRandomBytes(OFFSETS.verifier - OFFSETS.nonce);
  const { key, verifier } = await deriveSecrets(cipher, passphrase, salt);

  const file = new Uint8Array(fileLength);
  const view = new DataView(file.buffer);
  file.set(SIGNATURE);
  view.setUint32(OFFSETS.formatVersion, formatVersion);
  view.setUint32(OFFSETS.fileLength, fileLength);
  file.set(salt, OFFSETS.salt);
  file.set(nonce, OFFSETS.nonce);
  file.set(verifier, OFFSETS.verifier);
  const associatedData = file.slice(0, OFFSETS.body);
  file.set(cipher.encrypt(body, { key, nonce, associatedData }), OFFSETS.body);
  return file;
}

/** Makes the checks that need no passphrase, and returns the file's format version. */
export function readEnvelopeVersion(file: Uint8Array, newestVersion: number): number {
  if (file.length > LIMITS.backupBytes) throw createBackupError('tooLarge');
  if (!startsWithBytes(file, SIGNATURE)) throw createBackupError('notBackup');
  if (file.length < OFFSETS.body) throw createBackupError('truncated');

  const view = new DataView(file.buffer, file.byteOffset);
  const formatVersion = view.getUint32(OFFSETS.formatVersion);
  if (formatVersion > newestVersion) throw createBackupError('newerVersion');
  if (file.length < view.getUint32(OFFSETS.fileLength)) throw createBackupError('truncated');
  return formatVersion;
}

/** Returns the body of a `file` that `readEnvelopeVersion` accepts. */
export async function decryptEnvelope(
  cipher: Cipher,
  passphrase: string,
  file: Uint8Array,
): Promise<Uint8Array> {
  const salt = file.slice(OFFSETS.salt, OFFSETS.nonce);
  const { key, verifier } = await deriveSecrets(cipher, passphrase, salt);
  if (!startsWithBytes(file.subarray(OFFSETS.verifier), verifier)) {
    throw createBackupError('wrongPassphrase');
  }
  const nonce = file.slice(OFFSETS.nonce, OFFSETS.verifier);
  const associatedData = file.slice(0, OFFSETS.body);
  try {
    return cipher.decrypt(file.subarray(OFFSETS.body), { key, nonce, associatedData });
  } catch {
    throw createBackupError('damaged');
  }
}
