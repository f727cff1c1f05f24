import { gcm } from '@noble/ciphers/aes.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { getRandomValues } from 'expo-crypto';

import type { Cipher } from '@/services/types';

/** The same algorithms as the native cipher, which Expo Go lacks. It is much slower on a phone. */
export const javaScriptCipher: Cipher = {
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  deriveKey: (passphrase, salt, { byteCount, ...cost }) =>
    scryptAsync(passphrase, salt, { ...cost, dkLen: byteCount }),
  encrypt: (plaintext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).encrypt(plaintext),
  decrypt: (ciphertext, { key, nonce, associatedData }) =>
    gcm(key, nonce, associatedData).decrypt(ciphertext),
};
